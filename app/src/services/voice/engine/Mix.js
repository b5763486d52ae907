import { samplesIn } from "./samples";

/** Longer than anything is scheduled ahead. */
const LENGTH = samplesIn(1000);
const KNEE = 0.7;

/** Leaves ordinary speech alone, and bends what several loud voices add up to under full scale. */
function limit(sample) {
  const over = Math.abs(sample) - KNEE;
  if (over <= 0) return sample;
  return Math.sign(sample) * (KNEE + (1 - KNEE) * Math.tanh(over / (1 - KNEE)));
}

/** Everything that is about to be played, summed along the playing clock. */
export class Mix {
  /** The position after the last sound. */
  #end = 0;
  #ring = new Float32Array(LENGTH);

  add(position, samples) {
    const end = position + samples.length;
    for (let at = Math.max(this.#end, end - LENGTH); at < end; at++)
      this.#ring[at % LENGTH] = 0;
    this.#end = Math.max(this.#end, end);
    for (let at = position; at < end; at++)
      this.#ring[at % LENGTH] += samples[at - position];
  }

  read(position, length) {
    const samples = new Float32Array(length);
    const end = Math.min(this.#end, position + length);
    for (let at = position; at < end; at++)
      samples[at - position] = limit(this.#ring[at % LENGTH]);
    return samples;
  }
}
