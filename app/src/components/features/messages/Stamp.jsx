import { StyleSheet, View } from "react-native";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";
import { formatTime } from "@/locales/format";
import Tick from "./Tick";

/** When a message was sent and, for mine, how far it has got. */
const Stamp = ({ message, hasTick, color }) => (
  <View style={styles.stamp}>
    <Label size="tiny" color={color} selectable={false}>
      {message.editedAt && `${strings.messages.edited} `}
      {formatTime(message.createdAt)}
    </Label>
    {hasTick && <Tick message={message} color={color} />}
  </View>
);

const styles = StyleSheet.create({
  stamp: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginStart: "auto",
  },
});

export default Stamp;
