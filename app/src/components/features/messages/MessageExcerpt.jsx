import { StyleSheet } from "react-native";
import { quoteOf } from "#protocol/messages";
import Label from "@/components/ui/Label";
import { useQuoteText } from "@/hooks/messages/useQuoteText";
import { space } from "@/theme/tokens";

/** Says which message a menu is for, since the menu often covers it. */
const MessageExcerpt = ({ message }) => (
  <Label
    isProse
    size="small"
    tone="muted"
    numberOfLines={2}
    style={styles.excerpt}
  >
    {useQuoteText(quoteOf(message))}
  </Label>
);

const styles = StyleSheet.create({
  excerpt: {
    marginTop: -space.tiny,
    marginBottom: space.medium,
    marginHorizontal: space.large,
  },
});

export default MessageExcerpt;
