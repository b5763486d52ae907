/** Devices deal in floats from -1 to 1, and the codec in 16-bit integers. Time is counted in samples. */
import { SAMPLE_RATE } from "#protocol/voice/frame";

const FULL_SCALE = 32768;
const LOUDEST_LEVEL = 127;

export const samplesIn = (ms) => (ms * SAMPLE_RATE) / 1000;

export function toIntegers(floats) {
  const integers = new Int16Array(floats.length);
  for (let at = 0; at < floats.length; at++)
    integers[at] = Math.max(-1, Math.min(1, floats[at])) * (FULL_SCALE - 1);
  return integers;
}

export function toFloats(integers, gain) {
  const floats = new Float32Array(integers.length);
  for (let at = 0; at < integers.length; at++)
    floats[at] = (integers[at] * gain) / FULL_SCALE;
  return floats;
}

/** Loudness in decibels, from 0 for silence to 127 for full scale. */
export function measureLevel(floats) {
  let energy = 0;
  for (let at = 0; at < floats.length; at++) energy += floats[at] * floats[at];
  const decibels = Math.min(0, 10 * Math.log10(energy / floats.length));
  return Math.max(0, Math.round(LOUDEST_LEVEL + decibels));
}
