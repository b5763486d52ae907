import { StyleSheet, View } from "react-native";
import RoundButton from "@/components/ui/RoundButton";
import Row from "@/components/ui/Row";
import { useGroupChange } from "@/hooks/groups/useGroupChange";
import { strings } from "@/locales";
import { api } from "@/services/api";
import { space } from "@/theme/tokens";

/** A channel or category to edit, with the buttons that move it among `siblings`. `kind` is its route's root. */
const OrderedRow = ({ kind, item, siblings, ...row }) => {
  const move = useGroupChange((direction) =>
    api.post(`/${kind}/${item.id}/move`, { direction }),
  );
  const ends = { up: siblings[0], down: siblings[siblings.length - 1] };

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Row
          title={item.name}
          label={strings.channels.edit(item.name)}
          {...row}
        />
      </View>
      {Object.entries(ends).map(([direction, end]) => (
        <RoundButton
          key={direction}
          icon={`chevron-${direction}`}
          label={strings.channels.move[direction](item.name)}
          disabled={item === end}
          onPress={() => move.mutate(direction)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingEnd: space.tiny },
  row: { flex: 1 },
});

export default OrderedRow;
