import { api } from "../api";
import { keepOffline } from "../offlineCache";
import { refreshQueries } from "../queryClient";

const ROOT = "customEmoji";

keepOffline(ROOT);

export const customEmojiQuery = (groupId) => ({
  queryKey: [ROOT, groupId],
  queryFn: async () => (await api.get(`/groups/${groupId}/emoji`)).items,
});

/** Those of one group or, given none, of all. */
export const refreshCustomEmoji = (groupId) =>
  refreshQueries({
    queryKey: groupId ? [ROOT, groupId] : [ROOT],
  });
