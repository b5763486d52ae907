/**
 * Voice on the wire. Up: `[flags u8][sequence u16][level u8][160 bytes of G.722]`.
 * Down: one or more of `[slot u8]` followed by such a frame.
 */

export const SAMPLE_RATE = 16_000;
export const FRAME_MS = 20;
export const FRAME_SAMPLES = (SAMPLE_RATE * FRAME_MS) / 1000;

const HEADER_BYTES = 4;
export const FRAME_BYTES = HEADER_BYTES + FRAME_SAMPLES / 2;
export const SLOTTED_BYTES = 1 + FRAME_BYTES;

const STARTS_SPURT = 1;
const ENDS_SPURT = 2;
const CODEC_BITS = 0xf0;

export const isFrame = (bytes) =>
  bytes.length === FRAME_BYTES && (bytes[0] & CODEC_BITS) === 0;

/** These read a frame that begins at `at`, so that the relay needs no copy. */
export const startsSpurt = (bytes, at = 0) => (bytes[at] & STARTS_SPURT) !== 0;
export const endsSpurt = (bytes, at = 0) => (bytes[at] & ENDS_SPURT) !== 0;
export const sequenceOf = (bytes, at = 0) =>
  (bytes[at + 1] << 8) | bytes[at + 2];
export const levelOf = (bytes, at = 0) => bytes[at + 3];

/** How many frames `sequence` lies after `earlier`, across a wrap. Negative when it lies before. */
export const framesBetween = (earlier, sequence) =>
  ((sequence - earlier) << 16) >> 16;

export function writeFrame({ isFirst, isLast, sequence, level, audio }) {
  const bytes = new Uint8Array(FRAME_BYTES);
  bytes[0] = (isFirst ? STARTS_SPURT : 0) | (isLast ? ENDS_SPURT : 0);
  bytes[1] = sequence >> 8;
  bytes[2] = sequence;
  bytes[3] = level;
  bytes.set(audio, HEADER_BYTES);
  return bytes;
}

/** The frames of one message from the server. */
export function readFrames(bytes) {
  const frames = [];
  for (let at = 1; at + FRAME_BYTES <= bytes.length; at += SLOTTED_BYTES) {
    frames.push({
      slot: bytes[at - 1],
      isFirst: startsSpurt(bytes, at),
      isLast: endsSpurt(bytes, at),
      sequence: sequenceOf(bytes, at),
      level: levelOf(bytes, at),
      audio: bytes.subarray(at + HEADER_BYTES, at + FRAME_BYTES),
    });
  }
  return frames;
}
