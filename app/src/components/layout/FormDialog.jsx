import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
import Dialog from "./Dialog";

/** A dialog of fields above one button. The failure of `mutation` shows here, since toasts lie beneath. */
const FormDialog = ({
  help,
  action,
  kind,
  mutation,
  disabled,
  onSubmit,
  footer,
  children,
  ...dialog
}) => (
  <Dialog {...dialog}>
    {Boolean(help) && <Label tone="muted">{help}</Label>}
    {children}
    {mutation.error && (
      <Label role="alert" tone="error">
        {mutation.error.message}
      </Label>
    )}
    <ActionButton
      kind={kind}
      title={action}
      isBusy={mutation.isPending}
      disabled={disabled}
      onPress={() => onSubmit()}
    />
    {footer}
  </Dialog>
);

export default FormDialog;
