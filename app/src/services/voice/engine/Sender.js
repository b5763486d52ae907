import { FRAME_MS, FRAME_SAMPLES, writeFrame } from "#protocol/voice/frame";
import { createEncoder } from "./g722";
import { Gate } from "./Gate";
import { measureLevel, toIntegers } from "./samples";

/** React Native never sets `bufferedAmount`, so the server's acknowledgements show a stalled uplink. */
const MAX_UNACKNOWLEDGED = 500 / FRAME_MS;

/** This much speech in a row, give or take short gaps, is talking and not a cough. */
const TALKING_FRAMES = 400 / FRAME_MS;

/** Turns the microphone's samples into talk spurts on the wire. */
export class Sender {
  /** While false the microphone is listened to, and nothing is sent. */
  isOnAir = false;
  #gate = new Gate();
  #frame = new Float32Array(FRAME_SAMPLES);
  #filled = 0;
  #sequence = 0;
  #preRoll = null;
  #encode = null;
  #unacknowledged = [];
  #unheardFrames = 0;

  /** `send` takes a frame. `onUnheard` runs while there is talking off the air, and `onStall` on a drop. */
  constructor({ send, onUnheard, onStall }) {
    Object.assign(this, { send, onUnheard, onStall });
  }

  /** Takes any number of samples. */
  hear(samples, gain = 1) {
    for (let at = 0; at < samples.length; at++) {
      this.#frame[this.#filled++] = samples[at] * gain;
      if (this.#filled < FRAME_SAMPLES) continue;
      this.#take(this.#frame);
      this.#frame = new Float32Array(FRAME_SAMPLES);
      this.#filled = 0;
    }
  }

  /** The sequence is the listeners' clock, so it must also count time in which the microphone was off. */
  skip(ms) {
    this.#sequence = (this.#sequence + Math.round(ms / FRAME_MS)) & 0xffff;
    this.#preRoll = this.#encode = null;
  }

  acknowledge(sequence) {
    const count = this.#unacknowledged.indexOf(sequence) + 1;
    this.#unacknowledged.splice(0, count);
  }

  /** For a new seat, which knows nothing of what was sent before. */
  restart() {
    this.#unacknowledged = [];
    this.#encode = null;
  }

  #take(samples) {
    const level = measureLevel(samples);
    const frame = { samples, sequence: this.#sequence };
    const isSpeech = this.#gate.hear(level);
    const isStalled = this.#unacknowledged.length >= MAX_UNACKNOWLEDGED;
    this.#sequence = (this.#sequence + 1) & 0xffff;
    this.#noticeUnheard(isSpeech && !this.isOnAir);

    if (!this.isOnAir || isStalled) {
      if (this.isOnAir && isSpeech) this.onStall();
      this.#preRoll = this.#encode = null;
    } else if (!isSpeech && !this.#encode) {
      this.#preRoll = frame;
    } else {
      // The pre-roll borrows the level of the frame that opened the gate, to compete for the floor.
      if (this.#preRoll) this.#transmit(this.#preRoll, level, false);
      this.#preRoll = null;
      this.#transmit(frame, level, !isSpeech);
    }
  }

  #transmit({ samples, sequence }, level, isLast) {
    const isFirst = !this.#encode;
    this.#encode ??= createEncoder();
    const audio = this.#encode(toIntegers(samples));
    if (isLast) this.#encode = null;
    this.#unacknowledged.push(sequence);
    this.send(writeFrame({ isFirst, isLast, sequence, level, audio }));
  }

  #noticeUnheard(isUnheard) {
    if (!isUnheard) this.#unheardFrames = 0;
    else if (this.#gate.isVoiced && ++this.#unheardFrames >= TALKING_FRAMES)
      this.onUnheard();
  }
}
