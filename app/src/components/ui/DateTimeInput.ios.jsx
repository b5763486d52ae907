import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { useTheme } from "@/context/theme";
import { size } from "@/theme/tokens";

/** The system's own picker: react-native-date-picker is reported to stop iOS apps from launching. */
const DateTimeInput = ({ label, onChange, ...props }) => (
  <DateTimePicker
    accessibilityLabel={label}
    display="compact"
    themeVariant={useTheme().name}
    style={styles.picker}
    onValueChange={(event, date) => onChange(date)}
    {...props}
  />
);

const styles = StyleSheet.create({
  picker: { alignSelf: "flex-start", minHeight: size.control },
});

export default DateTimeInput;
