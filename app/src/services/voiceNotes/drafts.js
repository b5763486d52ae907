/** Recordings that wait to be sent, one for each channel. They survive a restart. */
import { v7 as newId } from "uuid";
import { noteDraftsStore } from "@/store/voiceNotes";
import { accountStorage } from "../accountStorage";
import { queueMessage } from "../messages/outbox";
import {
  dropDraftFile,
  dropDraftFilesExcept,
  findDraftFile,
  keepDraftFile,
  RECORDED_MIME,
} from "./draftFiles";
import { closeNote } from "./playback";

const STORAGE = "noteDraft|";

const show = (channelId, draft) =>
  noteDraftsStore.setState({ [channelId]: draft });

/** `recording` is `{ uri, durationMs, waveform }`. On a full device it is still there to be sent now. */
export async function keepDraft(channelId, recording) {
  const draft = { ...recording, key: newId() };
  try {
    draft.uri = await keepDraftFile(draft);
    await accountStorage.set(STORAGE + channelId, draft);
  } catch {
    // It only would not outlast a restart.
  }
  show(channelId, draft);
}

/** Takes the draft off the screen at once, and off the device when `consume` has finished with it. */
async function takeDraft(channelId, consume) {
  const draft = noteDraftsStore.getState()[channelId];
  if (!draft) return;
  show(channelId, undefined);
  closeNote(draft.key);
  await consume?.(draft);
  await accountStorage.remove(STORAGE + channelId);
  await dropDraftFile(draft);
}

export const queueNote = (channelId, fields, { uri, durationMs, waveform }) =>
  queueMessage(channelId, { text: "", ...fields }, [
    { type: "audio", mime: RECORDED_MIME, uri, durationMs, waveform },
  ]);

export const sendDraft = (channelId, fields) =>
  takeDraft(channelId, (draft) => queueNote(channelId, fields, draft));

export const discardDraft = (channelId) => takeDraft(channelId);

export async function loadDrafts() {
  const stored = await accountStorage.list(STORAGE);
  for (const [channelId, draft] of stored) {
    const uri = await findDraftFile(draft);
    if (uri) show(channelId, { ...draft, uri });
  }
  // Such as those of an account whose sign-in was ended from elsewhere.
  await dropDraftFilesExcept(stored.map(([, draft]) => draft));
}

export async function unloadDrafts({ isLeaving }) {
  noteDraftsStore.setState({}, true);
  if (isLeaving) await dropDraftFilesExcept([]);
}
