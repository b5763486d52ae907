import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "@/context/theme";

/** All icons. One with no `label` is decoration, which screen readers skip. */
const Glyph = ({ name, label, size = 22, tone = "text", color, style }) => {
  const { colors } = useTheme();
  const meaning = label
    ? { role: "img", "aria-label": label }
    : { "aria-hidden": true };

  return (
    <Ionicons
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={style}
      {...meaning}
    />
  );
};

export default Glyph;
