import { useMutation, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useMyId } from "@/hooks/accounts/useSession";
import { historyQuery, loadOlder } from "@/services/messages/history";
import { outboxStore } from "@/store/outbox";

/** A channel's stored messages followed by my queued ones, which keep their client id once stored. */
export function useChatRows(channelId) {
  const myId = useMyId();
  const history = useQuery(historyQuery(channelId));
  const queued = useStore(
    outboxStore,
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.channelId === channelId),
    ),
  );
  const older = useMutation({
    mutationFn: () => loadOlder(channelId),
    meta: { isQuiet: true },
  });
  const stored = history.data?.items;

  const rows = useMemo(() => {
    const storedIds = new Set(stored?.map(({ clientId }) => clientId));
    const waiting = queued.filter(({ clientId }) => !storedIds.has(clientId));
    return [
      ...(stored ?? []),
      ...waiting.map(({ fields, ...entry }) => ({
        ...entry,
        ...fields,
        authorId: myId,
      })),
    ];
  }, [stored, queued, myId]);

  return {
    history,
    rows,
    loadOlder: () =>
      history.data?.hasOlder && !older.isPending && older.mutate(),
  };
}
