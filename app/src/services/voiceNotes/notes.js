/** A note as the player knows it: `{ key, url, durationMs, waveform }`, and its `message` unless it is a draft. */
import { sessionStore } from "@/store/session";
import { playbackStore } from "@/store/voiceNotes";
import { isBlocked } from "../accounts/blocks";
import { attachmentsOf } from "../media/albums";
import { getHistory } from "../messages/history";

/** A key stays the same when a queued message becomes a stored one, which its ids and URLs do not. */
export const notesOf = (message) =>
  attachmentsOf(message)
    .filter(({ type }) => type === "audio")
    .map(({ id, url, durationMs, waveform }, index) => ({
      key: `${message.clientId}/${index}`,
      id,
      url,
      durationMs,
      waveform,
      message,
    }));

export const draftAsNote = (draft) => ({ ...draft, url: draft.uri });

export const isMine = ({ message }) =>
  !message?.id || message.authorId === sessionStore.getState().profile?.id;

export const isUnplayed = (note, { positions } = playbackStore.getState()) =>
  !isMine(note) && !(note.key in positions);

/** The note right after this one or, past other messages, the next that has not been played. */
export function noteAfter({ key, message }) {
  const messages = (message && getHistory(message.channelId)?.items) ?? [];
  const notes = messages
    .filter(({ authorId }) => !isBlocked(authorId))
    .flatMap(notesOf);
  const index = notes.findIndex((note) => note.key === key);
  const next = index >= 0 && notes[index + 1];
  if (!next) return null;
  const follows = next.message.position <= notes[index].message.position + 1;
  return follows || isUnplayed(next) ? next : null;
}
