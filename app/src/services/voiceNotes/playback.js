/** The one player. It belongs to no screen, so a note goes on through scrolling and navigation. */
import { strings } from "@/locales";
import { playbackStore, recordingStore } from "@/store/voiceNotes";
import { accountStorage } from "../accountStorage";
import { showToast } from "../toast";
import { prepareToPlay } from "../voice/microphoneHold";
import { noteAfter } from "./notes";
import { yieldToOtherApps } from "./otherApps";
import { openPlayer } from "./player";
import { stayAwake } from "./stayAwake";

const SPEEDS = [1, 1.5, 2];
const ROW_DELAY = 300;
const STALL_DELAY = 500;
const STORAGE = "notePlayback";
const REMEMBERED_NOTES = 2000;

const { getState, setState } = playbackStore;
let player = null;
let letSleep = null;
let rowTimer = null;
let stallTimer = null;

/** The header's row moves the page, so it waits until the bubble is out of sight, and then it stays. */
function showRowSoon() {
  clearTimeout(rowTimer);
  if (player)
    rowTimer = setTimeout(() => setState({ isRowShown: true }), ROW_DELAY);
}

/** Says that the note's own bubble can be seen. Returns the function that says it no longer can. */
export function holdRowBack() {
  clearTimeout(rowTimer);
  return showRowSoon;
}

function save() {
  const { positions, speed } = getState();
  accountStorage.set(STORAGE, { positions, speed }).catch(() => {});
}

function remember(key, ms) {
  const { [key]: old, ...others } = getState().positions;
  const latest = [...Object.entries(others), [key, Math.round(ms)]];
  setState({ positions: Object.fromEntries(latest.slice(-REMEMBERED_NOTES)) });
  save();
}

/** A note that should be playing and does not move is waiting for the network. */
function watchForStall() {
  clearTimeout(stallTimer);
  setState({ isStalled: false });
  if (getState().isPlaying)
    stallTimer = setTimeout(() => setState({ isStalled: true }), STALL_DELAY);
}

function showPlaying(isPlaying) {
  if (isPlaying === getState().isPlaying) return;
  setState({ isPlaying });
  letSleep?.();
  letSleep = isPlaying ? stayAwake("playback") : null;
  watchForStall();
  if (isPlaying) return;
  rememberPosition();
  // By then the next note has begun, if there is one.
  queueMicrotask(yieldToOtherApps);
}

export function rememberPosition() {
  const { note, positionMs, positions } = getState();
  if (note && note.key in positions) remember(note.key, positionMs);
}

/** Empties the player, or given a key, only if that note is in it. */
export function closeNote(key = getState().note?.key) {
  if (!player || key !== getState().note.key) return;
  player.close();
  player = null;
  showPlaying(false);
  clearTimeout(rowTimer);
  setState({ note: null, positionMs: 0, isRowShown: false });
}

function load(note) {
  closeNote();
  const startMs = getState().positions[note.key] ?? 0;
  setState({ note, positionMs: startMs });
  player = openPlayer(note.url, {
    startMs,
    onPlayingChange: showPlaying,
    onSuspend: () => closeNote(),

    onProgress(positionMs) {
      if (positionMs === getState().positionMs) return;
      setState({ positionMs });
      watchForStall();
      if (positionMs > 0 && !(note.key in getState().positions))
        remember(note.key, 0);
    },

    onEnd() {
      const { isRowShown } = getState();
      closeNote();
      remember(note.key, 0);
      const next = noteAfter(note);
      if (!next) return;
      playNote(next);
      setState({ isRowShown });
    },

    onError() {
      closeNote();
      showToast(strings.voiceNotes.cannotPlay);
    },
  });
  showRowSoon();
}

export async function playNote(note) {
  // It would be recorded too.
  if (["starting", "recording"].includes(recordingStore.getState().phase))
    return showToast(strings.voiceNotes.busyRecording);
  if (getState().note?.url !== note.url) load(note);
  const starting = player;
  showPlaying(true);
  await prepareToPlay();
  if (player !== starting || !getState().isPlaying) return;
  player.setSpeed(getState().speed);
  player.play();
}

export function pauseNote() {
  player?.pause();
  showPlaying(false);
}

/** Moves a note, whether or not it is in the player. At its very end it would have nothing left to play. */
export function seekNote({ key, durationMs }, ms) {
  const positionMs = Math.max(0, Math.min(ms, durationMs - 100));
  if (key === getState().note?.key) {
    setState({ positionMs });
    player.seek(positionMs);
  }
  remember(key, positionMs);
}

export function changeSpeed() {
  const speed = SPEEDS[(SPEEDS.indexOf(getState().speed) + 1) % SPEEDS.length];
  setState({ speed });
  player?.setSpeed(speed);
  save();
}

export async function loadPlayback() {
  setState((await accountStorage.get(STORAGE)) ?? {});
}

export function unloadPlayback() {
  closeNote();
  setState(playbackStore.getInitialState());
}
