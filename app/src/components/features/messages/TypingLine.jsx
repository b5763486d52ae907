import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import Label from "@/components/ui/Label";
import { strings } from "@/locales";
import { typingStore } from "@/store/messages";

const wordsFor = (typists = []) =>
  typists.length > 0
    ? strings.messages.typing(typists.map(({ name }) => name))
    : " ";

/** It keeps its line while nobody types, so that the messages above it stay still. */
const TypingLine = ({ channelId }) => (
  <Label
    aria-live="polite"
    size="tiny"
    tone="muted"
    numberOfLines={1}
    style={styles.line}
  >
    {useStore(typingStore, (byChannel) => wordsFor(byChannel[channelId]))}
  </Label>
);

const styles = StyleSheet.create({
  line: { minHeight: 18, paddingTop: 2, paddingHorizontal: 10 },
});

export default TypingLine;
