import * as Clipboard from "expo-clipboard";
import { toPlainText } from "#protocol/markup";
import { can } from "#protocol/permissions";
import BlockRow from "@/components/features/accounts/BlockRow";
import Dialog from "@/components/layout/Dialog";
import Row from "@/components/ui/Row";
import { useChat } from "@/context/chat";
import { useMyId } from "@/hooks/accounts/useSession";
import { useKnownChannels } from "@/hooks/messages/useKnownChannels";
import { strings } from "@/locales";
import { startEdit, startReply } from "@/services/messages/drafts";
import { removeFromOutbox } from "@/services/messages/outbox";
import { toEditable } from "@/services/messages/picks";
import { showError, showToast } from "@/services/toast";
import MessageExcerpt from "./MessageExcerpt";
import QuickReactions from "./QuickReactions";

const words = strings.messages.menu;

/** What can be done with a message. A queued one can only be copied or given up. */
const MessageMenu = ({ message, card, channel, onClose }) => {
  const { openDialog } = useChat();
  const channels = useKnownChannels();
  const isMine = message.authorId === useMyId();
  const isStored = Boolean(message.id);
  const may = (action) => isStored && can(action, { ...card, channel });
  const mayWrite = may("message.send");
  const mayBan =
    !isMine && message.authorId !== card.ownerId && may("ban.manage");

  const now = (action) => () => {
    onClose();
    action();
  };
  const next = (kind) => () => openDialog({ kind, message });
  const copy = () =>
    Clipboard.setStringAsync(toPlainText(message, channels)).then(
      () => showToast(words.copied),
      showError,
    );

  return (
    <Dialog title={message.author.displayName} isFlush onClose={onClose}>
      <MessageExcerpt message={message} />
      {mayWrite && (
        <QuickReactions
          message={message}
          onMore={next("emoji")}
          onDone={onClose}
        />
      )}
      {mayWrite && (
        <Row
          icon="arrow-undo-outline"
          title={words.reply}
          onPress={now(() => startReply(message))}
        />
      )}
      {message.text !== "" && (
        <Row icon="copy-outline" title={words.copy} onPress={now(copy)} />
      )}
      {mayWrite && isMine && (
        <Row
          icon="pencil-outline"
          title={words.edit}
          onPress={now(() =>
            startEdit(message, toEditable(message, card.channels)),
          )}
        />
      )}
      {Object.keys(message.reactions).length > 0 && (
        <Row
          icon="people-outline"
          title={words.reactors}
          onPress={next("reactors")}
        />
      )}
      {!isMine && (
        <Row
          icon="flag-outline"
          title={words.report}
          onPress={next("report")}
        />
      )}
      {!isMine && <BlockRow person={message.author} onDone={onClose} />}
      {may(isMine ? "channel.view" : "message.moderate") && (
        <Row
          icon="trash-outline"
          title={words.remove}
          isDanger
          onPress={next("deletion")}
        />
      )}
      {mayBan && (
        <Row
          icon="ban-outline"
          title={words.ban(message.author.displayName)}
          isDanger
          onPress={next("ban")}
        />
      )}
      {!isStored && (
        <Row
          icon="trash-outline"
          title={strings.messages.discard}
          isDanger
          onPress={now(() => removeFromOutbox(message.clientId))}
        />
      )}
    </Dialog>
  );
};

export default MessageMenu;
