import { FRAME_MS } from "#protocol/voice/frame";

const HANGOVER_FRAMES = 300 / FRAME_MS;
const ABOVE_NOISE = 10;
const LOWEST_NOISE = 62;

/** The floor drops at once and climbs slowly, so speech with its pauses never lifts it but a fan does. */
const CLIMB_PER_FRAME = 0.08;

/** Tells speech from the room's noise, one frame's level at a time. */
export class Gate {
  /** Whether the last frame itself was speech, and not the hangover after it. */
  isVoiced = false;
  #noise = LOWEST_NOISE;
  #hangover = 0;

  /** Says whether the frame is worth sending. */
  hear(level) {
    const lowest = Math.min(level, this.#noise + CLIMB_PER_FRAME);
    this.#noise = Math.max(LOWEST_NOISE, lowest);
    this.isVoiced = level > this.#noise + ABOVE_NOISE;
    this.#hangover = this.isVoiced
      ? HANGOVER_FRAMES
      : Math.max(0, this.#hangover - 1);
    return this.#hangover > 0;
  }
}
