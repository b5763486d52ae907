import { useCallback, useEffect, useRef } from "react";
import { useConnectionStatus } from "@/hooks/useConnectionStatus";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import { markRead } from "@/services/messages/unread";

/** Long enough for a list to settle and for a fling to pass, and the least time between two receipts. */
const GLANCE = 300;

/**
 * Marks the newest message in view as read, while someone can see it. Returns what to call whenever
 * the list may have moved.
 */
export function useSighting(listRef, rows) {
  const isOnScreen = useIsOnScreen();
  const status = useConnectionStatus();
  const timer = useRef(null);
  const look = useRef(null);

  useEffect(() => {
    look.current = () => {
      timer.current = null;
      if (!isOnScreen || !listRef.current) return;
      const { endIndex } = listRef.current.computeVisibleIndices();
      const newest = rows.findLast((row, index) => index <= endIndex && row.id);
      if (newest) markRead(newest);
    };
  });

  const glance = useCallback(() => {
    timer.current ??= setTimeout(() => look.current(), GLANCE);
  }, []);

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
