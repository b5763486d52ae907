import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { quoteOf, withReaction } from "#protocol/messages";
import { useSession } from "@/hooks/accounts/useSession";
import { outboxStore } from "@/store/outbox";
import { usePendingReactions } from "./useMessageChanges";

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

const withMyReaction =
  (userId) =>
  (messages, { id, ...change }) =>
    messages.map((message) =>
      message.id === id
        ? {
            ...message,
            reactions: withReaction(message.reactions, { ...change, userId }),
          }
        : message,
    );

/**
 * A run's messages with what the server has yet to confirm: my reactions and, when the run reaches the
 * present, my queued messages. Those keep their key once stored.
 */
export function useChatRows(channelId, run) {
  const me = useSession(({ profile }) => profile);
  const queued = useStore(
    outboxStore,
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.channelId === channelId),
    ),
  );
  const reactions = usePendingReactions();
  const { items, hasNewer } = run ?? {};

  return useMemo(() => {
    const stored = reactions.reduce(withMyReaction(me?.id), items ?? []);
    if (hasNewer || queued.length === 0 || !me) return stored;
    const storedKeys = new Set(stored.map(rowKeyOf));
    const waiting = queued.map((entry) => asMessage(entry, me, stored));
    return [
      ...stored,
      ...waiting.filter((row) => !storedKeys.has(rowKeyOf(row))),
    ];
  }, [items, hasNewer, queued, reactions, me]);
}
