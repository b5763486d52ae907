import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";

/**
 * A list at its end scrolls to a new row by itself, but gives up if more arrive before that scroll is
 * reported. The returned function, called on each scroll, goes on until the end is reached or the person
 * scrolls up, and says whether it did.
 */
export function useChase(listRef, newestKey, isFollowing) {
  const lastOffset = useRef(null);

  const begin = useEffectEvent(() => {
    const offset = listRef.current?.getAbsoluteLastScrollOffset();
    lastOffset.current = isFollowing() ? offset : null;
  });
  // Not for the rows that it opens with, whose offset is still a guess.
  const [firstKey] = useState(newestKey);
  useLayoutEffect(() => {
    if (newestKey !== firstKey) begin();
  }, [newestKey, firstKey]);

  return (isShortOfEnd) => {
    const offset = listRef.current?.getAbsoluteLastScrollOffset();
    const goesOn = isShortOfEnd && offset >= (lastOffset.current ?? Infinity);
    lastOffset.current = goesOn ? offset : null;
    if (goesOn)
      listRef.current.getNativeScrollRef().scrollToEnd({ animated: false });
    return goesOn;
  };
}
