import MemberStep from "@/components/features/groups/MemberStep";
import ConfirmDialog from "@/components/layout/ConfirmDialog";
import { onDemand } from "@/components/ui/onDemand";
import { useDeleteMessage } from "@/hooks/messages/useMessageChanges";
import { strings } from "@/locales";
import MessageMenu from "./MessageMenu";
import ReactorsDialog from "./ReactorsDialog";

const QUIET = { isQuiet: true };
const EmojiPicker = onDemand(() => import("./EmojiPicker"), QUIET);
const ReportDialog = onDemand(
  () => import("@/components/features/support/ReportDialog"),
  QUIET,
);

const Report = ({ message, onClose }) => (
  <ReportDialog kind="message" targetId={message.id} onClose={onClose} />
);

const Deletion = ({ message, onClose }) => {
  const deletion = useDeleteMessage();
  const { remove, removeTitle, removeHelp } = strings.messages.menu;

  return (
    <ConfirmDialog
      title={removeTitle}
      help={removeHelp}
      action={remove}
      error={deletion.error}
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(message.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

const Ban = ({ message: { groupId, author }, onClose }) => (
  <MemberStep step="ban" groupId={groupId} member={author} onClose={onClose} />
);

const DIALOGS = {
  menu: MessageMenu,
  emoji: EmojiPicker,
  reactors: ReactorsDialog,
  report: Report,
  deletion: Deletion,
  ban: Ban,
};

/** Whichever dialog is open for a message. They live outside the list, whose rows are reused. */
const MessageDialogs = ({ kind, ...props }) => {
  const Open = DIALOGS[kind];
  return <Open {...props} />;
};

export default MessageDialogs;
