import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError, CanceledError } from "axios";
import { disk } from "expo-file-system";
import { v7 as newId } from "uuid";
import { newRecord, partOf, putFile } from "#app-testing/mediaFiles";
import { StandInSocket } from "#app-testing/StandInSocket";
import { createWorld, SERVER_URL } from "#app-testing/world";
import { outboxStore, uploadProgressStore } from "@/store/outbox";
import { sessionStore } from "@/store/session";
import { api } from "../api";
import { startServices, stopServices } from "../lifecycle";
import { inspectFile } from "../media/inspect";
import { socket } from "../socket/socket";
import {
  cancelFile,
  markFailed,
  queueMessage,
  retryMessage,
  sendWithoutSocket,
} from "./outbox";
import "./sync";

let world;
/** Every upload so far. Each waits until the test calls its `finish` or `fail`. */
let uploads;

const pass = (ms = 10) => jest.advanceTimersByTimeAsync(ms);
const queued = () => outboxStore.getState().entries;
const texts = () => world.messages.map(({ text }) => text);
const keptFiles = () => [...disk.keys()].filter((uri) => /documents/.test(uri));
const photo = (name, size) => inspectFile({ uri: putFile(name, "jpeg", size) });

async function queue(text, files) {
  await queueMessage(world.channel.id, { text }, files);
  await pass();
}

function holdUpload(request) {
  return new Promise((resolve, reject) => {
    const record = newRecord(world);
    request.signal.addEventListener("abort", () => reject(new CanceledError()));
    uploads.push({
      ...partOf(request),
      request,
      id: record.id,
      finish: () => pass(resolve(record)),
      fail: (response) =>
        pass(reject(new AxiosError("", "", request, null, response))),
    });
  });
}

async function start() {
  await startServices();
  socket.start();
  await pass();
}

async function stop(isLeaving = false) {
  socket.stop();
  await stopServices({ isLeaving });
}

beforeEach(async () => {
  jest.useFakeTimers();
  world = createWorld();
  uploads = [];
  world.routes["POST /media"] = holdUpload;
  StandInSocket.world = world;
  globalThis.WebSocket = StandInSocket;
  api.defaults.adapter = world.answer;
  sessionStore.setState({ serverUrl: SERVER_URL, profile: world.me });
  await start();
});

afterEach(async () => {
  await stop(true);
  await AsyncStorage.clear();
  jest.useRealTimers();
});

it("shrinks a large photo, streams it from disk, and leaves no copy behind", async () => {
  const file = await photo("tall.jpg", { width: 3000, height: 4000 });
  await queue("look", [file]);
  expect(uploads[0]).toMatchObject({
    fieldName: "file",
    type: "image/jpeg",
    content: '{"format":"jpeg","width":1536,"height":2048}',
  });

  await uploads[0].finish();
  expect(world.messages).toMatchObject([
    { text: "look", attachments: [{ id: uploads[0].id }] },
  ]);
  expect([queued(), [...disk.keys()]]).toEqual([[], [file.uri]]);
});

it("keeps a large PNG a PNG, and sends a large GIF untouched", async () => {
  const size = { width: 3000, height: 1000 };
  await queue("", [
    await inspectFile({ uri: putFile("logo", "png", size) }),
    await inspectFile({ uri: putFile("wave", "gif", size) }),
  ]);
  await uploads[0].finish();
  expect(uploads.map(({ content }) => content)).toEqual([
    '{"format":"png","width":2048,"height":683}',
    expect.stringMatching(/^GIF89awave/),
  ]);
});

it("keeps a text behind a quick upload, and lets it pass after three seconds of a slow one", async () => {
  await queue("quick", [await photo("a")]);
  await queue("after quick");
  await pass(2900);
  expect(texts()).toEqual([]);
  await uploads[0].finish();
  expect(texts()).toEqual(["quick", "after quick"]);

  await queue("slow", [await photo("b")]);
  await queue("after slow");
  await pass(3000);
  await uploads[1].finish();
  expect(texts().slice(2)).toEqual(["after slow", "slow"]);
});

it("sends no text before it and every earlier one are on the device", async () => {
  let finishWriting;
  AsyncStorage.setItem.mockImplementationOnce(
    () => new Promise((resolve) => (finishWriting = resolve)),
  );
  queueMessage(world.channel.id, { text: "one" });
  await queue("two");
  expect([queued().length, texts()]).toEqual([2, []]);
  await pass(finishWriting());
  expect(texts()).toEqual(["one", "two"]);
});

it("waits for an upload as long as it moves, and fails it after 15 seconds of standing still", async () => {
  await queue("", [await photo("a")]);
  for (let step = 1; step < 20; step++) {
    await pass(14_000);
    uploads[0].request.onUploadProgress({ progress: step / 20 });
    StandInSocket.current.deliver({ type: "ping" });
  }
  expect(Object.values(uploadProgressStore.getState())).toEqual([0.95]);
  expect(queued()[0].status).toBe("sending");

  await pass(15_000);
  expect(queued()[0]).toMatchObject({
    status: "failed",
    error: "The upload stopped moving. Check your connection.",
  });
});

it("shows why an upload was refused, blocks nothing with it, and retries only what is missing", async () => {
  await queue("album", [await photo("first"), await photo("second")]);
  await queue("later");
  await uploads[0].finish();
  const error = { code: "disk_full", message: "The server is full." };
  await uploads[1].fail({ status: 507, data: { error } });
  expect(queued()).toMatchObject([{ status: "failed", error: error.message }]);
  expect(texts()).toEqual(["later"]);

  await pass(retryMessage(queued()[0].clientId));
  await uploads[2].finish();
  expect(uploads.map(({ content }) => /[a-z]+/.exec(content)[0])).toEqual([
    "first",
    "second",
    "second",
  ]);
  expect(world.messages[1].attachments.map(({ id }) => id)).toEqual([
    uploads[0].id,
    uploads[2].id,
  ]);
});

it("uploads again what the server has since removed", async () => {
  await queue("", [await photo("a")]);
  socket.stop();
  await uploads[0].finish();
  const [{ clientId }] = queued();
  await markFailed(clientId, { code: "media_missing", message: "Gone." });
  retryMessage(clientId);
  await pass(socket.start());
  await uploads[1].finish();
  expect(world.messages[0].attachments).toMatchObject([{ id: uploads[1].id }]);
});

it("resumes by itself an upload that died with the link, whichever is noticed first", async () => {
  await queue("", [await photo("a")]);
  await uploads[0].fail();
  world.isReachable = false;
  await pass(StandInSocket.current.drop());
  expect(queued()[0].status).toBe("sending");

  world.isReachable = true;
  await pass(socket.reconnect());
  world.isReachable = false;
  await pass(StandInSocket.current.drop());
  await uploads[1].fail();
  expect(queued()[0].status).toBe("sending");

  world.isReachable = true;
  await pass(socket.reconnect());
  await uploads[2].finish();
  expect(world.messages).toHaveLength(1);
});

it("survives a restart and an emptied cache, in order, and leaves nothing after signing out", async () => {
  socket.stop();
  const file = await photo("kept");
  await queue("photo", [file]);
  await queue("text");
  await stop();
  disk.delete(file.uri);

  await start();
  expect(uploads[0].content).toMatch("kept");
  await uploads[0].finish();
  expect(texts()).toEqual(["photo", "text"]);

  await queue("", [await photo("unsent")]);
  expect(keptFiles()).toHaveLength(1);
  await stop(true);
  expect([keptFiles(), uploads[1].request.signal.aborted]).toEqual([[], true]);
});

it("cancels one file of an album, and the message with its last file", async () => {
  await queue("", [await photo("a"), await photo("b")]);
  const [{ clientId, files }] = queued();
  await pass(cancelFile(clientId, files[0]));
  await pass(cancelFile(clientId, files[1]));
  expect(uploads.map(({ request }) => request.signal.aborted)).toEqual([
    true,
    true,
  ]);
  expect([queued(), keptFiles(), world.messages]).toEqual([[], [], []]);
});

it("uploads three messages at a time", async () => {
  for (const name of "abcd") await queue(name, [await photo(name)]);
  expect(uploads).toHaveLength(3);
  await uploads[0].finish();
  expect(uploads).toHaveLength(4);
});

it("sends a notification's reply with no socket, after what was queued, and keeps it while offline", async () => {
  const { id: channelId } = world.channel;
  world.routes[`POST /channels/${channelId}/messages`] = ({ data }) =>
    world.store(world.me, JSON.parse(data));
  socket.stop();
  await queue("earlier");
  await stop();
  const clientId = newId();
  const reply = () => sendWithoutSocket(channelId, { text: "reply" }, clientId);

  world.isReachable = false;
  expect(await reply()).toBe("sending");
  world.isReachable = true;
  expect(await reply()).toBe("sent");
  expect(world.messages).toMatchObject([
    { text: "earlier" },
    { text: "reply", clientId },
  ]);
  await start();
  expect(queued()).toEqual([]);
});
