import { useCallback, useEffect, useRef } from "react";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import { markRead } from "@/services/messages/unread";

/** The time between two looks at the list, and so the least between two receipts. */
const GLANCE = 300;

/** A row is seen once half of it shows, or this much of a tall one: a date, a name and a first line. */
const LEGIBLE_HEIGHT = 100;

/** The list only guesses its place until it has heard a scroll event, and a browser can be asked. */
const offsetOf = (list) =>
  list.getScrollableNode()?.scrollTop ?? list.getAbsoluteLastScrollOffset();

function lastSeenIndex(list) {
  const foot =
    offsetOf(list) + list.getWindowSize().height - list.getFirstItemOffset();
  const isUnseen = (row) =>
    row && foot - row.y < Math.min(row.height / 2, LEGIBLE_HEIGHT);
  let index = list.computeVisibleIndices().endIndex;
  while (isUnseen(list.getLayout(index))) index--;
  return index;
}

/**
 * Marks the newest message in view as read, while someone can see it. It takes two looks to agree, since
 * a list overshoots while it measures its rows. Returns what to call whenever the list may have moved.
 */
export function useSighting(listRef, rows) {
  const isOnScreen = useIsOnScreen();
  const status = useConnectionStatus();
  const timer = useRef(null);
  const look = useRef(null);
  const lastSeen = useRef(null);

  const glance = useCallback(() => {
    timer.current ??= setTimeout(() => look.current(), GLANCE);
  }, []);

  useEffect(() => {
    look.current = () => {
      timer.current = null;
      if (!isOnScreen || !listRef.current) return;
      const endIndex = lastSeenIndex(listRef.current);
      const earlier = lastSeen.current;
      const newest = rows.findLast((row, index) => index <= endIndex && row.id);
      lastSeen.current = newest;
      if (earlier && newest)
        markRead(earlier.position < newest.position ? earlier : newest);
      if (earlier?.id !== newest?.id) glance();
    };
  });

  useEffect(glance, [glance, rows, isOnScreen, status]);

  useEffect(
    () => () => {
      clearTimeout(timer.current);
      timer.current = null;
    },
    [],
  );

  return glance;
}
