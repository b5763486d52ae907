import { StyleSheet, View } from "react-native";
import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";
import { removeFromOutbox, retryMessage } from "@/services/messages/outbox";

/** Under a message that the server turned down: why, and what can be done. */
const FailedSend = ({ message: { clientId, error } }) => (
  <View style={styles.failure}>
    <Label role="alert" size="small" tone="error">
      {error}
    </Label>
    <View style={styles.actions}>
      <ActionButton
        kind="quiet"
        title={strings.messages.discard}
        onPress={() => removeFromOutbox(clientId)}
      />
      <ActionButton
        kind="quiet"
        title={strings.messages.retry}
        onPress={() => retryMessage(clientId)}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  failure: { alignItems: "flex-end" },
  actions: { flexDirection: "row" },
});

export default FailedSend;
