import { useMutation } from "@tanstack/react-query";
import RoundButton from "@/components/ui/RoundButton";
import Spinner from "@/components/ui/Spinner";

/** Saves or shares, which may mean a download first. Toasts lie beneath the viewer, so it reports to `onOutcome`. */
const ExportButton = ({ icon, label, done, action, onOutcome }) => {
  const { isPending, mutate } = useMutation({
    mutationFn: action,
    meta: { isQuiet: true },
    onMutate: () => onOutcome(null),
    onSuccess: (isWorthSaying) => isWorthSaying && onOutcome(done),
    onError: (error) => onOutcome(error.message),
  });

  return (
    <RoundButton
      icon={isPending ? null : icon}
      label={label}
      aria-busy={isPending}
      onPress={() => isPending || mutate()}
    >
      {isPending && <Spinner />}
    </RoundButton>
  );
};

export default ExportButton;
