import { createDecoder } from "./g722";
import { JitterBuffer } from "./JitterBuffer";
import { samplesIn, toFloats } from "./samples";

const FADE = samplesIn(2.5);

/**
 * Plays one speaker. Nobody knows whether a next frame will come, so each ends in a short fade to
 * silence, which the next takes back out of the mix if it does follow. No cut or gap then clicks.
 */
export class Receiver {
  #jitter = new JitterBuffer();
  #decode = null;
  #tail = { position: null, from: 0 };

  /** Returns `{ position, samples }` to add to the mix, or null when the frame came too late. */
  receive(frame, now, volume) {
    const { follows, position, cut } = this.#jitter.place(frame, now);
    if (!follows) this.#decode = createDecoder();
    // Even a late frame is decoded, since the ones after it build on it.
    const decoded = this.#decode(frame.audio);
    if (position === null) {
      this.#tail.position = null;
      return null;
    }

    const speech = toFloats(decoded.subarray(cut), volume);
    const isJoined = follows && cut === 0 && position === this.#tail.position;
    const samples = new Float32Array(speech.length + FADE);
    samples.set(speech);
    for (let at = 0; at < FADE; at++) {
      if (isJoined) samples[at] -= this.#tail.from * (1 - at / FADE);
      else samples[at] *= at / FADE;
    }

    const from = speech.length > 0 ? samples[speech.length - 1] : 0;
    for (let at = 0; at < FADE; at++)
      samples[speech.length + at] = from * (1 - at / FADE);
    this.#tail = {
      position: speech.length > 0 ? position + speech.length : null,
      from,
    };
    return { position, samples };
  }
}
