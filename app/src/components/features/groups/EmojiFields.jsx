import { useController } from "react-hook-form";
import Emoji from "@/components/ui/Emoji";
import FormField from "@/components/ui/FormField";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import SwatchGrid from "./SwatchGrid";

const SUGGESTIONS = [
  "🏠",
  "🏕️",
  "🎮",
  "🍕",
  "🎸",
  "⚽",
  "📚",
  "✈️",
  "🎬",
  "🌿",
  "☕",
  "🎉",
];

const EmojiFields = ({ control }) => {
  const { field } = useController({ control, name: "emoji" });
  const options = SUGGESTIONS.map((emoji) => ({
    label: emoji,
    content: <Emoji size={22}>{emoji}</Emoji>,
    isChosen: emoji === field.value,
    onPress: () => field.onChange(emoji),
  }));

  return (
    <Section title={strings.groups.emoji} isBare>
      <SwatchGrid label={strings.groups.emoji} options={options} />
      <FormField
        control={control}
        name="emoji"
        label={strings.groups.otherEmoji}
        selectTextOnFocus
        autoCorrect={false}
      />
    </Section>
  );
};

export default EmojiFields;
