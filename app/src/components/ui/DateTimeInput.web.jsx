import { useState } from "react";
import { MINUTE } from "#protocol/limits";
import { useTheme } from "@/context/theme";

const DAY_LENGTH = "yyyy-mm-ddT".length;

/** The local time as "yyyy-mm-ddThh:mm", which is how the browser's inputs hold it. */
const toLocalText = (date) =>
  new Date(date - date.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16);

const DateTimeInput = ({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}) => {
  const theme = useTheme();
  // A half-typed date is no Date yet, and must not be overwritten by the last whole one.
  const [typed, setTyped] = useState(null);
  const start = mode === "time" ? DAY_LENGTH : 0;
  const show = (date) => date && toLocalText(date).slice(start);

  const handleChange = ({ target }) => {
    setTyped(target.value);
    const date = new Date(toLocalText(value).slice(0, start) + target.value);
    if (!Number.isNaN(date.getTime())) onChange(date);
  };

  return (
    <input
      type={mode === "time" ? "time" : "datetime-local"}
      aria-label={label}
      value={typed ?? show(value)}
      min={show(minimumDate)}
      max={show(maximumDate)}
      onChange={handleChange}
      onBlur={() => setTyped(null)}
      style={lookFor(theme)}
    />
  );
};

const lookFor = ({ name, colors, fontSize, radius, size, space }) => ({
  boxSizing: "border-box",
  width: "100%",
  minHeight: size.control,
  paddingInline: space.medium,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.card,
  background: colors.surface,
  color: colors.text,
  colorScheme: name,
  font: `${fontSize.body}px system-ui, sans-serif`,
});

export default DateTimeInput;
