import { createStore } from "zustand";

/**
 * The one recording under way. `phase` is idle, starting, recording or paused; `isLocked` means
 * hands-free; `levels` has the microphone's amplitude, from 0 to 1, at every tick so far.
 */
export const recordingStore = createStore(() => ({
  channelId: null,
  phase: "idle",
  isLocked: false,
  elapsedMs: 0,
  levels: [],
}));

/** By channel: a finished recording that is not sent yet. */
export const noteDraftsStore = createStore(() => ({}));

/**
 * The one note in the player, and in `positions` where each note stands, by its key. A note that was
 * played to its end stands at 0, and one that was never played has no entry.
 */
export const playbackStore = createStore(() => ({
  note: null,
  isPlaying: false,
  isStalled: false,
  isRowShown: false,
  positionMs: 0,
  positions: {},
  speed: 1,
}));
