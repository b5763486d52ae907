import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";
import { openPermissionSettings } from "@/services/media/device";

const { permission } = strings.media;

/** Why the app wants what it was denied, and the way to allow it. `need` is "camera" or "microphone". */
export const PermissionHelp = ({ need, onClose }) => {
  const openSettings = () => {
    onClose();
    openPermissionSettings();
  };

  return (
    <>
      <Label tone="muted">{permission[need].why}</Label>
      {openPermissionSettings ? (
        <ActionButton title={permission.openSettings} onPress={openSettings} />
      ) : (
        <Label>{permission.inBrowser(need)}</Label>
      )}
      <ActionButton
        kind="secondary"
        title={permission.notNow}
        onPress={onClose}
      />
    </>
  );
};

const PermissionDialog = ({ need, onClose }) => (
  <Dialog title={permission[need].title} onClose={onClose}>
    <PermissionHelp need={need} onClose={onClose} />
  </Dialog>
);

export default PermissionDialog;
