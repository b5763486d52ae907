import { useMutation } from "@tanstack/react-query";
import { extendRun } from "@/services/messages/history";

/** Loads the next page at one side of a run. `load()` does nothing while there is none, or one is on its way. */
export function usePaging(channelId, anchor, side, hasMore) {
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => extendRun(channelId, anchor, side),
    meta: { isQuiet: true },
  });
  return { hasMore, isError, load: () => hasMore && !isPending && mutate() };
}
