import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import FormField from "@/components/ui/FormField";
import Gradient from "@/components/ui/Gradient";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import { PALETTES } from "@/theme/palettes";
import { space } from "@/theme/tokens";
import SwatchGrid from "./SwatchGrid";

const FIELDS = {
  colorA: strings.groups.firstColor,
  colorB: strings.groups.secondColor,
};
const NAMES = Object.keys(FIELDS);

const ColorFields = ({ control, setValue }) => {
  const chosen = useWatch({ control, name: NAMES });
  const options = Object.entries(PALETTES).map(([palette, colors]) => ({
    label: strings.groups.palettes[palette],
    content: <Gradient colors={colors} />,
    isChosen: String(colors) === String(chosen),
    onPress: () =>
      NAMES.forEach((name, index) =>
        setValue(name, colors[index], {
          shouldDirty: true,
          shouldValidate: true,
        }),
      ),
  }));

  return (
    <Section title={strings.groups.colors} isBare>
      <SwatchGrid label={strings.groups.colors} options={options} />
      <View style={styles.pair}>
        {NAMES.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={FIELDS[name]}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.half}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.small },
  half: { flex: 1 },
});

export default ColorFields;
