/**
 * A phone's microphone and speaker. A device only moves samples and reports what happens to it.
 *
 * It plays `mix`: `position()` is the first sample that can still be changed, or null while nothing
 * plays, and `onMixed` tells it of a change. It calls these `events`: `onSamples(floats)`, `onTick()`,
 * `onRoutes(routes)`, `onInterruption(isInterrupted)` and `onCommand("mute" | "unmute" | "leave")`.
 *
 * A phone ignores the `outputId` chosen last time: the loudspeaker must not win over today's headset.
 */
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { AudioContext, AudioRecorder } from "react-native-audio-api";
import { FRAME_MS, FRAME_SAMPLES, SAMPLE_RATE } from "#protocol/voice/frame";
import { setAudioMode } from "./audioMode";
import { createCallSession } from "./callSession";
import { TICK_MS } from "./tick";

/** Frames queued ahead of the speaker, to ride out a busy JavaScript thread. */
const QUEUED_FRAMES = 3;
const CAPTURE = {
  sampleRate: SAMPLE_RATE,
  bufferLength: FRAME_SAMPLES,
  channelCount: 1,
};

/** The phone has one audio session, so a room waits until the one before has given it back. */
let lastClosed = Promise.resolve();

const isMicrophoneAllowed = async () =>
  (await getRecordingPermissionsAsync()).granted;

/** Android answers a request only once the app is on screen, so it must not be made without need. */
async function demandMicrophone() {
  if (await isMicrophoneAllowed()) return;
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw Object.assign(new Error("denied"), { isDenied: true });
}

export function openDevice({ mix, events }) {
  const recorder = new AudioRecorder();
  const session = createCallSession({
    ...events,
    recorder,
    onInterruption,
    onDisplaced,
  });
  let context, queue;
  let position = 0;
  let isInterrupted = false;
  let isClosed = false;

  function feed() {
    const buffer = context.createBuffer(1, FRAME_SAMPLES, SAMPLE_RATE);
    buffer.copyToChannel(mix.read(position, FRAME_SAMPLES), 0);
    queue.enqueueBuffer(buffer);
    position += FRAME_SAMPLES;
    if ((position / FRAME_SAMPLES) % (TICK_MS / FRAME_MS) === 0)
      events.onTick();
  }

  async function start() {
    await lastClosed;
    await setAudioMode("room");
    await session.open();
    // The queue does not resample, so the context runs at the engine's rate.
    context = new AudioContext({ sampleRate: SAMPLE_RATE });
    queue = context.createBufferQueueSource();
    queue.connect(context.destination);
    queue.onBufferEnded = feed;
    for (let count = 0; count < QUEUED_FRAMES; count++) feed();
    queue.start(0, 0);
  }

  function onInterruption(hasBegun) {
    if (hasBegun) events.onInterruption((isInterrupted = true));
    // If the session cannot be had yet, the room stays paused and offers to resume.
    else if (isInterrupted) resume().catch(() => {});
  }

  /** The library applies the room's session options again only when its engine restarts. */
  function onDisplaced() {
    if (!context || isInterrupted || isClosed) return;
    context
      .suspend()
      .then(resume)
      .catch(() => isClosed || onInterruption(true));
  }

  async function resume() {
    if (isClosed) return;
    await session.claim();
    await context.resume();
    events.onInterruption((isInterrupted = false));
  }

  async function stopMicrophone() {
    recorder.clearOnAudioReady();
    await recorder.stop();
  }

  async function shutDown() {
    isClosed = true;
    if (queue) queue.onBufferEnded = null;
    await Promise.allSettled([stopMicrophone(), context?.close()]);
    await session.release();
    await setAudioMode("playback", { endsRoom: true });
  }

  const ready = start();
  return {
    ready,
    resume,
    isMicrophoneAllowed,
    stopMicrophone,
    chooseOutput: session.chooseOutput,
    showStatus: session.showStatus,
    position: () => (queue && !isInterrupted ? position : null),

    /** The queue reads the mix as it goes. */
    onMixed() {},

    /** Whether the microphone hears the speaker, with nothing to cancel it. */
    get echoes() {
      return session.echoes;
    },

    async startMicrophone(inputId) {
      await demandMicrophone();
      // The permission's dialog can outlast the room.
      if (isClosed) return;
      await session.chooseInput(inputId);
      recorder.onAudioReady(CAPTURE, ({ buffer, numFrames }) =>
        events.onSamples(buffer.getChannelData(0).subarray(0, numFrames)),
      );
      const { status, message } = await recorder.start();
      if (status === "error") throw new Error(message);
    },

    close: () => (lastClosed = ready.then(shutDown, shutDown).catch(() => {})),
  };
}
