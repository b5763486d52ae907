import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import {
  devices,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";
import { disk } from "expo-file-system";
import { AppState, Platform } from "react-native";
import { v7 as newId } from "uuid";
import { MINUTE } from "#protocol/limits";
import { loadDrafts, unloadDrafts } from "@/services/voiceNotes/drafts";
import { voiceStore } from "@/store/voice";
import { press, renderChat } from "../../../../testing/renderApp";
import {
  createWorld,
  SERVER_URL,
  SESSION_TOKEN,
} from "../../../../testing/world";

const START = { pageX: 350, pageY: 800 };

// Before jest clears the record of what the app's modules subscribed to as they loaded.
const appStateListeners = AppState.addEventListener.mock.calls.map(
  ([, listener]) => listener,
);

function addRecord(world, fields) {
  const id = newId();
  const note = {
    type: "audio",
    state: "ready",
    durationMs: 60_000,
    waveform: [0, 100],
  };
  return (world.media[id] = {
    id,
    url: `/media/${id}/file`,
    ...note,
    ...fields,
  });
}

/** A chat whose `uploads` are the contents of the files that reach the server. */
async function openChat() {
  const world = createWorld();
  const uploads = [];
  world.routes["POST /media"] = ({ data }) => {
    const [{ uri, type }] = data.getAll("file");
    uploads.push(`${type}: ${disk.get(uri)}`);
    return addRecord(world);
  };
  await renderChat(world);
  return { world, uploads };
}

/** Moves the disc's responder, as the touch system does. */
function touch(name, { dx = 0, dy = 0 } = {}) {
  const nativeEvent = { pageX: START.pageX + dx, pageY: START.pageY + dy };
  screen
    .getByTestId("record-disc")
    .props[`onResponder${name}`]({ nativeEvent });
}

async function speakFor(durationMillis, shown) {
  await screen.findByLabelText("Recording");
  const recorder = Object.assign(devices.recorders.at(-1), { durationMillis });
  if (shown) await screen.findByText(shown);
  return recorder;
}

/** What lets other apps' music come back. Android would refuse to play after it. */
const SESSION_ENDED = { android: undefined, ios: [false] }[Platform.OS];

const seeComposer = () => screen.findByLabelText("Message #general");

describe("voice notes on a phone", () => {
  it("records while held, and sends, cancels or locks by how the finger leaves", async () => {
    const { world, uploads } = await openChat();
    touch("Grant");
    const cancelled = await speakFor(1000, "0:01");
    expect(cancelled.options).toMatchObject({
      extension: ".m4a",
      numberOfChannels: 1,
      outputFormat: { android: "mpeg4", ios: "aac " }[Platform.OS],
    });
    expect(voiceStore.getState().holdCount).toBe(1);
    touch("Move", { dx: -150 });
    touch("Release", { dx: -150 });
    await seeComposer();

    touch("Grant");
    await speakFor(2000, "0:02");
    touch("Release");
    await waitFor(() => expect(world.messages).toHaveLength(1));

    touch("Grant");
    const locked = await speakFor(3000, "0:03");
    touch("Move", { dy: -100 });
    touch("Release", { dy: -100 });
    await press("Pause recording");
    expect(locked.state).toBe("paused");
    // As iOS does when Siri has finished.
    locked.record();
    await waitFor(() => expect(locked.state).toBe("paused"));
    await press("Resume recording");
    await speakFor(4000, "0:04");
    await press("Send voice note");

    await waitFor(() => expect(world.messages).toHaveLength(2));
    expect(uploads).toEqual([
      "audio/mp4: 2000 ms of speech",
      "audio/mp4: 4000 ms of speech",
    ]);
    await waitFor(() => expect([...disk.keys()]).toEqual([]));
    expect(devices.recorders.every(({ isReleased }) => isReleased)).toBe(true);
    expect(voiceStore.getState().holdCount).toBe(0);
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false }),
    );
    expect(setIsAudioActiveAsync.mock.lastCall).toEqual(SESSION_ENDED);
  });

  it("keeps a draft after the background, a call or five minutes, also across a restart", async () => {
    const { uploads } = await openChat();
    const interruptions = [
      () => appStateListeners.forEach((listener) => listener("background")),
      (recorder) => recorder.pause(),
      (recorder) => (recorder.durationMillis = 5 * MINUTE),
    ];
    for (const interrupt of interruptions) {
      await press("Record a voice note");
      const recorder = await speakFor(7000, "0:07");
      interrupt(recorder);
      await screen.findByRole("button", { name: "Play voice note" });
      expect(recorder.state).toBe("stopped");
      appStateListeners.forEach((listener) => listener("active"));
      if (interrupt !== interruptions.at(-1)) await press("Delete recording");
    }
    expect(await screen.findByText(/can last 5 minutes/)).toBeTruthy();

    await unloadDrafts({ isLeaving: false });
    await seeComposer();
    const [kept] = disk.keys();
    disk.set(kept.replace(".m4a", "-stray.m4a"), Buffer.from("someone else's"));
    await loadDrafts();
    expect([...disk.keys()]).toEqual([kept]);
    await press("Play voice note");
    expect(devices.players.at(-1).source.uri).toMatch(
      /^file:\/\/\/documents\/.*\.m4a$/,
    );
    await press("Send voice note");
    await waitFor(() =>
      expect(uploads).toEqual(["audio/mp4: 300000 ms of speech"]),
    );
  });

  it("explains a denied microphone, and goes hands-free when a prompt takes the touch", async () => {
    await openChat();
    for (const ask of [
      getRecordingPermissionsAsync,
      requestRecordingPermissionsAsync,
    ])
      ask.mockResolvedValueOnce({ granted: false });
    await press("Record a voice note");
    await screen.findByRole("button", { name: /settings/i });
    await press("Not now");

    touch("Grant");
    touch("Terminate");
    await speakFor(1000, "0:01");
    expect(
      screen.getByRole("button", { name: "Send voice note" }),
    ).toBeTruthy();
  });

  it("plays with the session's token from where it was left, then the next note", async () => {
    const world = createWorld();
    const records = [addRecord(world), addRecord(world)];
    for (const { id } of records)
      world.store(world.friend, { attachments: [id] });
    await renderChat(world);

    const [slider] = await screen.findAllByLabelText(
      "Position in the voice note",
    );
    fireEvent(slider, "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    fireEvent.press(
      screen.getAllByRole("button", { name: /^Playback speed/ })[0],
    );
    fireEvent.press(
      screen.getAllByRole("button", { name: "Play voice note" })[0],
    );
    const first = devices.players.at(-1);
    await waitFor(() => expect(first.playing).toBe(true));
    first.report();
    expect(first.source).toEqual({
      uri: SERVER_URL + records[0].url,
      headers: expect.objectContaining({
        Authorization: `Bearer ${SESSION_TOKEN}`,
      }),
    });
    expect(first.seekTo).toHaveBeenCalledWith(5, 0, 0);
    expect(first.setPlaybackRate).toHaveBeenCalledWith(1.5, "high");

    first.report({ didJustFinish: true });
    const second = devices.players.at(-1);
    expect(first.remove).toHaveBeenCalled();
    expect(second.source.uri).toBe(SERVER_URL + records[1].url);

    second.report({ error: "Source error" });
    expect(await screen.findByText(/could not be played/)).toBeTruthy();
    expect(screen.getAllByLabelText("Not played yet")).toHaveLength(1);
  });

  it("shows that a note waits for the network, and lets go of it in the background", async () => {
    const world = createWorld();
    world.store(world.friend, { attachments: [addRecord(world).id] });
    await renderChat(world);
    const note = within(await screen.findByLabelText("Voice note"));

    AppState.addEventListener.mockClear();
    fireEvent.press(note.getByLabelText("Play voice note"));
    const [[, onAppState]] = AppState.addEventListener.mock.calls;
    const player = devices.players.at(-1);
    await note.findByLabelText("Loading");
    player.report();
    act(() => player.report({ currentTime: 9 }));
    expect(note.queryByLabelText("Loading")).toBeNull();

    setIsAudioActiveAsync.mockClear();
    onAppState("background");
    await note.findByLabelText("Play voice note");
    expect(player.remove).toHaveBeenCalled();
    expect(note.getByText("0:09")).toBeTruthy();
    expect(setIsAudioActiveAsync.mock.lastCall).toEqual(SESSION_ENDED);
  });
});
