import { StyleSheet, View } from "react-native";
import Glyph from "@/components/ui/Glyph";
import Label from "@/components/ui/Label";
import { useChat } from "@/context/chat";
import { useTick } from "@/hooks/messages/useTick";
import { strings } from "@/locales";

/** Each state has its own shape, since a bubble may be any colour. */
const ICONS = {
  sending: "time-outline",
  sent: "checkmark",
  delivered: "checkmark-done",
  read: "checkmark-done-circle",
  failed: "alert-circle-outline",
};

const Tick = ({ message, color }) => {
  const { status, readCount } = useTick(message, useChat().countsReaders);
  if (!readCount)
    return (
      <Glyph
        name={ICONS[status]}
        label={strings.messages.status[status]}
        size={16}
        color={color}
      />
    );

  return (
    <View
      accessible
      role="img"
      aria-label={strings.messages.readBy(readCount)}
      style={styles.readers}
    >
      <Glyph name="eye-outline" size={14} color={color} />
      <Label size="tiny" color={color}>
        {readCount}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  readers: { flexDirection: "row", alignItems: "center", gap: 2 },
});

export default Tick;
