import { memo } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  withSpring,
} from "react-native-reanimated";
import { CARD_SPRING, useCardGestures } from "@/hooks/home/useCardGestures";
import { radius } from "@/theme/tokens";
import GroupCard from "./GroupCard";
import SwipeHints from "./SwipeHints";

const LIFT_SCALE = 0.06;

/** A card in its place on the board: it glides when its place changes, and follows a finger away from it. */
const CardCell = ({ card, index, count, grid, isOnTop, board }) => {
  const { gesture, grip, isSwiped, isCarried } = useCardGestures(card, board);
  const { x, y } = grid.pointOf(index);
  const frame = {
    width: grid.cardWidth,
    height: grid.cardHeight,
    zIndex: isOnTop ? 1 : 0,
  };

  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(x, CARD_SPRING) },
      { translateY: withSpring(y, CARD_SPRING) },
    ],
  }));
  const away = useAnimatedStyle(() => ({
    opacity: grip.opacity.get(),
    transform: [
      { translateX: grip.x.get() },
      { translateY: grip.y.get() + grip.scrolled.get() },
      { scale: 1 + grip.lift.get() * LIFT_SCALE },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        role="listitem"
        aria-posinset={index + 1}
        aria-setsize={count}
        style={[styles.cell, frame, place]}
      >
        {isSwiped && isOnTop && <SwipeHints card={card} offset={grip.x} />}
        <Animated.View style={[styles.card, away]}>
          <GroupCard
            card={card}
            isCarried={isCarried}
            onOpen={board.onOpen}
            onMenu={board.onMenu}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  cell: { position: "absolute", top: 0, left: 0 },
  card: { flex: 1, borderRadius: radius.card },
});

export default memo(CardCell);
