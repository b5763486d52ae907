import { memo } from "react";
import { StyleSheet, View } from "react-native";

const BAR = 3;
export const BAR_PITCH = BAR + 1;
export const BARS_HEIGHT = 26;

/** One bar for each of `levels`, which run from 0 to 1. */
const LevelBars = ({ levels, color, style }) => (
  <View style={[styles.bars, style]}>
    {levels.map((level, index) => (
      <View
        key={index}
        style={[
          styles.bar,
          { height: BAR + level * (BARS_HEIGHT - BAR), backgroundColor: color },
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bars: {
    height: BARS_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: BAR_PITCH - BAR,
    pointerEvents: "none",
  },
  bar: { width: BAR, flexShrink: 0, borderRadius: BAR / 2 },
});

export default memo(LevelBars);
