import { StyleSheet, View } from "react-native";
import Gradient from "@/components/ui/Gradient";
import { usePlaceColors } from "@/context/theme";
import { withOpacity } from "@/theme/placeColors";
import { radius, space } from "@/theme/tokens";
import CardName from "./CardName";
import Emblem from "./Emblem";

/** A group's card at the width of a page: its emoji on the left, and its name above `children`. */
const WideCard = ({ group, children }) => {
  const { gradient, veil } = usePlaceColors(group);

  return (
    <View style={styles.card}>
      <Gradient colors={gradient} />
      <Emblem emoji={group.emoji} size={50} style={styles.picture}>
        <Gradient direction="across" colors={[withOpacity(veil, 0), veil]} />
      </Emblem>
      <View style={[styles.words, { backgroundColor: veil }]}>
        <CardName group={group} size="title" lines={3} />
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    minHeight: 125,
    overflow: "hidden",
    borderRadius: radius.card,
  },
  picture: { width: 110 },
  words: {
    flex: 1,
    justifyContent: "center",
    gap: space.tiny,
    padding: space.medium,
    paddingStart: space.small,
  },
});

export default WideCard;
