import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { isBlocked } from "@/services/accounts/blocks";
import { picturesOf } from "@/services/media/albums";
import { galleryQuery } from "@/services/media/gallery";
import { historyQuery } from "@/services/messages/history";

/** Older pictures are fetched when the viewer comes this close to the oldest that it has. */
const MARGIN = 3;

const itemsOf = (message) =>
  picturesOf(message).map((picture) => ({
    ...picture,
    message,
    messageId: message.id,
    author: message.author,
    sentAt: message.createdAt,
  }));

function combine(messages, gallery, mediaId) {
  const inChat = new Set(messages.map(({ id }) => id));
  // Someone blocked is shown only if the person has chosen to open their message.
  const isShown = (message) =>
    !isBlocked(message.authorId) ||
    picturesOf(message).some(({ id }) => id === mediaId);
  return [
    ...gallery.filter(({ messageId }) => !inChat.has(messageId)).reverse(),
    ...messages.filter(isShown).flatMap(itemsOf),
  ].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
}

/** A channel's pictures, oldest first. Those of the cached chat are there at once, and offline. */
export function useViewerItems(channelId, mediaId) {
  const chat = useQuery({ ...historyQuery(channelId), enabled: false }).data;
  const gallery = useInfiniteQuery(galleryQuery(channelId));
  const { data, error, hasNextPage, isFetching, fetchNextPage } = gallery;

  const items = useMemo(
    () => combine(chat?.items ?? [], data ?? [], mediaId),
    [chat, data, mediaId],
  );
  const index = items.findIndex(({ id }) => id === mediaId);
  const needsOlder = index < MARGIN && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (needsOlder) fetchNextPage();
  }, [needsOlder, fetchNextPage, data]);

  const isGone = index < 0 && Boolean(data) && !hasNextPage && !isFetching;
  return { items, index, isGone, gallery };
}
