import { Text } from "react-native";
import { useTheme } from "@/context/theme";

/** All text. `tone` names a colour of the theme; `color` is for text on a group's own colours. */
const Label = ({
  size = "body",
  weight = "regular",
  tone = "text",
  color,
  isCentered,
  style,
  ...props
}) => {
  const { colors, fontSize, fontWeight } = useTheme();
  const look = {
    color: color ?? colors[tone],
    fontSize: fontSize[size],
    fontWeight: fontWeight[weight],
    lineHeight: Math.round(fontSize[size] * 1.3),
    textAlign: isCentered ? "center" : undefined,
  };

  return <Text style={[look, style]} {...props} />;
};

export default Label;
