import { AudioManager, phone } from "react-native-audio-api";
import { tone } from "#app-testing/sound";
import { enterRoom, lastSent, run, settle } from "#app-testing/voiceRoom";
import { voiceStore } from "@/store/voice";
import { chooseOutput, leaveRoom } from "../visit";

async function changeRoute(category, name = category) {
  phone.currentOutput = { id: category, name, category };
  phone.system.emit("routeChange", {});
  await settle();
}

beforeEach(() => changeRoute("Receiver"));

test("the room is a voice chat at the ear, whose session ends with it", async () => {
  await enterRoom();
  expect(AudioManager.setAudioSessionOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({
      iosCategory: "playAndRecord",
      iosMode: "voiceChat",
      iosOptions: ["allowBluetoothHFP"],
    }),
  );
  expect(phone.isSessionActive).toBe(true);
  leaveRoom();
  await settle(1000);
  expect(phone.isSessionActive).toBe(false);
});

test("a phone call pauses the room, and its end resumes both ways", async () => {
  const { friend } = await enterRoom();
  phone.isSessionActive = false;
  phone.context.state = "suspended";
  phone.system.emit("interruption", { type: "began" });
  await run(20, { friend });
  expect([lastSent("voice.mute").muted, phone.recorder.state]).toEqual([
    true,
    "idle",
  ]);

  phone.system.emit("interruption", { type: "ended", shouldResume: true });
  await settle();
  const { peak, sent } = await run(20, { friend });
  expect(phone.isSessionActive).toBe(true);
  expect(peak).toBeGreaterThan(0.25);
  expect(sent).toHaveLength(20);
});

test("a video that takes the session for playback does not end the microphone", async () => {
  const { friend } = await enterRoom();
  phone.category = "playback";
  phone.system.emit("routeChange", { reason: "CategoryChange" });
  await settle();
  const { peak, sent } = await run(20, { friend });
  expect(peak).toBeGreaterThan(0.25);
  expect(sent).toHaveLength(21);
});

test("on the loudspeaker the microphone is lowered while others speak, but not in their pauses or on a headset", async () => {
  const { friend } = await enterRoom();
  const levelWhile = async (options) =>
    (await run(20, options)).sent.at(-1).level;
  await chooseOutput("speaker");
  expect(
    AudioManager.setAudioSessionOptions.mock.lastCall[0].iosOptions,
  ).toEqual(["defaultToSpeaker"]);
  await changeRoute("Speaker");

  const alone = await levelWhile({});
  expect(await levelWhile({ friend })).toBeLessThan(alone - 25);
  expect(await levelWhile({ friend, friendSays: tone(0) })).toBe(alone);

  await changeRoute("Headphones", "Ana's headphones");
  expect(voiceStore.getState().routes.outputs[0].name).toBe("Ana's headphones");
  expect(await levelWhile({ friend })).toBe(alone);
});
