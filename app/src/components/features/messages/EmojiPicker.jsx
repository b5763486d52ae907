import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Dialog from "@/components/layout/Dialog";
import Label from "@/components/ui/Label";
import RoundButton from "@/components/ui/RoundButton";
import SearchField from "@/components/ui/SearchField";
import { useChat } from "@/context/chat";
import { useCustomEmoji } from "@/hooks/messages/useCustomEmoji";
import { strings } from "@/locales";
import { findEmoji } from "@/services/messages/emojiCatalog";
import { size, space } from "@/theme/tokens";
import ReactionGlyph from "./ReactionGlyph";

const words = strings.messages.reactions;

/** Every emoji, to react with. */
const EmojiPicker = ({ message, onClose }) => {
  const { groupId, setReaction } = useChat();
  const { width, height } = useWindowDimensions();
  const [typed, setTyped] = useState("");
  const own = useCustomEmoji(groupId).data;
  const found = useMemo(() => findEmoji(typed, own ?? []), [typed, own]);
  const columns = Math.floor(
    (Math.min(width, size.dialog) - 2 * space.large) / size.control,
  );

  const renderItem = ({ item: { emoji, label } }) => {
    const react = () => {
      setReaction({ id: message.id, emoji, isOn: true });
      onClose();
    };
    return (
      <RoundButton
        label={words.react(label)}
        onPress={react}
        style={styles.cell}
      >
        <ReactionGlyph emoji={emoji} size={26} />
      </RoundButton>
    );
  };

  return (
    <Dialog title={words.title} hasOwnScroll onClose={onClose}>
      <SearchField label={words.search} value={typed} onChange={setTyped} />
      <View style={{ height: Math.min(320, height / 3) }}>
        <FlashList
          key={typed}
          data={found}
          numColumns={columns}
          keyExtractor={({ emoji }) => emoji}
          renderItem={renderItem}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<Label tone="muted">{words.noMatch}</Label>}
        />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({ cell: { alignSelf: "center" } });

export default EmojiPicker;
