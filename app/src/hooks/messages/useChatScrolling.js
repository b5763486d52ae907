import { useEffect, useRef, useState } from "react";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import { useChase } from "./useChase";
import { rowKeyOf } from "./useChatRows";
import { useSighting } from "./useSighting";

/** In heights of the list: how near the end is reaching it, how near still follows new messages, and how near an edge loads more. */
const ARRIVAL_ZONE = 0.03;
const END_ZONE = 0.15;
const PAGING_ZONE = 2;

/** For its first 100 ms the list holds its starting offset, and a page added above would make it jump. */
const SETTLING_TIME = 200;

/** How far the list is from each of its ends, in its own heights. Nothing while it is not laid out. */
function distancesOf(list) {
  const height = list?.getWindowSize().height;
  if (!height) return null;
  const offset = list.getAbsoluteLastScrollOffset();
  const length =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return { above: offset / height, below: (length - offset) / height - 1 };
}

/** What a chat's list does as it moves: it pages, marks what is seen as read, and keeps to the end once there. */
export function useChatScrolling({
  listRef,
  rows,
  older,
  newer,
  startsAtEnd,
  onAtEndChange,
}) {
  const isOnScreen = useIsOnScreen();
  const glance = useSighting(listRef, rows);
  const wasLeftAtEnd = useRef(startsAtEnd);
  const [isSettled, setIsSettled] = useState(false);
  const follows = isOnScreen && !newer.hasMore;
  const chase = useChase(
    listRef,
    rowKeyOf(rows.at(-1)),
    () => follows && wasLeftAtEnd.current,
  );

  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, []);

  // A chat that opens a little short of its end is not there yet, though it passes the end while settling.
  function isAtEnd(distances) {
    const hasArrived = isSettled ? wasLeftAtEnd.current : startsAtEnd;
    return distances?.below < (hasArrived ? END_ZONE : ARRIVAL_ZONE);
  }

  function checkEdges() {
    const distances = isSettled && distancesOf(listRef.current);
    if (!distances) return;
    if (isOnScreen) onAtEndChange(follows && isAtEnd(distances));
    if (distances.above < PAGING_ZONE && !older.isError) older.load();
    if (distances.below < PAGING_ZONE && !newer.isError) newer.load();
  }

  return {
    autoscrollToBottomThreshold: follows ? END_ZONE : -1,
    onCommitLayoutEffect: checkEdges,

    onScroll() {
      const distances = distancesOf(listRef.current);
      if (chase(distances?.below >= ARRIVAL_ZONE)) return;
      wasLeftAtEnd.current = !newer.hasMore && isAtEnd(distances);
      glance();
      checkEdges();
    },

    /** The keyboard, the tray and a growing composer all take their room from the list's end. */
    onLayout() {
      if (follows && wasLeftAtEnd.current)
        listRef.current?.scrollToEnd({ animated: false });
    },
  };
}
