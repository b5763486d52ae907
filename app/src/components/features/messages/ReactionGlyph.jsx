import Emoji from "@/components/ui/Emoji";
import Label from "@/components/ui/Label";
import { useChat } from "@/context/chat";
import CustomEmoji from "./CustomEmoji";

/** A reaction's picture: a standard emoji, or the group's own for a `:shortcode:`. */
const ReactionGlyph = ({ emoji, size, color }) => {
  const { groupId } = useChat();
  if (!emoji.startsWith(":")) return <Emoji size={size}>{emoji}</Emoji>;

  return (
    <CustomEmoji
      groupId={groupId}
      shortcode={emoji.slice(1, -1)}
      size={size * 1.25}
      fallback={
        <Label size="tiny" color={color}>
          {emoji}
        </Label>
      }
    />
  );
};

export default ReactionGlyph;
