import { useMutation } from "@tanstack/react-query";
import { refreshCards } from "@/services/groups/cards";
import { refreshDetails } from "@/services/groups/details";

/** A change to my groups. The screen shows it by the time that `onDone` gets the server's answer. */
export const useGroupChange = (mutationFn, onDone, meta) =>
  useMutation({
    mutationFn,
    async onSuccess(answer) {
      await Promise.all([refreshCards(), refreshDetails()]);
      onDone?.(answer);
    },
    meta,
  });

/** The same from a dialog, which shows the failure itself. */
export const useDialogChange = (mutationFn, onDone) =>
  useGroupChange(mutationFn, onDone, { isQuiet: true });
