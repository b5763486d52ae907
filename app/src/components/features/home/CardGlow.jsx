import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { blend, withOpacity } from "@/theme/placeColors";
import { radius } from "@/theme/tokens";

const FADE = { duration: 600 };

/** The light of a place while anyone is in it: a bright rim, and its colours spilling on the ground. It lies over the card. */
const CardGlow = ({ card: { colorA, colorB }, isLit }) => {
  const brightness = useAnimatedStyle(() => ({
    opacity: withTiming(isLit ? 1 : 0, FADE),
  }));
  const rim = blend(colorA, "#ffffff", 0.7);
  const boxShadow = [
    `inset 0 0 0 2px ${rim}`,
    `inset 0 0 12px ${withOpacity(rim, 0.6)}`,
    `-3px -3px 16px ${withOpacity(colorA, 0.75)}`,
    `3px 5px 18px ${withOpacity(colorB, 0.85)}`,
  ].join(", ");

  return <Animated.View style={[styles.glow, { boxShadow }, brightness]} />;
};

const styles = StyleSheet.create({
  glow: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.card,
    pointerEvents: "none",
  },
});

export default CardGlow;
