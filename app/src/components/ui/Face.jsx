import { Image } from "expo-image";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { graphemeSegments } from "unicode-segmenter/grapheme";
import { MediaSourceContext } from "@/context/mediaSource";
import { usePlaceColors } from "@/context/theme";
import { paletteOf } from "@/theme/palettes";
import Gradient from "./Gradient";
import Label from "./Label";

const initialOf = (name) =>
  graphemeSegments(name).next().value?.segment.toUpperCase();

/** A person as a disc: their photo, over their initial on their own colours. */
const Face = ({ person, size, style }) => {
  const { pastel, onPastel } = usePlaceColors(paletteOf(person.id));
  const sourceOf = useContext(MediaSourceContext);

  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2 },
        style,
      ]}
    >
      <Gradient colors={pastel} />
      <Label
        weight="bold"
        color={onPastel}
        allowFontScaling={false}
        selectable={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initialOf(person.displayName)}
      </Label>
      {Boolean(person.avatarUrl) && (
        <Image
          testID="avatar"
          accessibilityLabel=""
          source={sourceOf(person.avatarUrl)}
          recyclingKey={person.id}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});

export default Face;
