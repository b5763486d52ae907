import { StyleSheet, View } from "react-native";
import { graphemeSegments } from "unicode-segmenter/grapheme";
import { usePlaceColors } from "@/context/theme";
import { paletteOf } from "@/theme/palettes";
import Gradient from "./Gradient";
import Label from "./Label";

const initialOf = (name) =>
  graphemeSegments(name).next().value?.segment.toUpperCase();

/** A person as a disc: their initial on their own colours. */
const Face = ({ person, size, style }) => {
  const { fill, ink } = usePlaceColors(paletteOf(person.id));

  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2 },
        style,
      ]}
    >
      <Gradient colors={fill} />
      <Label
        weight="semibold"
        color={ink}
        allowFontScaling={false}
        selectable={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initialOf(person.displayName)}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});

export default Face;
