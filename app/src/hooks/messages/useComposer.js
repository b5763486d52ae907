import { useStore } from "zustand";
import { MAX_LENGTH } from "#protocol/limits";
import { cleanText, countCharacters, fitsLength } from "#protocol/text";
import { useTray } from "@/hooks/media/useTray";
import { takeTray } from "@/services/media/tray";
import {
  changeDraft,
  clearDraft,
  draftOf,
  endEdit,
} from "@/services/messages/drafts";
import { queueMessage } from "@/services/messages/outbox";
import { channelPick, toMarkup } from "@/services/messages/picks";
import { announceTyping, endTyping } from "@/services/messages/typing";
import { draftStore } from "@/store/messages";
import { useEditMessage } from "./useMessageChanges";

/** A channel's draft, and the ways in which it leaves the composer. */
export function useComposer(card, channel) {
  const draft = useStore(draftStore, () => draftOf(channel.id));
  const files = useTray(channel.id);
  const edit = useEditMessage();
  const { picks, replyTo, editing } = draft;

  const text = toMarkup(cleanText(draft.text), [
    ...picks,
    ...card.channels.map(channelPick),
  ]);
  const isTooLong = !fitsLength(text, MAX_LENGTH.message);
  const hasFiles = editing
    ? Boolean(editing.quote.attachmentType)
    : files.length > 0;
  const hasContent = text !== "" || hasFiles;
  const canSubmit = hasContent && !isTooLong && !edit.isPending;

  function send() {
    // The server ignores `mentioned`, which names people in the bubble until it answers.
    const mentioned = picks.map(({ person }) => person).filter(Boolean);
    const fields = {
      text,
      parentId: replyTo?.id,
      ...(mentioned.length > 0 && { mentioned }),
    };
    queueMessage(channel.id, fields, takeTray(channel.id));
    clearDraft(channel.id);
    endTyping();
  }

  const save = () =>
    edit.mutate(
      { id: editing.quote.id, text },
      { onSuccess: () => endEdit(channel.id) },
    );

  return {
    draft,
    hasContent,
    canSubmit,
    isSaving: edit.isPending,
    excess: isTooLong
      ? Math.max(1, countCharacters(text) - MAX_LENGTH.message)
      : 0,
    submit: () => canSubmit && (editing ? save() : send()),

    cancel() {
      edit.reset();
      if (editing) endEdit(channel.id);
      else changeDraft(channel.id, { replyTo: null });
    },

    type(typed) {
      changeDraft(channel.id, {
        text: typed,
        ...(typed === "" && { picks: [] }),
      });
      if (typed !== "" && !editing) announceTyping(channel.id);
    },
  };
}
