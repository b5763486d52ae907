import { useEffect, useRef, useState } from "react";
import { haptics } from "@/services/device/haptics";
import { moveCard } from "@/services/home/arrange";
import { rangeOf } from "@/services/home/grid";

/** A hold that strays less than this was a long press. */
const STILL = 10;

/**
 * Dragging a card to another place. `held` is `{ from, to }` while one is in the hand. A cell calls
 * `hand.pickUp(id, grip)` with the shared values that its gesture moves, and `hand.letGo(isDropped)`.
 */
export function useCardDrag({ cards, grid, scroll, onLongPress }) {
  const [held, setHeld] = useState(null);
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { cards, grid, scroll, onLongPress };
  });

  const [hand] = useState(() => {
    let hold = null;

    /** The cards may change under the hand, so everything is looked up anew. */
    function track() {
      const { cards, grid, scroll } = latest.current;
      const from = cards.findIndex(({ id }) => id === hold.id);
      if (from < 0) return null;

      const { x, y, scrolled, fingerY } = hold.grip;
      scrolled.set(scroll.offset() - hold.startOffset);
      hold.hasStrayed ||= Math.hypot(x.get(), y.get()) > STILL;
      const origin = grid.pointOf(from);
      const corner = {
        x: origin.x + x.get(),
        y: origin.y + y.get() + scroll.offset() - hold.startOffset,
      };
      const range = rangeOf(cards, cards[from]);
      if (hold.hasStrayed)
        scroll.follow(fingerY.get(), {
          canRise: corner.y > grid.pointOf(range.first).y - grid.cardHeight,
          canSink: corner.y < grid.pointOf(range.last).y + grid.cardHeight,
        });
      return { from, to: grid.indexAt(corner, range) };
    }

    function everyFrame() {
      const now = track();
      if (!now) return letGo(false);
      const { from, to } = hold.shown ?? now;
      if (to !== now.to) haptics.tick();
      if (!hold.shown || from !== now.from || to !== now.to) setHeld(now);
      hold.shown = now;
      hold.frame = requestAnimationFrame(everyFrame);
    }

    function letGo(isDropped) {
      if (!hold) return;
      const { cards, onLongPress } = latest.current;
      const last = isDropped && track();
      if (last && last.from !== last.to) {
        haptics.drop();
        moveCard(cards, last.from, last.to);
      } else if (last && !hold.hasStrayed) {
        onLongPress(hold.id);
      }
      cancelAnimationFrame(hold.frame);
      hold = null;
      setHeld(null);
    }

    function pickUp(id, grip) {
      letGo(false);
      hold = { id, grip, startOffset: latest.current.scroll.offset() };
      haptics.lift();
      everyFrame();
    }

    return { pickUp, letGo };
  });

  useEffect(() => () => hand.letGo(false), [hand]);

  return { held, hand };
}
