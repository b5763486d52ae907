import { StyleSheet, View } from "react-native";
import Gradient from "@/components/ui/Gradient";
import { useTheme } from "@/context/theme";
import { blend, placeColors, withOpacity } from "@/theme/placeColors";

const WASH_HEIGHT = 420;

/** How far along the group's gradient, and how strong, from the top down. Eased, so that no edge shows. */
const FADE = [
  [0.4, 1],
  [0.65, 0.85],
  [0.85, 0.58],
  [1, 0.3],
  [1, 0.1],
  [1, 0],
];

/** The ground of every screen. Given a `place`, the group's light falls on the top of it. */
const Backdrop = ({ place, children }) => {
  const theme = useTheme();
  const wash = place && placeColors(place, theme).wash;

  return (
    <View style={styles.backdrop}>
      <Gradient colors={theme.colors.backdrop} />
      {wash && (
        <Gradient
          direction="down"
          colors={FADE.map(([along, opacity]) =>
            withOpacity(blend(...wash, along), opacity),
          )}
          style={styles.wash}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  wash: { height: WASH_HEIGHT },
});

export default Backdrop;
