import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { MAX_MEMBERS_FOR_READ_TICK } from "#protocol/messages";
import { ChatContext } from "@/context/chat";
import { usePlaceColors } from "@/context/theme";
import { useSetReaction } from "@/hooks/messages/useMessageChanges";
import { useReadingPlace } from "@/hooks/messages/useReadingPlace";
import ComposerDock from "./ComposerDock";
import Conversation from "./Conversation";
import MessageDialogs from "./MessageDialogs";

/** One channel: its messages, its composer, and the dialogs that a message opens. */
const Chat = ({ card, channel, messageId }) => {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [dialog, openDialog] = useState(null);
  const reading = useReadingPlace(channel, messageId, isAtEnd);
  const { mutate: setReaction } = useSetReaction();
  const tint = usePlaceColors(card);
  const { id: groupId, isClosed } = card;
  const { goToMessage, goToEnd } = reading;
  const countsReaders = card.memberCount > MAX_MEMBERS_FOR_READ_TICK;

  const chat = useMemo(
    () => ({
      groupId,
      tint,
      isClosed,
      countsReaders,
      goToMessage,
      openDialog,
      setReaction,
    }),
    [groupId, tint, isClosed, countsReaders, goToMessage, setReaction],
  );

  return (
    <ChatContext value={chat}>
      <KeyboardAvoidingView behavior="padding" style={styles.chat}>
        <Conversation
          channel={channel}
          reading={reading}
          isAtEnd={isAtEnd}
          onAtEndChange={setIsAtEnd}
        />
        <ComposerDock
          card={card}
          channel={channel}
          onSend={() => isAtEnd || goToEnd()}
        />
      </KeyboardAvoidingView>
      {dialog && (
        <MessageDialogs
          {...dialog}
          card={card}
          channel={channel}
          onClose={() => openDialog(null)}
        />
      )}
    </ChatContext>
  );
};

const styles = StyleSheet.create({ chat: { flex: 1 } });

export default Chat;
