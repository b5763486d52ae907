import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { can } from "#protocol/permissions";
import ConfirmDialog from "@/components/layout/ConfirmDialog";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import RoundButton from "@/components/ui/RoundButton";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import {
  useCustomEmoji,
  useRemoveEmoji,
} from "@/hooks/messages/useCustomEmoji";
import { strings } from "@/locales";
import { pickAndUpload } from "@/services/media/picking";
import CustomEmoji from "./CustomEmoji";
import NewEmojiDialog from "./NewEmojiDialog";

const words = strings.messages.customEmoji;

const Removal = ({ emoji, onClose }) => {
  const removal = useRemoveEmoji(emoji.groupId);

  return (
    <ConfirmDialog
      title={`${words.remove(emoji.shortcode)}?`}
      help={words.removeHelp}
      action={words.removeAction}
      error={removal.error}
      isBusy={removal.isPending}
      onConfirm={() => removal.mutate(emoji.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

/** A group's own emoji, which its admins add and remove. */
const CustomEmojiList = ({ card }) => {
  const list = useCustomEmoji(card.id);
  const upload = useMutation({ mutationFn: pickAndUpload });
  const [doomed, setDoomed] = useState(null);
  const mayEdit = can("emoji.edit", card);
  if (!list.data) return <Pending query={list} />;

  const addButton = mayEdit && (
    <ActionButton
      icon="add"
      title={words.add}
      isBusy={upload.isPending}
      onPress={() => upload.mutate()}
    />
  );

  return (
    <>
      {list.data.length === 0 ? (
        <Notice
          icon="happy-outline"
          title={words.emptyTitle}
          help={mayEdit ? words.emptyHelp : words.emptyHelpForMember}
        >
          {addButton}
        </Notice>
      ) : (
        <>
          {addButton}
          <Section note={words.nameHelp}>
            {list.data.map((emoji) => (
              <Row
                key={emoji.id}
                leading={
                  <CustomEmoji
                    groupId={card.id}
                    shortcode={emoji.shortcode}
                    size={35}
                  />
                }
                title={`:${emoji.shortcode}:`}
              >
                {mayEdit && (
                  <RoundButton
                    icon="trash-outline"
                    label={words.remove(emoji.shortcode)}
                    onPress={() => setDoomed(emoji)}
                  />
                )}
              </Row>
            ))}
          </Section>
        </>
      )}
      {upload.data && (
        <NewEmojiDialog
          groupId={card.id}
          picture={upload.data}
          onClose={upload.reset}
        />
      )}
      {doomed && <Removal emoji={doomed} onClose={() => setDoomed(null)} />}
    </>
  );
};

export default CustomEmojiList;
