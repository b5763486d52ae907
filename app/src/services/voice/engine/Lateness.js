import { FRAME_SAMPLES } from "#protocol/voice/frame";
import { samplesIn } from "./samples";

const SPAN = 50 * FRAME_SAMPLES;
const SPANS_KEPT = 3;

/** Lateness beyond this is a stall, which no bearable margin would cover. */
const STALL = samplesIn(200);
const HEADROOM = samplesIn(10);
const MIN_MARGIN = samplesIn(20);
const MAX_MARGIN = samplesIn(160);

/**
 * How late one speaker's last 150 or so frames arrived, by the clock that plays them. Only differences
 * mean anything, since the two clocks share no zero; forgetting old frames follows their drift.
 */
export class Lateness {
  #spans = [];

  get isKnown() {
    return this.#spans.length > 0;
  }

  /** The lateness of a frame that met no delay. */
  get least() {
    return Math.min(...this.#spans.map(({ least }) => least));
  }

  /** How long to hold such a frame, so that the slower ones are in time too. */
  get margin() {
    const worst = Math.max(...this.#spans.map((span) => span.worst));
    const wanted = worst - this.least + HEADROOM;
    return Math.max(MIN_MARGIN, Math.min(MAX_MARGIN, wanted));
  }

  /** `waited` is the time since the frame before. A burst takes no time, so it cannot wipe the record. */
  note(lateness, waited) {
    if (!this.isKnown || this.#spans[0].age >= SPAN) {
      const kept = this.#spans.slice(0, SPANS_KEPT);
      this.#spans = [{ least: lateness, worst: -Infinity, age: 0 }, ...kept];
    }
    const [span] = this.#spans;
    span.age += Math.min(waited, 2 * FRAME_SAMPLES);
    span.least = Math.min(span.least, lateness);
    if (lateness - this.least < STALL)
      span.worst = Math.max(span.worst, lateness);
  }
}
