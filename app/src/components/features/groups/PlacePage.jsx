import Page from "@/components/layout/Page";
import WithCard from "./WithCard";

/** A page about one of my groups, in its light and under its name. `children(card)` is the content. */
const PlacePage = ({ groupId, needs, children, ...page }) => (
  <WithCard groupId={groupId} needs={needs}>
    {(card) => (
      <Page
        place={card}
        subtitle={`${card.emoji} ${card.name}`}
        up={["GroupInfo", { groupId }]}
        {...page}
      >
        {children(card)}
      </Page>
    )}
  </WithCard>
);

export default PlacePage;
