import { useMemo } from "react";
import { useSharedValue, withDecay, withTiming } from "react-native-reanimated";
import { duration } from "@/theme/tokens";

const MOST = 8;
const CLOSER = 2.5;

/** A pinch may squeeze a picture this far, and it springs back. */
const LEAST = 0.6;

const SETTLING = { duration: duration.quick };

function within(value, low, high) {
  "worklet";
  return Math.min(high, Math.max(low, value));
}

/** The scale and position of a `picture` in the middle of a `stage`. Points are measured from the stage's corner. */
export function useZoom(stage, picture) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const { width, height } = stage;
  const { width: pictureWidth, height: pictureHeight } = picture;

  return useMemo(() => {
    /** How far the picture may move each way before an edge comes away from the stage's. */
    const slackAt = (size) => {
      "worklet";
      return {
        x: Math.max(0, (pictureWidth * size - width) / 2),
        y: Math.max(0, (pictureHeight * size - height) / 2),
      };
    };

    /** The position that keeps `point` where it is on the screen. */
    const around = (point, size) => {
      "worklet";
      const growth = size / scale.get();
      const fromMiddle = { x: point.x - width / 2, y: point.y - height / 2 };
      return {
        x: fromMiddle.x - (fromMiddle.x - x.get()) * growth,
        y: fromMiddle.y - (fromMiddle.y - y.get()) * growth,
      };
    };

    const zoomTo = (wanted, point, isAnimated) => {
      "worklet";
      const size = within(wanted, 1, MOST);
      const to = around(point ?? { x: width / 2, y: height / 2 }, size);
      const slack = slackAt(size);
      const reach = (value) =>
        isAnimated ? withTiming(value, SETTLING) : value;
      x.set(reach(within(to.x, -slack.x, slack.x)));
      y.set(reach(within(to.y, -slack.y, slack.y)));
      scale.set(reach(size));
    };

    /** In or out again. A long screenshot comes in until it is as wide as the stage. */
    const toggleAt = (point) => {
      "worklet";
      const closer = Math.max(CLOSER, width / pictureWidth);
      zoomTo(scale.get() > 1 ? 1 : closer, point, true);
    };

    const pinchBy = (factor, point) => {
      "worklet";
      const size = within(scale.get() * factor, LEAST, MOST);
      const to = around(point, size);
      x.set(to.x);
      y.set(to.y);
      scale.set(size);
    };

    const moveBy = (dx, dy) => {
      "worklet";
      const slack = slackAt(scale.get());
      x.set(within(x.get() + dx, -slack.x, slack.x));
      y.set(within(y.get() + dy, -slack.y, slack.y));
    };

    const fling = (velocityX, velocityY) => {
      "worklet";
      const slack = slackAt(scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: [-slack.x, slack.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-slack.y, slack.y] }));
    };

    return { scale, x, y, zoomTo, toggleAt, pinchBy, moveBy, fling };
  }, [scale, x, y, width, height, pictureWidth, pictureHeight]);
}
