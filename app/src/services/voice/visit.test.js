import * as ExpoAudio from "expo-audio";
import { phone } from "react-native-audio-api";
import { StandInSocket } from "#app-testing/StandInSocket";
import { enterRoom, lastSent, run, settle } from "#app-testing/voiceRoom";
import { roomsStore, voiceChoicesStore, voiceStore } from "@/store/voice";
import { blocksQuery } from "../accounts/blocks";
import { queryClient } from "../queryClient";
import { showToast } from "../toast";
import { holdMicrophone, prepareToPlay } from "./microphoneHold";
import { joinRoom, leaveRoom, setMuted } from "./visit";

jest.mock("../toast");

const sentCount = async () => (await run(10)).sent.length;

test("joining carries sound both ways at 16 kHz, and leaving releases everything", async () => {
  const { friend } = await enterRoom();
  expect([phone.context.sampleRate, phone.recorder.options.sampleRate]).toEqual(
    [16_000, 16_000],
  );
  expect(await sentCount()).toBe(11);
  expect((await run(20, { friend })).peak).toBeGreaterThan(0.25);

  leaveRoom();
  await settle();
  expect(lastSent("voice.leave")).toBeDefined();
  expect(phone.recorder.state).toBe("idle");
  await settle(1000);
  expect(phone.context.state).toBe("closed");
  expect(phone.system.eventNames()).toEqual([]);
  expect(ExpoAudio.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test("the first join is muted and asks for no permission, and the next remembers unmuting", async () => {
  ExpoAudio.getRecordingPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  const { world, friend } = await enterRoom({});
  expect(lastSent("voice.join").muted).toBe(true);
  expect(ExpoAudio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  expect((await run(20, { friend })).peak).toBeGreaterThan(0.25);

  setMuted(false);
  leaveRoom();
  joinRoom(world.card.id);
  await settle();
  expect(lastSent("voice.join").muted).toBe(false);
  expect(await sentCount()).toBeGreaterThan(0);
});

test("a denied microphone mutes, says so, and leaves the room audible", async () => {
  const denied = { granted: false };
  ExpoAudio.getRecordingPermissionsAsync
    .mockResolvedValueOnce(denied)
    .mockResolvedValueOnce(denied);
  ExpoAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce(denied);
  const { friend } = await enterRoom();
  expect(voiceStore.getState().microphoneProblem).toBe("denied");
  expect(lastSent("voice.mute").muted).toBe(true);
  expect((await run(20, { friend })).peak).toBeGreaterThan(0.25);
});

test("talking while muted brings a hint, except with push to talk", async () => {
  await enterRoom({ isPushToTalk: true });
  await run(30);
  expect(voiceStore.getState().isTalkingUnheard).toBe(false);
  voiceChoicesStore.setState({ isPushToTalk: false });
  await run(30);
  expect(voiceStore.getState().isTalkingUnheard).toBe(true);
});

test("a microphone that goes dead is rebuilt, and given up on aloud if that fails", async () => {
  await enterRoom();
  await run(65, { microphone: null });
  expect(phone.recorder.start).toHaveBeenCalledTimes(2);
  expect(await sentCount()).toBeGreaterThan(0);

  await run(250, { microphone: null });
  expect(voiceStore.getState()).toMatchObject({
    muted: true,
    microphoneProblem: "failed",
  });
  expect(phone.recorder.state).toBe("idle");
});

test("recording a note mutes the room and restores it, and neither it nor playing changes the audio mode", async () => {
  await enterRoom();
  ExpoAudio.setAudioModeAsync.mockClear();
  const release = await holdMicrophone();
  expect([lastSent("voice.mute").muted, phone.recorder.state]).toEqual([
    true,
    "idle",
  ]);

  await release();
  await prepareToPlay();
  await settle();
  expect(lastSent("voice.mute").muted).toBe(false);
  expect(await sentCount()).toBeGreaterThan(0);
  expect(ExpoAudio.setAudioModeAsync).not.toHaveBeenCalled();
});

test("a link that falls silent is replaced, and the seat is retaken with the same mute state", async () => {
  await enterRoom();
  setMuted(true);
  const first = { link: StandInSocket.current, ...lastSent("voice.join") };
  const statuses = new Set();
  const stopWatching = voiceStore.subscribe(({ status }) =>
    statuses.add(status),
  );
  first.link.deliver = () => {};
  await run(290);
  stopWatching();

  expect(StandInSocket.current).not.toBe(first.link);
  expect([...statuses]).toContain("reconnecting");
  expect(voiceStore.getState().status).toBe("joined");
  expect(lastSent("voice.join")).toMatchObject({
    visitId: first.visitId,
    isRejoin: true,
    muted: true,
  });
});

test("while the link is down my room keeps its faces, until I leave it", async () => {
  const { world } = await enterRoom();
  const room = () => roomsStore.getState()[world.card.id];
  world.isReachable = false;
  StandInSocket.current.drop();
  await settle();
  expect(room()).toMatchObject({
    people: [world.friend, world.me],
    participants: [{ reconnecting: true }, { reconnecting: true }],
  });

  leaveRoom();
  expect(room()).toBeUndefined();
});

test("a stalled uplink shows as a poor connection until it recovers", async () => {
  await enterRoom();
  const link = StandInSocket.current;
  link.deliver = () => {};
  const { sent } = await run(40);
  expect(voiceStore.getState().isLinkPoor).toBe(true);

  delete link.deliver;
  link.deliver({ type: "voice.ack", sequence: sent.at(-1).sequence });
  await run(170);
  expect(voiceStore.getState().isLinkPoor).toBe(false);
});

test("joining on another device releases this one's microphone, and says why", async () => {
  await enterRoom();
  const { visitId } = lastSent("voice.join");
  StandInSocket.current.deliver({
    type: "voice.left",
    visitId,
    reason: "replaced",
  });
  await settle();
  expect(phone.recorder.state).toBe("idle");
  expect(showToast).toHaveBeenCalledWith(
    expect.stringMatching(/another device/),
  );
});

test("a person is heard at their remembered volume, and not at all once blocked", async () => {
  const { world, friend } = await enterRoom();
  voiceChoicesStore.setState({ volumes: { [world.friend.id]: 0.5 } });
  await run(10, { friend });
  expect((await run(10, { friend })).peak).toBeCloseTo(0.15, 1);

  queryClient.setQueryData(blocksQuery.queryKey, [world.friend]);
  await run(10, { friend });
  expect((await run(10, { friend })).peak).toBe(0);
  queryClient.clear();
});
