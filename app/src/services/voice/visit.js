/** My stay in a voice room, from the Join tap until the microphone is released. */
import { strings } from "@/locales";
import { isOnline } from "@/store/connection";
import { myId } from "@/store/session";
import {
  OUTSIDE,
  roomsStore,
  voiceChoicesStore,
  voiceStore,
} from "@/store/voice";
import { haptics } from "../device/haptics";
import { whileSignedIn } from "../lifecycle";
import { holdWhilePlaying } from "../presence/activity";
import { socket } from "../socket/socket";
import { showToast } from "../toast";
import { arrivalChime, CHIME_MS, departureChime } from "./engine/chimes";
import { RoomAudio } from "./RoomAudio";
import {
  checkLink,
  giveUpSeat,
  seatEvents,
  takeSeat,
  tellMuteState,
} from "./seat";

/** In a larger room, other people's comings and goings make no sound. */
const MAX_CHIMING_ROOM = 12;

let audio = null;
let stopPlaying = null;
/** Set while the departure chime rings out. */
let closing = null;

const COMMANDS = {
  mute: () => setMuted(true),
  unmute: () => setMuted(false),
  leave: () => leaveRoom(),
};

function openAudio() {
  const opened = new RoomAudio({
    onCommand: (command) => COMMANDS[command](),
    onTick: () => (Date.now() >= closing?.at ? closeAudio() : checkLink()),
    onMicrophoneProblem(microphoneProblem) {
      voiceStore.setState({ muted: true, microphoneProblem });
      voiceChoicesStore.setState({ joinsMuted: true });
    },
  });
  opened.ready.catch(
    () => audio === opened && leaveRoom(strings.voice.noAudio),
  );
  stopPlaying = holdWhilePlaying();
  return opened;
}

function closeAudio() {
  clearTimeout(closing?.timer);
  stopPlaying?.();
  audio?.device.close();
  audio = closing = stopPlaying = null;
}

/** Joining while in another room moves me, with my mute state. */
export function joinRoom(groupId) {
  const { groupId: currentId, muted } = voiceStore.getState();
  if (groupId === currentId || !isOnline()) return;
  if (closing) closeAudio();
  voiceStore.setState({
    groupId,
    status: "joining",
    muted: currentId ? muted : voiceChoicesStore.getState().joinsMuted,
  });
  takeSeat(groupId);
  audio ??= openAudio();
  audio.follow();
}

/** `why` is shown, when leaving was not my own doing. */
export function leaveRoom(why) {
  if (!voiceStore.getState().groupId) return;
  giveUpSeat();
  voiceStore.setState(OUTSIDE);
  audio.playback.chime(departureChime());
  haptics.drop();
  if (why) showToast(why);

  // Whichever comes first: timers stop in the background, and ticks during a phone call.
  const wait = CHIME_MS + 100;
  closing = { at: Date.now() + wait, timer: setTimeout(closeAudio, wait) };
}

/** Unmuting also ends deafening, since nobody should talk into a room that they cannot hear. */
export function setMuted(muted) {
  haptics.tick();
  voiceChoicesStore.setState({ joinsMuted: muted });
  voiceStore.setState(({ deafened }) => ({
    muted,
    deafened: muted && deafened,
    isTalkingUnheard: false,
    microphoneProblem: null,
  }));
}

export function setDeafened(deafened) {
  haptics.tick();
  voiceStore.setState({ deafened, isTalkingUnheard: false });
}

export function holdTalk(isTalkHeld) {
  if (isTalkHeld) setMuted(false);
  voiceStore.setState({ isTalkHeld });
}

export async function chooseOutput(outputId) {
  await audio.device.chooseOutput(outputId);
  voiceChoicesStore.setState({ outputId });
}

export const resumeAudio = async () => audio.device.resume();
export const microphoneSettled = () => audio?.microphone.settled;

export const moderate = (groupId, userId, action) =>
  socket.send("voice.moderate", { groupId, userId, action });

function follow() {
  tellMuteState();
  audio?.follow();
}
voiceStore.subscribe(follow);
voiceChoicesStore.subscribe(follow);

seatEvents.on("taken", (isFirstTime) => {
  const { sender, playback, ready } = audio;
  sender.restart();
  playback.keepOnly([]);
  voiceStore.setState({ status: "joined" });
  if (!isFirstTime) return;
  haptics.success();
  ready.then(
    () => playback.chime(arrivalChime()),
    () => {},
  );
});
seatEvents.on("lost", leaveRoom);
seatEvents.on("acknowledged", (sequence) => audio.sender.acknowledge(sequence));
seatEvents.on("silenced", () => {
  voiceStore.setState({ muted: true, isTalkHeld: false });
  showToast(strings.voice.mutedByAdmin);
});

socket.on("binary", (data) => audio?.playback.receive(new Uint8Array(data)));
socket.on("error", ({ about, error }) => {
  if (about === "voice.moderate") showToast(error.message);
});

const othersIn = (room) =>
  room?.participants.filter(({ userId }) => userId !== myId()) ?? [];

roomsStore.subscribe((rooms, before) => {
  const { groupId, status, deafened } = voiceStore.getState();
  if (status !== "joined" || rooms[groupId] === before[groupId]) return;
  const [others, earlier] = [rooms, before].map((all) =>
    othersIn(all[groupId]),
  );
  audio.playback.keepOnly(
    others.filter((one) => !one.reconnecting).map(({ slot }) => slot),
  );

  const change = others.length - earlier.length;
  if (change !== 0 && !deafened && others.length < MAX_CHIMING_ROOM)
    audio.playback.chime(change > 0 ? arrivalChime() : departureChime());
});

whileSignedIn({
  stop() {
    leaveRoom();
    closeAudio();
  },
});
