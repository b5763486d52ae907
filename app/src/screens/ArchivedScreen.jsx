import CardBoard from "@/components/features/home/CardBoard";
import Page from "@/components/layout/Page";
import Label from "@/components/ui/Label";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import { useShelves } from "@/hooks/home/useShelves";
import { strings } from "@/locales";

const words = strings.home;

const ArchivedScreen = () => {
  const { query, archived } = useShelves();

  return (
    <Page title={words.archived} up={["Home"]}>
      <CardBoard cards={archived}>
        {!query.data && <Pending query={query} />}
        {query.data && archived.length === 0 && (
          <Notice
            icon="archive-outline"
            title={words.noArchivedTitle}
            help={words.noArchivedHelp}
          />
        )}
        {archived.some((card) => !card.staysArchived) && (
          <Label size="small" tone="muted" isCentered>
            {words.archivedHelp}
          </Label>
        )}
      </CardBoard>
    </Page>
  );
};

export default ArchivedScreen;
