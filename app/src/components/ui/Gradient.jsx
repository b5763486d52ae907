import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

const TOP_LEFT = { x: 0, y: 0 };
const ENDS = {
  diagonal: { x: 1, y: 1 },
  down: { x: 0, y: 1 },
  across: { x: 1, y: 0 },
};

/** Fills its parent, behind whatever follows it. */
const Gradient = ({ direction = "diagonal", style, ...props }) => (
  <LinearGradient
    start={TOP_LEFT}
    end={ENDS[direction]}
    style={[styles.fill, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});

export default Gradient;
