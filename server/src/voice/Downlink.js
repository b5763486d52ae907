import { FRAME_MS } from "#protocol/voice/frame";
import { binaryFrame } from "../infra/socket/connection.js";

/** Frames delivered per second, on the whole node, from which fewer writes are worth a little delay. */
const BUSY_RATE = 5000;

/** Counts a node's deliveries, to tell when it is busy. */
export function createLoadMeter(clock) {
  let since = clock.now();
  const meter = {
    deliveries: 0,
    isBusy: false,
    sample() {
      const seconds = (clock.now() - since) / 1000;
      meter.isBusy = meter.deliveries > BUSY_RATE * seconds;
      meter.deliveries = 0;
      since = clock.now();
    },
  };
  return meter;
}

const messageOf = (frames) =>
  binaryFrame(frames.length === 1 ? frames[0] : Buffer.concat(frames));

/**
 * Writes a room's audio to its seats on this node. An idle node writes at once. A busy one waits, for
 * at most one frame's time, until it has a frame from each talker, and writes them together.
 */
export class Downlink {
  talkerCount = 0;
  #frames = [];
  #cancelWait = null;

  constructor({ seats, clock, load }) {
    Object.assign(this, { seats, clock, load });
  }

  add(slotted) {
    const count = this.#frames.push(slotted);
    if (!this.load.isBusy || count >= this.talkerCount) this.#flush();
    else this.#cancelWait ??= this.clock.after(FRAME_MS, () => this.#flush());
  }

  #flush() {
    const frames = this.#frames;
    this.#frames = [];
    this.#cancelWait?.();
    this.#cancelWait = null;

    const slots = frames.map((frame) => frame[0]);
    const shared = messageOf(frames);
    for (const seat of this.seats) {
      if (!seat.wantsAudio) continue;
      if (slots.includes(seat.slot)) {
        const others = frames.filter((frame) => frame[0] !== seat.slot);
        if (others.length > 0) seat.connection.write(messageOf(others));
      } else {
        seat.connection.write(shared);
      }
    }
    this.load.deliveries += frames.length * (this.seats.size - 1);
  }
}
