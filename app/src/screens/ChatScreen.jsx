import WithCard from "@/components/features/groups/WithCard";
import MediaGridButton from "@/components/features/media/MediaGridButton";
import Chat from "@/components/features/messages/Chat";
import HereFaces from "@/components/features/presence/HereFaces";
import MissingPage from "@/components/layout/MissingPage";
import Page from "@/components/layout/Page";

const ChatScreen = ({ route }) => {
  const { groupId, channelId, messageId } = route.params;

  return (
    <WithCard groupId={groupId}>
      {(card) => {
        const channel = card.channels.find(({ id }) => id === channelId);
        if (!channel) return <MissingPage />;

        return (
          <Page
            place={card}
            title={`#${channel.name}`}
            subtitle={`${card.emoji} ${card.name}`}
            up={["Group", { groupId }]}
            right={
              <>
                <HereFaces groupId={groupId} />
                <MediaGridButton groupId={groupId} channelId={channelId} />
              </>
            }
          >
            <Chat
              key={channelId}
              card={card}
              channel={channel}
              messageId={messageId}
            />
          </Page>
        );
      }}
    </WithCard>
  );
};

export default ChatScreen;
