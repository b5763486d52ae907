/**
 * Who hears whom, with no hook in the app. Each person's microphone is known speech, whatever reaches a
 * page's speakers is tapped, and the loudness of the two is correlated.
 */
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { temporaryFolder } from "#testing";
import { findProgram } from "../../scripts/lib/programs.js";
import { BROWSER } from "./browser.js";

const STEPS_PER_SECOND = 100;
const RATE = 48_000;

/** The right voice scores over 0.9 in a window, and a wrong one under 0.75. */
const WINDOW = 2 * STEPS_PER_SECOND;
export const MATCH = 0.85;

const SPEECHES = [
  [
    "en-us",
    150,
    "We could take the early train and have breakfast by the lake, unless somebody would rather sleep until noon and drive",
  ],
  [
    "en-gb+f3",
    185,
    "Pack two tents. Bring matches, a kettle, some rope! Did anyone check the weather? It looks a bit like thunder on Saturday",
  ],
];

function loudnessOf(samples) {
  const step = RATE / STEPS_PER_SECOND;
  return Array.from({ length: Math.floor(samples.length / step) }, (_, at) =>
    Math.hypot(...samples.subarray(at * step, (at + 1) * step)),
  );
}

/** One of two different speeches, as a WAV `file` with its `loudness` every 10 ms. */
export function makeSpeech(index) {
  const [voice, speed, words] = SPEECHES[index];
  const input = execFileSync(findProgram("espeak-ng"), [
    "--stdout",
    "-v",
    voice,
    "-s",
    speed,
    words,
  ]);
  const convert = (...output) =>
    execFileSync(
      findProgram("ffmpeg"),
      ["-v", "error", "-i", "-", "-ar", RATE, ...output],
      { input, maxBuffer: Infinity },
    );

  const file = join(temporaryFolder(), "speech.wav");
  convert(file);
  const { buffer } = Uint8Array.from(convert("-f", "f32le", "-"));
  return { file, loudness: loudnessOf(new Float32Array(buffer)) };
}

/** Launch options for a browser whose microphone repeats `speech`. A browser has only one. */
export const speakingBrowser = ({ file }) => ({
  ...BROWSER,
  args: [
    ...BROWSER.args,
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-audio-capture=${file}`,
  ],
});

/** An init script: fills `window.heard` with the speakers' loudness, and keeps every microphone track. */
export function tapSound() {
  Object.assign(window, { heard: [], tracks: [] });
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      const tap = this.context.createScriptProcessor(512, 1, 1);
      const step = this.context.sampleRate / 100;
      let [energy, count] = [0, 0];
      tap.onaudioprocess = ({ inputBuffer }) => {
        for (const sample of inputBuffer.getChannelData(0)) {
          energy += sample ** 2;
          if (++count < step) continue;
          window.heard.push(Math.sqrt(energy / count));
          window.onLoudness?.(window.heard.at(-1));
          [energy, count] = [0, 0];
        }
      };
      connect.call(this, tap);
      connect.call(tap, target);
    }
    return connect.call(this, target, ...rest);
  };

  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    window.tracks.push(...stream.getTracks());
    return stream;
  };
}

function correlation(one, other) {
  const centred = (values) => {
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return values.map((value) => value - mean);
  };
  const [a, b] = [centred(one), centred(other)];
  const product = a.reduce((sum, value, at) => sum + value * b[at], 0);
  return product / (Math.hypot(...a) * Math.hypot(...b)) || 0;
}

const lastHeard = (page, steps) =>
  page.evaluate((count) => window.heard.slice(-count), steps);

/** How well the last two seconds from a page's speakers match each of `speeches`, wherever in it they fall. */
export async function scoresOf(page, speeches) {
  const heard = await lastHeard(page, WINDOW);
  if (heard.length < WINDOW) return speeches.map(() => 0);
  return speeches.map(({ loudness }) => {
    const looped = [...loudness, ...loudness];
    return Math.max(
      ...loudness.map((_, at) =>
        correlation(heard, looped.slice(at, at + WINDOW)),
      ),
    );
  });
}

/** Whether the last second was silent, which is longer than any pause in the speeches. */
export async function isSilent(page) {
  const heard = await lastHeard(page, STEPS_PER_SECOND);
  return heard.length === STEPS_PER_SECOND && Math.max(...heard) < 1e-4;
}

export const isMicrophoneOpen = (page) =>
  page.evaluate(() =>
    window.tracks.some((track) => track.readyState === "live"),
  );
