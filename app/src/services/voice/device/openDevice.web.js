/** The browser's microphone and speakers. `openDevice.js` describes what a device offers. */
import { FRAME_SAMPLES, SAMPLE_RATE } from "#protocol/voice/frame";
import { feedMicrophone } from "./feedMicrophone.web";
import { TICK_MS } from "./tick";

const WORKLET_URL = "/voice-worklet.js";
const processorOptions = {
  engineRate: SAMPLE_RATE,
  frameSamples: FRAME_SAMPLES,
};
const CLEAN_SPEECH = {
  channelCount: 1,
  echoCancellation: true,
  noiseSuppression: true,
  autoGainControl: true,
};

export function openDevice({ mix, events, outputId }) {
  // Made within the Join tap, which is what lets it play.
  const context = new AudioContext({ latencyHint: "interactive" });
  // Missing on a page without HTTPS, where `ready` fails.
  const { mediaDevices } = navigator;
  const ticker = setInterval(events.onTick, TICK_MS);
  let playback, capture, microphone;

  async function start() {
    context.resume();
    await context.audioWorklet.addModule(WORKLET_URL);
    playback = new AudioWorkletNode(context, "playback", {
      numberOfInputs: 0,
      outputChannelCount: [1],
      processorOptions,
    });
    playback.connect(context.destination);
    capture = new AudioWorkletNode(context, "capture", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
      processorOptions,
    });
    capture.port.onmessage = ({ data }) => microphone && events.onSamples(data);
    context.onstatechange = () =>
      events.onInterruption(context.state !== "running");
    mediaDevices.addEventListener("devicechange", listRoutes);
    // It may have been unplugged since, and then the default will do.
    if (outputId) chooseOutput(outputId).catch(() => {});
  }

  async function chooseOutput(id) {
    await context.setSinkId(id === "default" ? "" : id);
    await listRoutes();
  }

  /** Browsers name their devices only once the microphone is allowed. */
  async function listRoutes() {
    const devices = await mediaDevices.enumerateDevices();
    const named = (wanted) =>
      devices
        .filter(({ kind, label }) => kind === wanted && label)
        .map(({ deviceId, label }) => ({ id: deviceId, name: label }));
    events.onRoutes({
      inputs: named("audioinput"),
      outputs: context.setSinkId ? named("audiooutput") : [],
      inputId: microphone?.track.getSettings().deviceId,
      outputId: context.sinkId || "default",
    });
  }

  function stopMicrophone() {
    microphone?.track.stop();
    microphone?.stopFeeding();
    microphone = null;
  }

  return {
    ready: start(),
    echoes: false,
    chooseOutput,
    stopMicrophone,
    resume: () => context.resume(),

    position: () =>
      playback && context.state === "running"
        ? Math.round(context.currentTime * SAMPLE_RATE)
        : null,

    onMixed(position, length) {
      const samples = mix.read(position, length);
      playback.port.postMessage({ position, samples }, [samples.buffer]);
    },

    isMicrophoneAllowed: async () =>
      (await navigator.permissions.query({ name: "microphone" })).state ===
      "granted",

    async startMicrophone(deviceId) {
      try {
        const audio = { ...CLEAN_SPEECH, deviceId: { ideal: deviceId } };
        const stream = await mediaDevices.getUserMedia({ audio });
        const [track] = stream.getTracks();
        if (context.state === "closed") return track.stop();
        track.onended = stopMicrophone;
        microphone = { track, stopFeeding: feedMicrophone(track, capture) };
        listRoutes();
      } catch (error) {
        throw Object.assign(error, {
          isDenied: error.name === "NotAllowedError",
        });
      }
    },

    /** A tab shows nothing of the room outside the page. */
    showStatus() {},

    async close() {
      clearInterval(ticker);
      stopMicrophone();
      mediaDevices?.removeEventListener("devicechange", listRoutes);
      context.onstatechange = null;
      await context.close();
    },
  };
}
