import { FRAME_SAMPLES, framesBetween } from "#protocol/voice/frame";
import { Lateness } from "./Lateness";
import { samplesIn } from "./samples";

const MAX_BEHIND = samplesIn(400);

/** After a silence this long, the clocks may have drifted too far for the old record to help. */
const RECORD_LIFE = samplesIn(30_000);

/** A quiet frame is this many decibels under the recent peak. Nobody hears it shortened or put off. */
const QUIET_BELOW = 20;
const PEAK_FADE = 0.05;
const TOLERANCE = samplesIn(5);

/** Speech itself is cut only when the excess has waited for a quiet frame: briefly, if it is large. */
const LOUD_TOLERANCE = samplesIn(40);
const LARGE_EXCESS = samplesIn(160);
const framesToWait = (excess) => (excess > LARGE_EXCESS ? 5 : 30);

/** Decides when each of one speaker's frames is played. All times are positions on the playing clock. */
export class JitterBuffer {
  #lateness = new Lateness();
  #index = 0;
  #arrivedAt = -Infinity;
  #end = -Infinity;
  #peak = 0;
  #waitedFrames = 0;

  /**
   * `position` is where to play the frame, less its first `cut` samples, and null when it is too late.
   * `follows` says that it comes straight after the frame before it, as the codec needs to know.
   */
  place({ sequence, level, isFirst }, now) {
    const waited = now - this.#arrivedAt;
    const lastIndex = this.#index;
    const isFresh = waited > RECORD_LIFE;
    if (isFresh) this.#lateness = new Lateness();
    this.#index = isFresh
      ? sequence
      : lastIndex + framesBetween(lastIndex, sequence);
    this.#arrivedAt = now;
    const follows = !isFresh && !isFirst && this.#index === lastIndex + 1;

    // A spurt's first frame is pre-roll, held back by the sender and not by the network.
    const spokenAt = this.#index * FRAME_SAMPLES;
    if (!isFirst || !this.#lateness.isKnown)
      this.#lateness.note(now - spokenAt, waited);

    const earliest = spokenAt + this.#lateness.least;
    const due = earliest + this.#lateness.margin;
    const isQuiet = this.#isQuiet(level);
    const isSeamless = follows && this.#end >= now;
    const position =
      isSeamless && !(isQuiet && due - this.#end > TOLERANCE)
        ? this.#end
        : Math.max(due, now, this.#end);
    if (position - earliest > MAX_BEHIND) return { follows, position: null };

    const cut = isSeamless ? this.#cutFor(position - due, isQuiet) : 0;
    this.#end = position + FRAME_SAMPLES - cut;
    return { follows, position, cut };
  }

  #isQuiet(level) {
    this.#peak = Math.max(level, this.#peak - PEAK_FADE);
    return level < this.#peak - QUIET_BELOW;
  }

  #cutFor(excess, isQuiet) {
    const isWaiting = !isQuiet && excess > LOUD_TOLERANCE;
    const isWorthIt = isWaiting
      ? this.#waitedFrames >= framesToWait(excess)
      : isQuiet && excess > TOLERANCE;
    this.#waitedFrames = isWaiting && !isWorthIt ? this.#waitedFrames + 1 : 0;
    return isWorthIt ? Math.min(excess, FRAME_SAMPLES) : 0;
  }
}
