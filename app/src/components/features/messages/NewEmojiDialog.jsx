import { zodResolver } from "@hookform/resolvers/zod";
import { Image } from "expo-image";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { newEmoji } from "#protocol/schemas/messages";
import FormDialog from "@/components/layout/FormDialog";
import FormField from "@/components/ui/FormField";
import { useAddEmoji } from "@/hooks/messages/useCustomEmoji";
import { strings } from "@/locales";
import { mediaSource } from "@/services/media/source";

const words = strings.messages.customEmoji;

/** Names an uploaded `picture`, which makes it an emoji. */
const NewEmojiDialog = ({ groupId, picture, onClose }) => {
  const addition = useAddEmoji(groupId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newEmoji),
    defaultValues: { shortcode: "", mediaId: picture.id },
  });
  const submit = handleSubmit(
    (emoji) =>
      addition.isPending || addition.mutate(emoji, { onSuccess: onClose }),
  );

  return (
    <FormDialog
      title={words.add}
      help={words.nameHelp}
      action={strings.common.save}
      mutation={addition}
      onSubmit={submit}
      onClose={onClose}
    >
      <Image
        accessibilityLabel=""
        source={mediaSource(picture.thumbnailUrl ?? picture.url)}
        contentFit="contain"
        style={styles.preview}
      />
      <FormField
        control={control}
        name="shortcode"
        label={words.name}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </FormDialog>
  );
};

const styles = StyleSheet.create({
  preview: { alignSelf: "center", width: 64, height: 64 },
});

export default NewEmojiDialog;
