import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { MAX_FACES } from "#protocol/presence";
import Face from "@/components/ui/Face";
import { useTheme } from "@/context/theme";
import { useLingering } from "@/hooks/presence/useLingering";
import { radius } from "@/theme/tokens";

const RING_WIDTH = 1.5;
const OVERLAP = 0.3;
const SPRING = { duration: 250, dampingRatio: 0.7 };

/** Grows into the row and shrinks out of it, so that its neighbours slide. */
const StackedFace = ({ person, size, ring }) => {
  const grown = useSharedValue(0);
  const motion = useAnimatedStyle(() => {
    const scale = Math.max(0, grown.get());
    return { width: scale * size * (1 - OVERLAP), transform: [{ scale }] };
  });

  useEffect(
    () => grown.set(withSpring(person.isLeaving ? 0 : 1, SPRING)),
    [grown, person.isLeaving],
  );

  return (
    <Animated.View style={motion}>
      <View style={[styles.ring, { width: size, backgroundColor: ring }]}>
        <Face person={person} size={size - 2 * RING_WIDTH} />
      </View>
    </Animated.View>
  );
};

/** The first few of `people`, overlapping. Whatever holds it says who they are to screen readers. */
const FaceStack = ({ people, size = 26, ring }) => {
  const { colors } = useTheme();
  const shown = useLingering(
    useMemo(() => people.slice(0, MAX_FACES), [people]),
  );
  if (shown.length === 0) return null;

  return (
    <View aria-hidden style={[styles.stack, { paddingEnd: size * OVERLAP }]}>
      {shown.map((person) => (
        <StackedFace
          key={person.id}
          person={person}
          size={size}
          ring={ring ?? colors.raised}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { flexDirection: "row" },
  ring: { padding: RING_WIDTH, borderRadius: radius.pill },
});

export default FaceStack;
