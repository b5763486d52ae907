import { execFileSync } from "node:child_process";
import { FRAME_SAMPLES } from "#protocol/voice/frame";
import { seededRandom } from "#app-testing/sound";
import { createDecoder, createEncoder } from "./g722";

const LENGTH = 25 * FRAME_SAMPLES;
const RAW = ["-f", "s16le", "-ar", "16000", "-ac", "1"];
const G722 = ["-f", "g722"];

const ffmpeg = (from, to, { buffer }) =>
  execFileSync("ffmpeg", ["-v", "error", ...from, "-i", "-", ...to, "-"], {
    input: Buffer.from(buffer),
  });

/** Feeds a codec frame by frame, as the engine does. */
function inFrames(codec, input, size) {
  const parts = [];
  for (let at = 0; at < input.length; at += size)
    parts.push(Buffer.from(codec(input.subarray(at, at + size)).buffer));
  return Buffer.concat(parts);
}

const random = seededRandom(1);
const SIGNALS = [
  () => 0,
  (at) => 9000 * Math.sin((at * at) / 5000),
  () => 200 * (random() - 0.5),
  () => 65535 * random() - 32768,
  (at) => (at % 40 < 20 ? 32767 : -32768),
  (at) => (at % 2 ? 32767 : -32768),
  () => -32768,
  (at) => 300 * Math.sin(at / 7),
];

test("silence, a sweep, noise and full-scale input encode and decode as in ffmpeg, bit for bit", () => {
  const samples = Int16Array.from(
    { length: SIGNALS.length * LENGTH },
    (_, at) => SIGNALS[Math.floor(at / LENGTH)](at % LENGTH),
  );
  const bytes = Uint8Array.from(ffmpeg(RAW, G722, samples));
  expect(bytes).toHaveLength(samples.length / 2);

  expect(inFrames(createEncoder(), samples, FRAME_SAMPLES).compare(bytes)).toBe(
    0,
  );
  const decoded = inFrames(createDecoder(), bytes, FRAME_SAMPLES / 2);
  expect(decoded.compare(ffmpeg(G722, RAW, bytes))).toBe(0);
});

test("arbitrary bytes decode as in ffmpeg", () => {
  const bytes = Uint8Array.from({ length: LENGTH }, () => 256 * random());
  const decoded = inFrames(createDecoder(), bytes, FRAME_SAMPLES / 2);
  expect(decoded.compare(ffmpeg(G722, RAW, bytes))).toBe(0);
});
