import { useMutation, useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import { strings } from "@/locales";
import { getHistory, historyQuery } from "@/services/messages/history";
import { isUnread } from "@/services/messages/unread";
import { queryClient } from "@/services/queryClient";
import { showToast } from "@/services/toast";

function placeOfUnread({ readPosition, unreadCount }, { items }) {
  const hasUnread = items.some((message) => isUnread(message, readPosition));
  const startsEarlier = items[0]?.position > readPosition + 1;
  if (!hasUnread && !(startsEarlier && unreadCount > 0)) return null;
  return {
    opensAtUnread: true,
    unreadAfter: readPosition,
    anchor: startsEarlier ? { at: readPosition + 1 } : null,
  };
}

function placeOfMessage(channelId, messageId) {
  const isCached = getHistory(channelId)?.items.some(
    ({ id }) => id === messageId,
  );
  return { messageId, anchor: isCached ? null : { around: messageId } };
}

/** The divider stays where it is when the reader jumps elsewhere. */
const movedTo = (next) => (place) => ({
  unreadAfter: place?.unreadAfter,
  visit: (place?.visit ?? 0) + 1,
  ...next,
});

/**
 * Where a chat is open: at the unread divider, at `messageId`, or at the end. Each move is a new `visit`,
 * for which the list starts afresh. `query` holds the run to show, and `place` is null until one is known.
 */
export function useReadingPlace(channel, messageId, isAtEnd) {
  const isOnScreen = useIsOnScreen();
  const latest = useQuery(historyQuery(channel.id));
  const [place, setPlace] = useState(null);
  const query = useQuery(historyQuery(channel.id, place?.anchor));

  // Messages that came while nobody was looking open like any unread ones, instead of scrolling past.
  const moment =
    latest.data && isOnScreen
      ? `${messageId} ${latest.data.refills ?? 0}`
      : null;
  const [handled, setHandled] = useState({ moment: null });
  if (moment !== handled.moment) {
    setHandled({ moment, messageId: moment ? messageId : handled.messageId });
    const unread = moment && placeOfUnread(channel, latest.data);
    if (moment && messageId && messageId !== handled.messageId)
      setPlace(
        movedTo({
          unreadAfter: unread?.unreadAfter,
          ...placeOfMessage(channel.id, messageId),
        }),
      );
    else if (moment && (!place || (unread && isAtEnd)))
      setPlace(movedTo(unread));
  }
  if (!place && !moment && latest.data)
    setPlace(movedTo(placeOfUnread(channel, latest.data)));

  const failure = place?.anchor && query.error;
  const isGone =
    failure?.status === 404 ||
    Boolean(
      query.data?.items.find(({ id }) => id === place?.messageId)?.deletedAt,
    );
  useEffect(() => {
    if (isGone) showToast(strings.messages.gone);
    else if (failure && place.messageId) showToast(failure.message);
    if (failure) setPlace(movedTo({ opensAtUnread: place.opensAtUnread }));
  }, [failure, isGone, place]);

  // The reader stays where they are until there is something to show, so a failure loses nothing.
  const {
    mutate: seek,
    reset: stopSeeking,
    isPending: isSeeking,
  } = useMutation({
    mutationFn: (anchor) =>
      queryClient.fetchQuery(historyQuery(channel.id, anchor)),
  });
  const goTo = useCallback(
    (next) => {
      const move = () => setPlace(movedTo(next));
      if (next.anchor) return seek(next.anchor, { onSuccess: move });
      stopSeeking();
      move();
    },
    [seek, stopSeeking],
  );

  return {
    place,
    query,
    isSeeking,
    goToMessage: useCallback(
      (id) => goTo(placeOfMessage(channel.id, id)),
      [channel.id, goTo],
    ),
    goToEnd: () => goTo({}),
  };
}
