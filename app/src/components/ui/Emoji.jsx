import { Text } from "react-native";
import { emojiFont } from "@/theme/emojiFont";

/** An emoji used as a picture, so it keeps its size when text is made larger. */
const Emoji = ({ size, children }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    selectable={false}
    style={[emojiFont, { fontSize: size, lineHeight: size * 1.25 }]}
  >
    {children}
  </Text>
);

export default Emoji;
