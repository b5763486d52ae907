import ConfirmDialog from "@/components/layout/ConfirmDialog";
import { useDialogChange } from "@/hooks/groups/useGroupChange";

/** Asks, then makes the request `change()`, and closes once the screen shows its result. */
const ConfirmChange = ({ change, onClose, ...words }) => {
  const { error, isPending, mutate } = useDialogChange(change, onClose);

  return (
    <ConfirmDialog
      error={error}
      isBusy={isPending}
      onConfirm={mutate}
      onClose={onClose}
      {...words}
    />
  );
};

export default ConfirmChange;
