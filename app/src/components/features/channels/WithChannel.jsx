import WithCard from "@/components/features/groups/WithCard";
import MissingPage from "@/components/layout/MissingPage";

/** Gives `children(card, channel)` a channel that I can see, and otherwise shows why it cannot. */
const WithChannel = ({ groupId, channelId, children }) => (
  <WithCard groupId={groupId}>
    {(card) => {
      const channel = card.channels.find(({ id }) => id === channelId);
      return channel ? children(card, channel) : <MissingPage />;
    }}
  </WithCard>
);

export default WithChannel;
