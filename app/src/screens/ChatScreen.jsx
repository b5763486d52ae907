import WithChannel from "@/components/features/channels/WithChannel";
import MediaGridButton from "@/components/features/media/MediaGridButton";
import Chat from "@/components/features/messages/Chat";
import HereFaces from "@/components/features/presence/HereFaces";
import Page from "@/components/layout/Page";

const ChatScreen = ({ route }) => {
  const { groupId, channelId, messageId } = route.params;

  return (
    <WithChannel groupId={groupId} channelId={channelId}>
      {(card, channel) => (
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
      )}
    </WithChannel>
  );
};

export default ChatScreen;
