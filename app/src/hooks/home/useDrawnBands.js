import { useCallback, useDeferredValue, useState } from "react";
import { useWindowDimensions } from "react-native";

const BAND = 200;
/** Drawn beyond each edge of the window, so that a finger, Tab or a screen reader always finds a next card. */
const MARGIN = 3 * BAND;

/**
 * Which heights of a long list are worth drawing: those near anywhere that it has been scrolled to.
 * Nothing is undrawn, so a card keeps its focus and is paid for once.
 */
export function useDrawnBands() {
  const { height } = useWindowDimensions();
  const [stops, setStops] = useState([0]);
  // The first frame holds only what is in view.
  const margin = useDeferredValue(MARGIN, 0);

  const noteOffset = useCallback((offset) => {
    const stop = Math.round(offset / BAND) * BAND;
    setStops((all) => (all.includes(stop) ? all : [...all, stop]));
  }, []);
  const isDrawnAt = (y) =>
    stops.some((stop) => y >= stop - margin && y < stop + height + margin);

  return { isDrawnAt, noteOffset };
}
