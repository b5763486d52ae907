/** Signals for tests of the voice engine. */
import { FRAME_SAMPLES, SAMPLE_RATE } from "#protocol/voice/frame";

/** Numbers from 0 to 1 that are the same in every run. */
export function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 1664525 + 1013904223) % 2 ** 32) / 2 ** 32;
}

/** One frame of a tone that fits it exactly, so that frames join without a seam. */
export const tone = (amplitude) =>
  Float32Array.from(
    { length: FRAME_SAMPLES },
    (_, at) => amplitude * Math.cos((2 * Math.PI * 200 * at) / SAMPLE_RATE),
  );

export const peakOf = (samples) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
