/** A room as an Android call: communication mode, audio focus, routes, and a service that outlives the screen. */
import { DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import {
  PlaybackNotificationManager,
  RecordingNotificationManager,
} from "react-native-audio-api";
import InCallManager from "react-native-incall-manager";
import { strings } from "@/locales";

const { outputs: OUTPUT_NAMES, notification: WORDS } = strings.voice;
const { BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
const NAMES = {
  EARPIECE: OUTPUT_NAMES.earpiece,
  SPEAKER_PHONE: OUTPUT_NAMES.speaker,
  WIRED_HEADSET: OUTPUT_NAMES.wired,
  BLUETOOTH: OUTPUT_NAMES.bluetooth,
};

/** A sound that only asks us to duck is in neither list. */
const FOCUS_LOST = ["AUDIOFOCUS_LOSS", "AUDIOFOCUS_LOSS_TRANSIENT"];
const FOCUS_GAINED = "AUDIOFOCUS_GAIN";
const FOCUS_GRANTED = "AUDIOFOCUS_REQUEST_GRANTED";

const ANDROID_12 = 31;

/** Bluetooth headsets are hidden without it. The room opens whatever the answer. */
async function askForHeadsets() {
  if (Platform.Version < ANDROID_12) return;
  if (!(await PermissionsAndroid.check(BLUETOOTH_CONNECT)))
    await PermissionsAndroid.request(BLUETOOTH_CONNECT);
}

/** Refused during a phone call. */
async function claim() {
  const answer = await InCallManager.requestAudioFocus();
  if (answer !== FOCUS_GRANTED) throw new Error(answer);
}

export function createCallSession({
  recorder,
  onRoutes,
  onInterruption,
  onCommand,
}) {
  let hasMicrophone = false;

  const subscriptions = [
    DeviceEventEmitter.addListener("onAudioDeviceChanged", (status) => {
      // Starting the call has asked by now for the screen to stay lit, which a room does not need.
      InCallManager.setKeepScreenOn(false);
      const available = JSON.parse(status.availableAudioDeviceList);
      onRoutes({
        inputs: [],
        outputs: Object.entries(NAMES)
          .filter(([id]) => available.includes(id))
          .map(([id, name]) => ({ id, name })),
        outputId: status.selectedAudioDevice,
      });
    }),
    DeviceEventEmitter.addListener("onAudioFocusChange", ({ eventText }) => {
      if (FOCUS_LOST.includes(eventText)) onInterruption(true);
      else if (eventText === FOCUS_GAINED) onInterruption(false);
    }),
    RecordingNotificationManager.addEventListener(
      "recordingNotificationPause",
      () => {
        // The button has paused capture natively, which the engine would take for a dead microphone.
        recorder.resume();
        onCommand("mute");
      },
    ),
    RecordingNotificationManager.addEventListener(
      "recordingNotificationResume",
      () => onCommand("unmute"),
    ),
    RecordingNotificationManager.addEventListener(
      "recordingNotificationStop",
      () => onCommand("leave"),
    ),
    PlaybackNotificationManager.addEventListener(
      "playbackNotificationStop",
      () => onCommand("leave"),
    ),
  ];

  return {
    /** The patched streams use the phone's own echo canceller. */
    echoes: false,

    claim,

    /** "video" starts on the loudspeaker, unless a headset is connected. */
    async open() {
      await askForHeadsets();
      await claim();
      InCallManager.start({ media: "video" });
    },

    /** Android pairs the microphone with the output, so there is only the permission to note. */
    async chooseInput() {
      hasMicrophone = true;
    },

    chooseOutput: (id) => InCallManager.chooseAudioRoute(id),

    /** The notification keeps the room running. A microphone service may only start with the permission. */
    showStatus({ title, muted }) {
      if (!hasMicrophone) {
        const status = { title, artist: WORDS.listening, state: "playing" };
        return Promise.all([
          PlaybackNotificationManager.show(status),
          PlaybackNotificationManager.enableControl("stop", true),
        ]);
      }
      // The service holds on to the listener's notification if it finds both, so that one goes first.
      return Promise.all([
        PlaybackNotificationManager.hide(),
        RecordingNotificationManager.show({
          title,
          contentText: muted ? WORDS.muted : WORDS.live,
          paused: muted,
          pauseActionTitle: strings.voice.mute,
          resumeActionTitle: strings.voice.unmute,
          stopActionTitle: strings.voice.leave,
          showStopAction: true,
        }),
      ]);
    },

    async release() {
      for (const subscription of subscriptions) subscription.remove();
      InCallManager.stop();
      await Promise.allSettled([
        InCallManager.abandonAudioFocus(),
        RecordingNotificationManager.hide(),
        PlaybackNotificationManager.hide(),
      ]);
    },
  };
}
