import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { api } from "@/services/api";
import { presenceStore } from "@/store/presence";

/** Changes among those whose faces are not on show can cancel out, and then send no update. */
const REFRESH_INTERVAL = 15_000;

/** Everyone else in a group, kept fresh for as long as it is looked at and forgotten afterwards. */
export function useWhoIsHere(groupId) {
  const query = useQuery({
    queryKey: ["whoIsHere", groupId],
    queryFn: async () => (await api.get(`/groups/${groupId}/presence`)).items,
    gcTime: 0,
    refetchInterval: REFRESH_INTERVAL,
  });
  const { refetch } = query;

  useEffect(
    () =>
      presenceStore.subscribe(
        (now, before) => now[groupId] !== before[groupId] && refetch(),
      ),
    [groupId, refetch],
  );

  return query;
}
