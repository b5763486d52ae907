/** A phone in a voice room with no screens: the real services, the stand-in socket and fake hardware. */
import { phone } from "react-native-audio-api";
import { readFrames } from "#protocol/voice/frame";
import { api } from "@/services/api";
import { stopServices } from "@/services/lifecycle";
import { socket } from "@/services/socket/socket";
import { Sender } from "@/services/voice/engine/Sender";
import "@/services/voice/sync";
import { joinRoom } from "@/services/voice/visit";
import { sessionStore } from "@/store/session";
import { voiceChoicesStore } from "@/store/voice";
import { peakOf, tone } from "./sound";
import { StandInSocket } from "./StandInSocket";
import { createWorld, SERVER_URL } from "./world";

const SPEECH = tone(0.3);

export const settle = (ms = 5) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await stopServices({});
  socket.stop();
  await settle();
  jest.clearAllMocks();
  jest.useRealTimers();
});

export const lastSent = (type) =>
  StandInSocket.current.sent.findLast((event) => event.type === type);

/** Moves the hardware on by 20 ms frames, and resolves to the loudest sample played and the frames sent. */
export async function run(
  frameCount,
  { microphone = SPEECH, friend, friendSays = SPEECH } = {},
) {
  const sent = [];
  let peak = 0;
  for (let done = 0; done < frameCount; done++) {
    const link = StandInSocket.current;
    if (microphone) phone.capture(microphone);
    friend?.hear(friendSays);
    for (const bytes of link.sentBinary.splice(0))
      sent.push(...readFrames(Uint8Array.of(0, ...bytes)));
    link.deliver({ type: "voice.ack", sequence: sent.at(-1)?.sequence });
    await settle(20);
    peak = Math.max(peak, peakOf(phone.playOne() ?? []));
  }
  return { peak, sent };
}

/** The friend in slot 0, whose speech arrives over the socket. */
function createFriend() {
  const friend = new Sender({
    send(bytes) {
      const slotted = Uint8Array.of(0, ...bytes);
      StandInSocket.current.deliver(slotted.buffer);
      friend.acknowledge(readFrames(slotted)[0].sequence);
    },
  });
  return Object.assign(friend, { isOnAir: true });
}

/** Joins, and lets the arrival chime ring out. */
export async function enterRoom(choices = { joinsMuted: false }) {
  const world = createWorld();
  StandInSocket.world = world;
  globalThis.WebSocket = StandInSocket;
  api.defaults.adapter = world.answer;
  sessionStore.setState({ serverUrl: SERVER_URL, profile: world.me });
  voiceChoicesStore.setState({
    ...voiceChoicesStore.getInitialState(),
    ...choices,
  });
  socket.start();
  await settle();
  joinRoom(world.card.id);
  await settle();
  await run(40, { microphone: tone(0) });
  return { world, friend: createFriend() };
}
