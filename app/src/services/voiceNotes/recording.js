/** Recording a voice note, from the first touch to the outbox or a draft. */
import { AppState } from "react-native";
import { SECOND } from "#protocol/limits";
import { MAX_VOICE_NOTE, toWaveform } from "#protocol/media";
import { strings } from "@/locales";
import { recordingStore } from "@/store/voiceNotes";
import { haptics } from "../device/haptics";
import { discardFile } from "../media/deviceFiles";
import { showToast } from "../toast";
import { keepDraft, queueNote } from "./drafts";
import { mayRecord, startTake } from "./microphone";
import { pauseNote } from "./playback";

const TICK = 80;
export const SHORTEST_NOTE = 0.6 * SECOND;
export const WARNING_FROM = MAX_VOICE_NOTE - 15 * SECOND;

const { getState, setState } = recordingStore;
const words = strings.voiceNotes;

/** The take that is under way or being started. It is null once something has asked for its end. */
let current = null;

/** The microphone opens and closes slowly, and each step must wait for the one before it. */
let lastStep = Promise.resolve();
function inTurn(step) {
  const done = lastStep.then(step);
  lastStep = done.catch(() => {});
  return done;
}

function measure(take) {
  const { isRecording, elapsedMs, level } = take.read();
  // A recorder that the system has stopped reports 0.
  setState((state) => ({
    elapsedMs: Math.max(state.elapsedMs, elapsedMs),
    levels: [...state.levels, level],
  }));
  return isRecording;
}

function tick() {
  const { phase, elapsedMs: before } = getState();
  // After Siri or an alarm, iOS starts even a recorder that the person had paused.
  if (phase === "paused" && current.take.read().isRecording)
    current.take.pause();
  if (phase !== "recording") return;
  const isRecording = measure(current.take);
  const { elapsedMs } = getState();
  if (before < WARNING_FROM && elapsedMs >= WARNING_FROM) haptics.warning();
  if (elapsedMs >= MAX_VOICE_NOTE) keepRecording(words.reachedLimit);
  else if (!isRecording) keepRecording(words.kept);
}

/** Resolves to false when the microphone is denied. */
export function startRecording(channelId, { isLocked = false } = {}) {
  if (current) return Promise.resolve(true);
  const attempt = (current = {});
  const isWanted = () => current === attempt;
  setState({
    ...recordingStore.getInitialState(),
    channelId,
    isLocked,
    phase: "starting",
  });
  pauseNote();

  return inTurn(async () => {
    try {
      if (!(await mayRecord())) return false;
      if (isWanted()) attempt.take = await startTake();
      if (!isWanted()) return true;
      attempt.ticker = setInterval(tick, TICK);
      setState({ phase: "recording" });
      haptics.lift();
    } catch {
      showToast(words.cannotRecord);
    } finally {
      if (isWanted() && !attempt.take) cancelRecording();
    }
    return true;
  });
}

/** Ends the take, and hands `{ uri, durationMs, waveform }` to `consume` unless it is next to nothing. */
function finish(consume, { staysShown = false } = {}) {
  const ending = current;
  if (!ending) return lastStep;
  if (getState().phase === "recording") measure(ending.take);
  const { channelId, elapsedMs, levels } = getState();
  const clear = () => current || setState(recordingStore.getInitialState());
  current = null;
  clearInterval(ending.ticker);
  if (!staysShown) clear();

  const isWorthKeeping = consume && elapsedMs >= SHORTEST_NOTE;
  return inTurn(async () => {
    try {
      const uri = await ending.take?.stop();
      if (!isWorthKeeping) return uri && discardFile(uri);
      const durationMs = Math.min(elapsedMs, MAX_VOICE_NOTE);
      await consume(channelId, {
        uri,
        durationMs,
        waveform: toWaveform(levels),
      });
    } catch {
      if (isWorthKeeping) showToast(words.lost);
    } finally {
      clear();
    }
  });
}

export const cancelRecording = () => finish(null);

/** Stops and leaves a draft to listen to. `reason` is told when the person did not ask for that. */
export const keepRecording = (reason) =>
  finish(
    async (channelId, recording) => {
      await keepDraft(channelId, recording);
      if (reason) showToast(reason);
    },
    { staysShown: true },
  );

/** `onQueued` is called unless the note was too short to send. */
export function sendRecording(fields, onQueued) {
  if (getState().elapsedMs < SHORTEST_NOTE) showToast(words.tooShort);
  return finish(async (channelId, recording) => {
    onQueued?.();
    await queueNote(channelId, fields, recording);
    discardFile(recording.uri);
  });
}

export const lockRecording = () => current && setState({ isLocked: true });

export function togglePause() {
  if (!current?.take) return;
  const isPaused = getState().phase === "paused";
  try {
    if (isPaused) {
      pauseNote();
      current.take.resume();
    } else {
      measure(current.take);
      current.take.pause();
    }
    setState({ phase: isPaused ? "recording" : "paused" });
  } catch {
    // Another app has taken the microphone meanwhile.
    keepRecording(words.kept);
  }
}

// Not while starting: Android's permission prompt also counts as the background.
AppState.addEventListener("change", (state) => {
  if (state === "background" && current?.take) keepRecording(words.kept);
});
