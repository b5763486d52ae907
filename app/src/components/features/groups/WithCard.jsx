import { can } from "#protocol/permissions";
import MissingPage from "@/components/layout/MissingPage";
import Page from "@/components/layout/Page";
import Pending from "@/components/ui/Pending";
import { useCard } from "@/hooks/groups/useCards";
import { strings } from "@/locales";

/** Gives `children(card)` a group of mine in which I may do what it `needs`, and otherwise shows why it cannot. */
const WithCard = ({ groupId, needs = "group.view", children }) => {
  const query = useCard(groupId);
  if (query.data)
    return can(needs, query.data) ? children(query.data) : <MissingPage />;
  // Cards that could not be fetched may just lack a group that I have joined since.
  if (query.data === null && !query.isFetching && !query.error)
    return <MissingPage />;

  return (
    <Page title={strings.common.appName}>
      <Pending query={query} />
    </Page>
  );
};

export default WithCard;
