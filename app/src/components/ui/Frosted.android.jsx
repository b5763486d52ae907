import { View } from "react-native";
import { useStyles } from "@/context/theme";

/** Blurring is slow on Android, so its headers and bars are solid. */
const Frosted = ({ style, ...props }) => (
  <View style={[useStyles(stylesFor).solid, style]} {...props} />
);

const stylesFor = ({ colors }) => ({
  solid: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
});

export default Frosted;
