import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SECOND } from "#protocol/limits";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEPS = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/**
 * A position in a sound or a video, to tap, drag, or step through by key and screen reader. A vertical
 * drag still scrolls what it sits in. `children({ share, width })` draws it; `describe(ms)` says it.
 */
const Scrubber = ({
  label,
  describe,
  positionMs,
  durationMs,
  onSeek,
  style,
  children,
}) => {
  const [width, setWidth] = useState(0);
  const [heldMs, setHeldMs] = useState(null);
  const shownMs = Math.min(durationMs, heldMs ?? positionMs);

  const inside = (ms) => Math.min(durationMs, Math.max(0, ms));
  const timeAt = ({ x }) => inside((x / width) * durationMs);
  const seek = (event, isDone) => isDone && onSeek(timeAt(event));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-10, 10])
      .onUpdate((event) => setHeldMs(timeAt(event)))
      .onEnd(seek)
      .onFinalize(() => setHeldMs(null)),
    Gesture.Tap().runOnJS(true).maxDistance(10).onEnd(seek),
  );

  const stepMs = Math.min(5 * SECOND, durationMs / 5);
  const step = (name) => onSeek(inside(positionMs + STEPS[name] * stepMs));
  const handleKey = (event) => {
    if (!STEPS[event.key]) return;
    event.preventDefault();
    step(event.key);
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / SECOND)}
        aria-valuenow={Math.round(shownMs / SECOND)}
        aria-valuetext={describe(shownMs)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName)
        }
        onKeyDown={handleKey}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[{ cursor: "pointer" }, style]}
      >
        {children({ share: shownMs / durationMs || 0, width })}
      </View>
    </GestureDetector>
  );
};

export default Scrubber;
