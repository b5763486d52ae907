import { View } from "react-native";
import { useStyles } from "@/context/theme";

/** The rounded ground of one item in a long list. */
const Tile = ({ style, ...props }) => (
  <View style={[useStyles(stylesFor).tile, style]} {...props} />
);

const stylesFor = ({ colors, radius }) => ({
  tile: {
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});

export default Tile;
