import { SECOND } from "#protocol/limits";
import { strings } from "@/locales";
import { myId } from "@/store/session";
import {
  isSilenced,
  roomsStore,
  voiceChoicesStore,
  voiceStore,
} from "@/store/voice";
import { isBlocked } from "../accounts/blocks";
import { getCards } from "../groups/cards";
import { socket } from "../socket/socket";
import { openDevice } from "./device/openDevice";
import { Mix } from "./engine/Mix";
import { Playback } from "./engine/Playback";
import { Sender } from "./engine/Sender";
import { Microphone } from "./Microphone";

/** Without echo cancellation, the microphone is lowered this far while others are heard. */
const DUCKED_GAIN = 0.03;

/** A hint stays this long after its last cause. */
const HINT_LIFE = 3 * SECOND;

function volumeOf(slot) {
  const { groupId, deafened } = voiceStore.getState();
  const room = roomsStore.getState()[groupId];
  const userId = room?.participants.find((one) => one.slot === slot)?.userId;
  if (deafened || !userId || userId === myId() || isBlocked(userId)) return 0;
  return voiceChoicesStore.getState().volumes[userId] ?? 1;
}

/** The engine on this device, made to follow the stores. It lasts from joining to leaving, moves included. */
export class RoomAudio {
  #mayListenIn = false;
  #hintsEndAt = new Map();
  #shownStatus = null;

  constructor({ onTick, onCommand, onMicrophoneProblem }) {
    const mix = new Mix();
    const onPoorLink = () => this.#hint("isLinkPoor");
    const device = openDevice({
      mix,
      outputId: voiceChoicesStore.getState().outputId,
      events: {
        onCommand,
        onSamples: (samples) => this.#hear(samples),
        onRoutes: (routes) => voiceStore.setState({ routes }),
        onInterruption: (isInterrupted) => {
          this.playback.keepOnly([]);
          voiceStore.setState({ isInterrupted });
        },
        onTick: () => {
          this.#endHints();
          this.microphone.tick();
          onTick();
        },
      },
    });
    this.device = device;
    this.playback = new Playback({ mix, device, volumeOf, onLate: onPoorLink });
    this.sender = new Sender({
      send: socket.sendBinary,
      onUnheard: () => this.#noticeUnheard(),
      onStall: onPoorLink,
    });
    this.microphone = new Microphone({
      device,
      onStarted: () => this.#showStatus({ isForced: true }),
      onGap: (ms) => this.sender.skip(ms),
      onProblem: (problem) => {
        this.#mayListenIn = false;
        onMicrophoneProblem(problem);
      },
    });
    this.ready = device.ready.then(() => this.#begin());
  }

  #begin() {
    const listenIn = (isAllowed) => {
      this.#mayListenIn ||= isAllowed;
      this.follow();
    };
    this.#shownStatus = {};
    this.follow();
    // Not every browser will say, and then the microphone waits for Unmute.
    this.device.isMicrophoneAllowed().then(listenIn, () => {});
  }

  /** Call after any change of the stores. */
  follow() {
    const state = voiceStore.getState();
    const { isPushToTalk, inputId } = voiceChoicesStore.getState();
    const { groupId, status, muted, holdCount, isInterrupted } = state;
    this.sender.isOnAir =
      status === "joined" &&
      !isSilenced(state) &&
      (!isPushToTalk || state.isTalkHeld);

    // It stays open while muted, to notice talking, but only where that asks for no permission.
    this.#mayListenIn ||= !muted;
    const isFree = groupId !== null && holdCount === 0 && !isInterrupted;
    this.microphone.want(isFree && this.#mayListenIn ? { inputId } : null);
    this.#showStatus();
  }

  async #showStatus({ isForced } = {}) {
    const state = voiceStore.getState();
    const muted = isSilenced(state);
    const { groupId } = state;
    const shown = this.#shownStatus;
    if (!shown || !groupId) return;
    if (!isForced && shown.groupId === groupId && shown.muted === muted) return;

    this.#shownStatus = { groupId, muted };
    const card = getCards().find(({ id }) => id === groupId);
    const title = card?.name ?? strings.voice.room;
    // Without its notification the room still works, for as long as the app is on screen.
    await Promise.allSettled([this.device.showStatus({ title, muted })]);
  }

  #hear(samples) {
    this.microphone.noteSamples();
    this.sender.hear(samples, this.playback.isEchoing ? DUCKED_GAIN : 1);
  }

  /** With push to talk, talking unheard is what the person wants. */
  #noticeUnheard() {
    if (voiceChoicesStore.getState().isPushToTalk) return;
    const { muted, deafened } = voiceStore.getState();
    if (muted || deafened) this.#hint("isTalkingUnheard");
  }

  #hint(name) {
    if (!voiceStore.getState().groupId) return;
    if (!voiceStore.getState()[name]) voiceStore.setState({ [name]: true });
    this.#hintsEndAt.set(name, Date.now() + HINT_LIFE);
  }

  #endHints() {
    for (const [name, endsAt] of this.#hintsEndAt) {
      if (Date.now() < endsAt) continue;
      this.#hintsEndAt.delete(name);
      voiceStore.setState({ [name]: false });
    }
  }
}
