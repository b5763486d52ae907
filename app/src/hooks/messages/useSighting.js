import { useCallback, useEffect, useRef } from "react";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import { markRead } from "@/services/messages/unread";

/** The time between two looks at the list, and so the least between two receipts. */
const GLANCE = 300;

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
      const { endIndex } = listRef.current.computeVisibleIndices();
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
