/**
 * What is in each channel's composer: its `text`, the `picks` that turn names in it into markup, and the
 * quote that it replies to. While a message is being edited, the draft waits in `editing.stashed`.
 */
import { quoteOf } from "#protocol/messages";
import { draftStore } from "@/store/messages";
import { accountStorage } from "../accountStorage";
import { whileSignedIn } from "../lifecycle";

const PREFIX = "draft|";
const EMPTY = { text: "", picks: [], replyTo: null, editing: null };

export const draftOf = (channelId) => draftStore.getState()[channelId] ?? EMPTY;

export function changeDraft(channelId, changes) {
  const draft = { ...draftOf(channelId), ...changes };
  draftStore.setState({ [channelId]: draft });
  const saving =
    draft.text || draft.replyTo || draft.editing
      ? accountStorage.set(PREFIX + channelId, draft)
      : accountStorage.remove(PREFIX + channelId);
  // On a full device the draft still lasts until the app closes.
  saving.catch(() => {});
}

export const clearDraft = (channelId) => changeDraft(channelId, EMPTY);

const draftBesideEdit = (channelId) =>
  draftOf(channelId).editing?.stashed ?? draftOf(channelId);

export const startReply = (message) =>
  changeDraft(message.channelId, {
    ...draftBesideEdit(message.channelId),
    replyTo: quoteOf(message),
  });

export const startEdit = (message, { text, picks }) =>
  changeDraft(message.channelId, {
    text,
    picks,
    replyTo: null,
    editing: {
      quote: quoteOf(message),
      stashed: draftBesideEdit(message.channelId),
    },
  });

export const endEdit = (channelId) =>
  changeDraft(channelId, draftBesideEdit(channelId));

/** A reply in the making follows its original, and lets go of one that is deleted. */
export function followOriginal(message) {
  if (draftOf(message.channelId).replyTo?.id === message.id)
    changeDraft(message.channelId, {
      replyTo: message.deletedAt ? null : quoteOf(message),
    });
}

whileSignedIn({
  start: async () =>
    draftStore.setState(Object.fromEntries(await accountStorage.list(PREFIX))),
  stop: () => draftStore.setState({}, true),
});

/** For text that another app has shared. */
export function appendToDraft(channelId, text) {
  const draft = draftBesideEdit(channelId);
  changeDraft(channelId, {
    ...draft,
    text: [draft.text, text].filter(Boolean).join("\n"),
  });
}
