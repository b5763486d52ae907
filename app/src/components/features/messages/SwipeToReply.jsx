import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import Glyph from "@/components/ui/Glyph";
import { haptics } from "@/services/device/haptics";
import { hasMouse } from "@/services/device/pointer";

const THRESHOLD = 56;
const FURTHEST = 80;
const { tick } = haptics;

/** Leftwards, since a swipe to the right goes back. */
const SwipeToReply = ({ isEnabled, onReply, children }) => {
  const pulled = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId("swipe-to-reply")
    .enabled(isEnabled)
    .activeOffsetX(-15)
    .failOffsetX(15)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      const distance = Math.min(FURTHEST, Math.max(0, -translationX));
      if (distance >= THRESHOLD && pulled.get() < THRESHOLD) scheduleOnRN(tick);
      pulled.set(distance);
    })
    .onEnd((_, isReleased) => {
      if (isReleased && pulled.get() >= THRESHOLD) scheduleOnRN(onReply);
      pulled.set(withTiming(0));
    });

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: -pulled.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={slide}>
        {children}
        <View style={styles.hint}>
          <Glyph name="arrow-undo-outline" tone="muted" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: -THRESHOLD + 12,
    justifyContent: "center",
  },
});

/** With a mouse, dragging selects text. */
const Still = ({ children }) => children;

export default hasMouse ? Still : SwipeToReply;
