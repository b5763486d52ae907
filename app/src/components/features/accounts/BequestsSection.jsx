import { useQuery } from "@tanstack/react-query";
import Emoji from "@/components/ui/Emoji";
import LinkRow from "@/components/ui/LinkRow";
import Pending from "@/components/ui/Pending";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import { api } from "@/services/api";
import { detailsKey } from "@/services/groups/details";

const words = strings.accounts.deletion;

const Bequest = ({ group, heir }) => {
  const row = {
    leading: <Emoji size={26}>{group.emoji}</Emoji>,
    title: group.name,
  };
  if (group.memberCount === 1) return <Row {...row} detail={words.alone} />;

  return (
    <LinkRow
      {...row}
      detail={heir ? words.heir(heir.displayName) : words.noHeir}
      to={["Heir", { groupId: group.id, step: "stay" }]}
    />
  );
};

/** What deleting my account would do to each group that I own, and the way to hand it over first. */
const BequestsSection = () => {
  const query = useQuery({
    queryKey: detailsKey("bequests"),
    queryFn: async () => (await api.get("/me/bequests")).items,
  });
  if (!query.data) return <Pending query={query} />;
  if (query.data.length === 0) return null;
  const canHandOver = query.data.some(({ group }) => group.memberCount > 1);

  return (
    <Section title={words.owned} note={canHandOver && words.ownedHelp}>
      {query.data.map((bequest) => (
        <Bequest key={bequest.group.id} {...bequest} />
      ))}
    </Section>
  );
};

export default BequestsSection;
