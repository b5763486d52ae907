import { ScrollView, StyleSheet } from "react-native";
import { toPlainText } from "#protocol/markup";
import Label from "@/components/ui/Label";
import { useKnownChannels } from "@/hooks/messages/useKnownChannels";

/** A picture's message. A long one scrolls, and leaves the picture in sight. */
const Caption = ({ message, style, contentStyle }) => (
  <ScrollView
    tabIndex={0}
    indicatorStyle="white"
    style={[style, styles.window]}
    contentContainerStyle={contentStyle}
  >
    <Label isProse>{toPlainText(message, useKnownChannels())}</Label>
  </ScrollView>
);

const styles = StyleSheet.create({ window: { flexGrow: 0, maxHeight: 110 } });

export default Caption;
