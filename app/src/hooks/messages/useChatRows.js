import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { quoteOf } from "#protocol/messages";
import { useSession } from "@/hooks/accounts/useSession";
import { outboxStore } from "@/store/outbox";

export const rowKeyOf = ({ authorId, clientId }) => authorId + clientId;

/** A queued entry in the shape of a stored message, less its id and position. */
function asMessage({ fields, ...entry }, author, stored) {
  const { text = "", parentId, mentioned = [] } = fields;
  const original = parentId && stored.find(({ id }) => id === parentId);
  return {
    kind: "user",
    authorId: author.id,
    author,
    text,
    mentions: [],
    mentioned,
    reactions: {},
    parent: original ? quoteOf(original) : null,
    ...entry,
  };
}

/** A run's messages, followed by my queued ones when it reaches the present. They keep their key once stored. */
export function useChatRows(channelId, run) {
  const me = useSession(({ profile }) => profile);
  const queued = useStore(
    outboxStore,
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.channelId === channelId),
    ),
  );
  const { items, hasNewer } = run ?? {};

  return useMemo(() => {
    const stored = items ?? [];
    if (hasNewer || queued.length === 0 || !me) return stored;
    const storedKeys = new Set(stored.map(rowKeyOf));
    const waiting = queued.map((entry) => asMessage(entry, me, stored));
    return [
      ...stored,
      ...waiting.filter((row) => !storedKeys.has(rowKeyOf(row))),
    ];
  }, [items, hasNewer, queued, me]);
}
