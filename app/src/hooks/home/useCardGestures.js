import { useEffect, useMemo, useState } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { makeMutable, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { haptics } from "@/services/device/haptics";
import { toggleArchived, togglePinned } from "@/services/home/arrange";

export const CARD_SPRING = { duration: 300, dampingRatio: 0.8 };
export const SWIPE_REACH = 70;

const HOLD_TIME = 350;
const SWIPE_START = 15;
/** A flick counts for as far as it would go on in this many seconds. */
const FLICK_TIME = 0.05;
/** How much of a swipe shows in a direction that does nothing. */
const RESISTANCE = 0.15;
const EXIT = { duration: 120 };

/** How far a card is from its place: moved by the finger, carried by scrolling, lifted, and fading out. */
const createGrip = () => ({
  x: makeMutable(0),
  y: makeMutable(0),
  scrolled: makeMutable(0),
  fingerY: makeMutable(0),
  lift: makeMutable(0),
  opacity: makeMutable(1),
});

function swipeGesture(card, { x, opacity }, { onStart, onEnd }) {
  const [canPin, canArchive] = [!card.archived, !card.staysArchived];
  const pin = () => togglePinned(card);
  const archive = () => toggleArchived(card);
  const { tick } = haptics;

  return Gesture.Pan()
    .withTestId(`swipe-${card.id}`)
    .enabled(canArchive)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onStart(() => scheduleOnRN(onStart))
    .onUpdate(({ translationX }) => {
      const wasArmed = Math.abs(x.get()) >= SWIPE_REACH;
      x.set(
        translationX > 0 && !canPin ? translationX * RESISTANCE : translationX,
      );
      if (wasArmed !== Math.abs(x.get()) >= SWIPE_REACH) scheduleOnRN(tick);
    })
    .onEnd(({ translationX, velocityX }, isDone) => {
      const reach = translationX + velocityX * FLICK_TIME;
      const isMeant =
        isDone && Math.abs(reach) >= SWIPE_REACH && reach * translationX > 0;
      scheduleOnRN(onEnd);
      if (isMeant && reach < 0) {
        x.set(withTiming(translationX - SWIPE_REACH, EXIT));
        opacity.set(withTiming(0, EXIT, () => scheduleOnRN(archive)));
        return;
      }
      if (isMeant && canPin) scheduleOnRN(pin);
      x.set(withSpring(0, CARD_SPRING));
    });
}

function dragGesture(card, { x, y, fingerY }, { onStart, onEnd }) {
  return Gesture.Pan()
    .withTestId(`drag-${card.id}`)
    .enabled(!card.archived)
    .activateAfterLongPress(HOLD_TIME)
    .onStart(({ pointerType }) => {
      // The web reports a held Enter key as a touch.
      if (pointerType !== PointerType.KEY) scheduleOnRN(onStart);
    })
    .onUpdate(({ translationX, translationY, absoluteY }) => {
      x.set(translationX);
      y.set(translationY);
      fingerY.set(absoluteY);
    })
    .onEnd((event, isDone) => scheduleOnRN(onEnd, isDone));
}

/** One card's swipe and drag. `grip` is how far it has moved, and `isSwiped` whether a swipe moved it. */
export function useCardGestures(card, { hand, handling, onTouch }) {
  const [grip] = useState(createGrip);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isCarried, setIsCarried] = useState(false);

  const gesture = useMemo(() => {
    function begin(isSwipe) {
      handling.begin();
      onTouch(card.id);
      setIsSwiped(isSwipe);
      setIsCarried(true);
    }

    function end() {
      handling.end();
      setIsCarried(false);
    }

    const swipe = swipeGesture(card, grip, {
      onStart: () => begin(true),
      onEnd: end,
    });
    const drag = dragGesture(card, grip, {
      onStart() {
        begin(false);
        grip.lift.set(withSpring(1, CARD_SPRING));
        hand.pickUp(card.id, grip);
      },
      onEnd(isDropped) {
        hand.letGo(isDropped);
        end();
        for (const offset of [grip.x, grip.y, grip.scrolled, grip.lift])
          offset.set(withSpring(0, CARD_SPRING));
      },
    });
    return Gesture.Race(swipe, drag);
  }, [card, grip, hand, handling, onTouch]);

  // A card that is removed while it is carried never sees its gesture end.
  useEffect(
    () => (isCarried ? handling.end : undefined),
    [isCarried, handling],
  );

  return { gesture, grip, isSwiped, isCarried };
}
