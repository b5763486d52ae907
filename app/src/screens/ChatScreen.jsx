import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import WithCard from "@/components/features/groups/WithCard";
import Composer from "@/components/features/messages/Composer";
import Conversation from "@/components/features/messages/Conversation";
import MissingPage from "@/components/layout/MissingPage";
import Page from "@/components/layout/Page";

const ChatScreen = ({ route }) => {
  const { groupId, channelId } = route.params;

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
          >
            <KeyboardAvoidingView
              key={channelId}
              behavior="padding"
              style={styles.chat}
            >
              <Conversation card={card} channelId={channelId} />
              <Composer channel={channel} />
            </KeyboardAvoidingView>
          </Page>
        );
      }}
    </WithCard>
  );
};

const styles = StyleSheet.create({ chat: { flex: 1 } });

export default ChatScreen;
