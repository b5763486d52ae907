import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";
import Dialog from "./Dialog";

/** Asks before something that cannot be undone. A failure shows here, since toasts lie beneath a dialog. */
const ConfirmDialog = ({
  title,
  help,
  action,
  cancel = strings.common.cancel,
  error,
  isBusy,
  onConfirm,
  onClose,
}) => (
  <Dialog title={title} onClose={onClose}>
    {Boolean(help) && <Label tone="muted">{help}</Label>}
    {error && (
      <Label role="alert" tone="error">
        {error.message}
      </Label>
    )}
    <ActionButton
      kind="danger"
      title={action}
      isBusy={isBusy}
      onPress={() => onConfirm()}
    />
    <ActionButton kind="secondary" title={cancel} onPress={onClose} />
  </Dialog>
);

export default ConfirmDialog;
