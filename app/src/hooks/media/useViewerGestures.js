import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { duration } from "@/theme/tokens";

/** A drag counts as going as far as its speed would carry it in this many seconds. */
const MOMENTUM = 0.15;
const TURN_SHARE = 0.3;
const CLOSE_DISTANCE = 140;

/** Past the first or last picture, the strip follows a finger by only this much. */
const RESISTANCE = 0.25;
const TAP_SLOP = 10;
const SETTLING = { duration: duration.quick };

/**
 * One finger moves a zoomed picture; otherwise it slides the `strip` (counted in pages) or `pull`s the
 * picture away. Two fingers or a double tap zoom.
 */
export function useViewerGestures({
  zoom: { scale, zoomTo, toggleAt, pinchBy, moveBy, fling },
  strip,
  pull,
  page,
  pageWidth,
  hasPrevious,
  hasNext,
  onTurn,
  onTap,
  onClose,
}) {
  const drag = useSharedValue(null);

  const canTurn = (translation) => {
    "worklet";
    return translation < 0 ? hasNext : hasPrevious;
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onStart(() => drag.set(null))
    .onChange((event) => {
      const { translationX, translationY, changeX, changeY } = event;
      if (drag.get() === null) {
        if (scale.get() > 1 || event.numberOfPointers > 1) drag.set("picture");
        else if (Math.abs(translationX) > Math.abs(translationY))
          drag.set("strip");
        else if (translationY !== 0) drag.set("away");
      }
      if (drag.get() === "picture") moveBy(changeX, changeY);
      if (drag.get() === "away") pull.set(translationY);
      if (drag.get() === "strip") {
        const follows = canTurn(translationX) ? 1 : RESISTANCE;
        strip.set(page - (translationX * follows) / pageWidth);
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (drag.get() === "picture" && scale.get() > 1)
        fling(velocityX, velocityY);
      if (drag.get() === "away") {
        if (Math.abs(translationY + velocityY * MOMENTUM) > CLOSE_DISTANCE)
          scheduleOnRN(onClose);
        else pull.set(withTiming(0, SETTLING));
      }
      if (drag.get() === "strip") {
        const reach = translationX + velocityX * MOMENTUM;
        const turns =
          Math.abs(reach) > pageWidth * TURN_SHARE &&
          reach * translationX > 0 &&
          canTurn(reach);
        const step = turns ? -Math.sign(reach) : 0;
        strip.set(withTiming(page + step, SETTLING));
        if (turns) scheduleOnRN(onTurn, step);
      }
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      if (numberOfPointers > 1) pinchBy(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(() => zoomTo(scale.get(), null, true));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(3 * TAP_SLOP)
    .onEnd(({ x, y }, isDone) => {
      if (isDone) toggleAt({ x, y });
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, isDone) => {
      if (isDone) scheduleOnRN(onTap, { x, y });
    });

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    Gesture.Exclusive(doubleTap, tap),
  );
}
