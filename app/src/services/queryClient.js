import { MutationCache, QueryClient } from "@tanstack/react-query";
import { strings } from "@/locales";
import { showToast } from "./toast";

/** A failed change shows a toast, with a retry when the server never answered. `meta.isQuiet` opts out. */
function reportFailure(error, variables, context, mutation) {
  if (mutation.meta?.isQuiet || error.status === 401) return;
  const retry = {
    label: strings.common.retry,
    onPress: () => mutation.execute(variables).catch(() => {}),
  };
  showToast(error.message, error.status ? undefined : retry);
}

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({ onError: reportFailure }),
  defaultOptions: {
    // The socket says when data is stale, and a failure is shown with a retry rather than waited out.
    queries: {
      retry: false,
      networkMode: "always",
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    mutations: { networkMode: "always" },
  },
});

/** Fetches the matching queries again. Invalidating alone would let a first fetch, which may predate the change, stand. */
export async function refreshQueries(filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
