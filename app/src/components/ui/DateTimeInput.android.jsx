import { useState } from "react";
import DatePicker from "react-native-date-picker";
import { useTheme } from "@/context/theme";
import { formatDateTime } from "@/locales/dates";
import { formatTime } from "@/locales/format";
import ActionButton from "./ActionButton";

const DateTimeInput = ({ label, mode, value, onChange, ...bounds }) => {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const shown = (mode === "time" ? formatTime : formatDateTime)(value);

  const confirm = (date) => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <>
      <ActionButton
        kind="secondary"
        icon={mode === "time" ? "time-outline" : "calendar-outline"}
        title={shown}
        label={`${label}, ${shown}`}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        modal
        open={isOpen}
        title={label}
        mode={mode}
        date={value}
        theme={theme.name}
        onConfirm={confirm}
        onCancel={() => setIsOpen(false)}
        {...bounds}
      />
    </>
  );
};

export default DateTimeInput;
