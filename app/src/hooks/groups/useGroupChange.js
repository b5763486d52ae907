import { useMutation } from "@tanstack/react-query";
import { refreshCards } from "@/services/groups/cards";

/** A change to my groups. The cards show it by the time that `onDone` gets the server's answer. */
export const useGroupChange = (mutationFn, onDone) =>
  useMutation({
    mutationFn,
    async onSuccess(answer) {
      await refreshCards();
      onDone?.(answer);
    },
  });
