import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useHeaderInset } from "@/context/page";

/** How near the top or bottom a finger starts the scrolling, and how far a frame scrolls at the very edge. */
const EDGE = 90;
const FASTEST_STEP = 20;

const pull = (distance) => Math.min(1, Math.max(0, 1 - distance / EDGE));

/** Lets a held card scroll its list. `scrollProps` go on the ScrollView, and `onOffset` hears of all scrolling. */
export function useEdgeScroll(onOffset) {
  const top = useHeaderInset();
  const bottom = useWindowDimensions().height;

  const list = useMemo(() => {
    const state = { view: null, offset: 0 };
    state.props = {
      ref: (view) => void (state.view = view),
      onScroll: ({ nativeEvent }) => {
        state.offset = nativeEvent.contentOffset.y;
        onOffset(state.offset);
      },
      scrollEventThrottle: 16,
    };
    return state;
  }, [onOffset]);

  return useMemo(
    () => ({
      scrollProps: list.props,
      offset: () => list.offset,

      /** One frame's worth of scrolling, for a finger at `fingerY` in the window. */
      follow(fingerY, { canRise, canSink }) {
        const up = canRise ? pull(fingerY - top) : 0;
        const down = canSink ? pull(bottom - fingerY) : 0;
        if (up === down) return;
        const y = list.offset + (down - up) * FASTEST_STEP;
        list.view.scrollTo({ y: Math.max(0, y), animated: false });
      },
    }),
    [list, top, bottom],
  );
}
