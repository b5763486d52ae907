/** What may be uploaded. The app checks these before it sends, and the server again. */
import { DAY, MINUTE } from "./limits.js";

export const MEGABYTE = 1024 * 1024;

/** By the type of the attachment; `gif` is any animation. */
export const MAX_BYTES = {
  image: 50 * MEGABYTE,
  gif: 25 * MEGABYTE,
  video: 100 * MEGABYTE,
  audio: 100 * MEGABYTE,
};

export const MAX_IMAGE_PIXELS = 250_000_000;
export const MAX_IMAGE_EDGE = 2048;
export const MAX_VOICE_NOTE = 5 * MINUTE;

/** A waveform is this many evenly spaced levels, from 0 to `WAVEFORM_PEAK`. */
export const WAVEFORM_LENGTH = 64;
export const WAVEFORM_PEAK = 100;

/** An upload that no message has taken by then is removed. */
export const UNATTACHED_LIFE = DAY;

/** The loudness of each stretch of `amplitudes`, scaled so that the loudest is the peak. */
export function toWaveform(amplitudes) {
  const stretch = amplitudes.length / WAVEFORM_LENGTH;
  const levels = Array.from({ length: WAVEFORM_LENGTH }, (_, index) => {
    const start = Math.floor(index * stretch);
    const end = Math.max(start + 1, Math.floor((index + 1) * stretch));
    let power = 0;
    for (let at = start; at < end; at++) power += (amplitudes[at] ?? 0) ** 2;
    return Math.sqrt(power / (end - start));
  });
  const loudest = Math.max(...levels) || 1;
  return levels.map((level) => Math.round((WAVEFORM_PEAK * level) / loudest));
}
