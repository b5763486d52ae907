import { StyleSheet, View } from "react-native";
import Gradient from "@/components/ui/Gradient";
import { useTheme } from "@/context/theme";
import { placeColors, withOpacity } from "@/theme/placeColors";

const WASH_HEIGHT = 360;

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
          colors={[
            wash[0],
            withOpacity(wash[1], 0.55),
            withOpacity(wash[1], 0),
          ]}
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
