import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { groupStyle } from "#protocol/schemas/groups";
import CardFace from "@/components/features/home/CardFace";
import { strings } from "@/locales";

/** The card as the form stands. A field that is not valid yet shows its starting value. */
const CardPreview = ({ control, initial }) => {
  const values = useWatch({ control });
  const shown = (name) =>
    groupStyle.shape[name].safeParse(values[name]).data ?? initial[name];
  const group = {
    name: shown("name") || strings.groups.namePlaceholder,
    emoji: shown("emoji"),
    colorA: shown("colorA"),
    colorB: shown("colorB"),
  };

  return <CardFace group={group} style={styles.preview} />;
};

const styles = StyleSheet.create({
  preview: { flexGrow: 0, alignSelf: "center", width: 180 },
});

export default CardPreview;
