import { StyleSheet, View } from "react-native";
import Glyph from "@/components/ui/Glyph";
import Label from "@/components/ui/Label";
import { useCountdown } from "@/hooks/groups/useCountdown";
import { strings } from "@/locales";
import { formatDate, formatDateTime } from "@/locales/dates";
import { space } from "@/theme/tokens";

const Line = ({ group, color, isFull }) => {
  const countdown = useCountdown(group);
  const date = (isFull ? formatDateTime : formatDate)(group.endsAt);

  return (
    <View style={styles.line}>
      <Glyph name="flame" size={15} color={color} />
      <Label
        size={isFull ? "small" : "tiny"}
        weight="semibold"
        color={color}
        style={styles.words}
      >
        {countdown
          ? `${countdown} · ${date}`
          : strings.groups.campfire.ends(date)}
      </Label>
    </View>
  );
};

/** A campfire's end date and countdown; nothing for any other group. `isFull` adds the time of day. */
const CampfireLine = (props) =>
  props.group.endsAt ? <Line {...props} /> : null;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.tiny },
  words: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});

export default CampfireLine;
