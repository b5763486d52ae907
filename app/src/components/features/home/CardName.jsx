import { StyleSheet, View } from "react-native";
import VerifiedBadge from "@/components/features/groups/VerifiedBadge";
import Label from "@/components/ui/Label";
import { usePlaceColors } from "@/context/theme";
import { space } from "@/theme/tokens";

/** A group's name on its own colours, with its badge if it is verified. */
const CardName = ({ group, size, lines, style }) => (
  <View style={[styles.row, style]}>
    <Label
      size={size}
      weight="bold"
      color={usePlaceColors(group).ink}
      numberOfLines={lines}
      style={styles.name}
    >
      {group.name}
    </Label>
    <VerifiedBadge group={group} size={18} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.tiny },
  name: { flexShrink: 1, minWidth: 0 },
});

export default CardName;
