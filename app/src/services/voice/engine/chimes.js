/** The soft sounds of arriving and leaving: two plucked notes, rising or falling. */
import { SAMPLE_RATE } from "#protocol/voice/frame";
import { samplesIn } from "./samples";

export const CHIME_MS = 320;

const NOTE_GAP = samplesIn(80);
const ATTACK = samplesIn(8);
const LOUDNESS = 0.07;
const [G4, D5] = [392, 587.33];

function chime(...pitches) {
  const samples = new Float32Array(samplesIn(CHIME_MS));
  pitches.forEach((pitch, note) => {
    const ringing = samples.subarray(note * NOTE_GAP);
    for (let at = 0; at < ringing.length; at++) {
      const swell = Math.min(1, at / ATTACK) * (1 - at / ringing.length) ** 3;
      const wave = Math.sin((2 * Math.PI * pitch * at) / SAMPLE_RATE);
      ringing[at] += LOUDNESS * swell * wave;
    }
  });
  return samples;
}

export const arrivalChime = () => chime(G4, D5);
export const departureChime = () => chime(D5, G4);
