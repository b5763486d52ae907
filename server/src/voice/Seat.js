import { SECOND } from "#protocol/limits";
import {
  endsSpurt,
  isFrame,
  sequenceOf,
  SLOTTED_BYTES,
} from "#protocol/voice/frame";
import { Allowance } from "../infra/allowance.js";
import { newId } from "../infra/ids.js";

/** Speech is 50 frames a second. The burst lets a link catch up after a stall. */
const FRAME_LIMIT = { burst: 100, perSecond: 55 };
const FRAMES_PER_ACK = 10;

const PING_GAP = 2 * SECOND;
/** A ping waits in line behind the audio, so a late pong means that the audio is late too. */
const PONG_PATIENCE = SECOND;
const MAX_AUDIO_BACKLOG_BYTES = 16 * 1024;
const PING_MARK = Buffer.from("voice");

/** One connection's place in a room: what it may send, and whether it keeps up with what it is sent. */
export class Seat {
  id = newId();
  /** Null until the room's host has given one. */
  slot = null;
  reconnecting = false;
  isLagging = false;
  #sequence = null;
  #unacknowledged = 0;
  #pingedAt = 0;
  #isPongDue = false;

  constructor({ connection, room, person, visitId, joinedAt, rateLimitScale }) {
    Object.assign(this, { connection, room, person, visitId, joinedAt });
    this.muted = this.deafened = false;
    this.allowance = new Allowance(FRAME_LIMIT, rateLimitScale);
  }

  get record() {
    const { id, visitId, person, joinedAt, muted, deafened } = this;
    const { reconnecting } = this;
    return { id, visitId, person, joinedAt, muted, deafened, reconnecting };
  }

  get wantsAudio() {
    return (
      this.slot !== null &&
      !this.deafened &&
      !this.isLagging &&
      this.connection.backlog < MAX_AUDIO_BACKLOG_BYTES
    );
  }

  /** Returns the frame with this seat's slot before it, or null when it is not to be passed on. */
  accept(bytes, now) {
    if (!isFrame(bytes)) return null;
    this.#sequence = sequenceOf(bytes);
    if (!this.allowance.take(now)) return null;
    if (++this.#unacknowledged === FRAMES_PER_ACK || endsSpurt(bytes))
      this.#acknowledge();
    if (this.muted || this.slot === null) return null;

    const slotted = Buffer.allocUnsafe(SLOTTED_BYTES);
    slotted[0] = this.slot;
    slotted.set(bytes, 1);
    return slotted;
  }

  #acknowledge() {
    this.#unacknowledged = 0;
    this.connection.send({ type: "voice.ack", sequence: this.#sequence });
  }

  /** Apps cannot see pings, so each comes with an acknowledgement as their sign of life. */
  checkLink(now) {
    if (this.#isPongDue) {
      this.isLagging ||= now - this.#pingedAt >= PONG_PATIENCE;
    } else if (now - this.#pingedAt >= PING_GAP) {
      this.#pingedAt = now;
      this.#isPongDue = true;
      this.connection.socket.ping(PING_MARK);
      this.#acknowledge();
    }
  }

  hearPong(payload) {
    if (payload.equals(PING_MARK)) this.#isPongDue = this.isLagging = false;
  }

  tell(type, fields) {
    const { visitId, room } = this;
    this.connection.send({ type, groupId: room.groupId, visitId, ...fields });
  }
}
