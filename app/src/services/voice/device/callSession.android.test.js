import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import {
  phone,
  PlaybackNotificationManager,
  RecordingNotificationManager,
} from "react-native-audio-api";
import InCallManager from "react-native-incall-manager";
import { enterRoom, lastSent, run, settle } from "#app-testing/voiceRoom";
import { voiceStore } from "@/store/voice";
import { chooseOutput, setMuted } from "../visit";

jest.mock("../../toast");
jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
jest.spyOn(PermissionsAndroid, "request");

async function changeFocus(eventText) {
  DeviceEventEmitter.emit("onAudioFocusChange", { eventText });
  await settle();
}

async function pressInNotification(name) {
  phone.system.emit(`recordingNotification${name}`);
  await settle();
}

test("the room runs as a call behind a notification, whose buttons mute, unmute and leave", async () => {
  await enterRoom();
  expect(InCallManager.start).toHaveBeenCalled();
  expect(RecordingNotificationManager.shown.paused).toBe(false);

  phone.recorder.state = "paused";
  await pressInNotification("Pause");
  expect(lastSent("voice.mute").muted).toBe(true);
  expect((await run(10)).sent).toEqual([]);
  await pressInNotification("Resume");
  expect((await run(10)).sent).toHaveLength(10);

  await pressInNotification("Stop");
  await settle(1000);
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(RecordingNotificationManager.shown).toBe(null);
});

test("a listener without the permission gets a playback service, and a microphone service on unmuting", async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await enterRoom({});
  const shown = () =>
    [PlaybackNotificationManager, RecordingNotificationManager].map(
      (one) => one.shown !== null,
    );
  expect(shown()).toEqual([true, false]);
  setMuted(false);
  await settle();
  expect(shown()).toEqual([false, true]);
  expect(phone.serviceNotification).toBe("recording");
});

test("a listener can leave from the notification", async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await enterRoom({});
  expect(PlaybackNotificationManager.enableControl).toHaveBeenCalledWith(
    "stop",
    true,
  );
  phone.system.emit("playbackNotificationStop");
  expect(voiceStore.getState().groupId).toBe(null);
});

test("joining during a phone call is refused, and leaves that call's route alone", async () => {
  InCallManager.requestAudioFocus.mockResolvedValueOnce(
    "AUDIOFOCUS_REQUEST_FAILED",
  );
  await enterRoom();
  expect(voiceStore.getState().groupId).toBe(null);
  expect(InCallManager.start).not.toHaveBeenCalled();
});

test("a phone call pauses the room and frees the microphone, and its end resumes both ways with no question that a locked phone could not answer", async () => {
  const { friend } = await enterRoom();
  await changeFocus("AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK");
  expect(phone.recorder.state).toBe("recording");

  await changeFocus("AUDIOFOCUS_LOSS_TRANSIENT");
  expect([lastSent("voice.mute").muted, phone.recorder.state]).toEqual([
    true,
    "idle",
  ]);
  expect((await run(20, { friend })).peak).toBe(0);

  await changeFocus("AUDIOFOCUS_GAIN");
  const { peak, sent } = await run(20, { friend });
  expect(peak).toBeGreaterThan(0.25);
  expect(sent).toHaveLength(20);
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(1);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test("routes follow the system and not the last room's choice, and the screen may sleep", async () => {
  await enterRoom({ outputId: "SPEAKER_PHONE" });
  DeviceEventEmitter.emit("onAudioDeviceChanged", {
    availableAudioDeviceList: '["BLUETOOTH","SPEAKER_PHONE","EARPIECE"]',
    selectedAudioDevice: "BLUETOOTH",
  });
  const { outputs, outputId } = voiceStore.getState().routes;
  expect(outputs.map(({ name }) => name)).toEqual([
    "Earpiece",
    "Speaker",
    "Bluetooth",
  ]);
  expect(outputId).toBe("BLUETOOTH");
  expect(InCallManager.chooseAudioRoute).not.toHaveBeenCalled();
  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(false);

  await chooseOutput("EARPIECE");
  expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith("EARPIECE");
});
