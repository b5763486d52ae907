/** Voice notes: AAC in M4A, with the length and the waveform of the sound itself. */
import { join } from "node:path";
import { SECOND } from "#protocol/limits";
import { MAX_VOICE_NOTE, toWaveform } from "#protocol/media";
import { damaged, tooLong } from "../refusals.js";
import {
  ffmpeg,
  isPlainAac,
  onlyTracks,
  readFrom,
  writeMp4,
} from "./ffmpeg.js";

/** A recorder takes a moment to stop, and that must not cost anyone a five-minute note. */
const LONGEST = MAX_VOICE_NOTE + 2 * SECOND;
const SAMPLES_PER_MS = 8;

const ENCODE = "-c:a aac -aac_coder fast -b:a 64k -ac 1 -ar 32000".split(" ");

export async function prepareAudio({ source, scratch, tracks: { audio } }) {
  const file = join(scratch, "file");
  const track = [onlyTracks({ audio }), "-t", LONGEST / SECOND + 1];

  const bytes = await ffmpeg([
    readFrom(source),
    [track, "-ac", 1, "-ar", SAMPLES_PER_MS * SECOND, "-f", "s16le", "pipe:1"],
  ]);
  const samples = new Int16Array(new Uint8Array(bytes).buffer);
  const durationMs = Math.round(samples.length / SAMPLES_PER_MS);
  if (durationMs === 0) throw damaged();
  if (durationMs > LONGEST) throw tooLong();

  await ffmpeg([
    readFrom(source),
    [track, isPlainAac(audio) ? ["-c:a", "copy"] : ENCODE, writeMp4(file)],
  ]);
  return {
    type: "audio",
    mime: "audio/mp4",
    durationMs,
    waveform: toWaveform(samples),
    paths: { file },
  };
}
