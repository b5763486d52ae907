/** A room as an iOS voice chat: play-and-record, which the background audio mode keeps running. */
import { AudioManager } from "react-native-audio-api";
import { strings } from "@/locales";

const NAMES = strings.voice.outputs;
const BUILT_IN = ["Receiver", "Speaker"];

export function createCallSession({ onRoutes, onInterruption, onDisplaced }) {
  let wantsSpeaker = false;
  let isOnSpeaker = false;

  /** iOS offers one switch: the loudspeaker, or whatever is at the ear. */
  async function listRoutes() {
    const { availableInputs, currentInputs, currentOutputs } =
      await AudioManager.getDevicesInfo();
    const [output] = currentOutputs;
    const isHeadset = output && !BUILT_IN.includes(output.category);
    isOnSpeaker = output?.category === "Speaker";
    onRoutes({
      inputs: availableInputs.map(({ id, name }) => ({ id, name })),
      outputs: [
        { id: "near", name: isHeadset ? output.name : NAMES.earpiece },
        { id: "speaker", name: NAMES.speaker },
      ],
      inputId: currentInputs[0]?.id,
      outputId: isOnSpeaker ? "speaker" : "near",
    });
  }

  async function claim() {
    AudioManager.setAudioSessionOptions({
      iosCategory: "playAndRecord",
      iosMode: "voiceChat",
      iosOptions: [wantsSpeaker ? "defaultToSpeaker" : "allowBluetoothHFP"],
      iosAllowHaptics: true,
    });
    await AudioManager.setAudioSessionActivity(true);
    AudioManager.observeAudioInterruptions(true);
    await listRoutes();
  }

  /** expo-video makes the session playback-only whenever a video starts, stops or is closed. */
  async function followRoute({ reason }) {
    const { currentInputs } = await AudioManager.getDevicesInfo();
    if (reason === "CategoryChange" && currentInputs.length === 0)
      onDisplaced();
    else await listRoutes();
  }

  const subscriptions = [
    AudioManager.addSystemEventListener("routeChange", followRoute),
    AudioManager.addSystemEventListener("interruption", ({ type }) =>
      onInterruption(type === "began"),
    ),
  ];

  return {
    claim,
    open: claim,

    /** Voice-chat mode alone cancels no echo. */
    get echoes() {
      return isOnSpeaker;
    },

    async chooseInput(id) {
      const { availableInputs } = await AudioManager.getDevicesInfo();
      if (availableInputs.some((input) => input.id === id))
        await AudioManager.setInputDevice(id);
    },

    chooseOutput(id) {
      wantsSpeaker = id === "speaker";
      return claim();
    },

    /** iOS shows its own sign of a live microphone. */
    showStatus() {},

    async release() {
      for (const subscription of subscriptions) subscription.remove();
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
