import { StyleSheet, View } from "react-native";
import { space } from "@/theme/tokens";
import DateTimeInput from "./DateTimeInput";
import Label from "./Label";

/**
 * A labelled picker, with its error beside it. `mode` is "datetime" or "time"; `value`, `minimumDate`,
 * `maximumDate` and what `onChange` gets are Dates in the device's time zone.
 */
const DateTimeField = ({
  label,
  error,
  mode = "datetime",
  style,
  ...props
}) => (
  <View style={[styles.field, style]}>
    <Label size="small" weight="semibold" tone="muted" style={styles.beside}>
      {label}
    </Label>
    <DateTimeInput label={label} mode={mode} {...props} />
    {error && (
      <Label role="alert" size="small" tone="error" style={styles.beside}>
        {error}
      </Label>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  beside: { paddingHorizontal: space.medium },
});

export default DateTimeField;
