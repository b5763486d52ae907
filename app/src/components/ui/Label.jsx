import { Text } from "react-native";
import { useTheme } from "@/context/theme";

/**
 * All text. `tone` names a colour of the theme; `color` is for text on a group's own colours.
 * `isProse` is for what a person wrote, which takes its direction from its own script.
 */
const Label = ({
  size = "body",
  weight = "regular",
  tone = "text",
  color,
  isCentered,
  isProse,
  style,
  ...props
}) => {
  const { colors, fontSize, fontWeight } = useTheme();
  const look = {
    color: color ?? colors[tone],
    fontSize: fontSize[size],
    fontWeight: fontWeight[weight],
    lineHeight: Math.round(fontSize[size] * 1.3),
    ...(isCentered && { textAlign: "center" }),
    // Otherwise a name in a right-to-left script would turn our own sentence around it.
    ...(!isProse && { writingDirection: "ltr" }),
  };

  return <Text style={[look, style]} {...props} />;
};

export default Label;
