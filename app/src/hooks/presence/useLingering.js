import { useEffect, useState } from "react";

const LINGER = 300;

/** `items`, with those that have just gone kept in their places, marked `isLeaving`, while they animate out. */
export function useLingering(items) {
  const [settled, setSettled] = useState(items);

  useEffect(() => {
    const timer = setTimeout(setSettled, LINGER, items);
    return () => clearTimeout(timer);
  }, [items]);

  const shown = [...items];
  settled.forEach((item, index) => {
    if (!items.some(({ id }) => id === item.id))
      shown.splice(index, 0, { ...item, isLeaving: true });
  });
  return shown;
}
