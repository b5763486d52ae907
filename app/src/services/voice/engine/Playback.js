import { readFrames } from "#protocol/voice/frame";
import { Receiver } from "./Receiver";
import { measureLevel, samplesIn } from "./samples";

const CHIME_LEAD = samplesIn(20);

/** Sound is still leaving the device, and crossing the room, this long after its place in the mix. */
const ECHO_LIFE = samplesIn(250);

/** The hush after someone's last word is sent too, and is too faint to echo. */
const FAINTEST_ECHOING_LEVEL = 77;

/** What a device plays: everyone's voices and the chimes. */
export class Playback {
  #receivers = new Map();
  #echoEnd = 0;

  /** `volumeOf(slot)` is 0 for a slot that is not to be heard. `onLate` runs when a frame is lost. */
  constructor({ mix, device, volumeOf, onLate }) {
    Object.assign(this, { mix, device, volumeOf, onLate });
  }

  /** Whether the microphone may be hearing what was played. */
  get isEchoing() {
    return this.device.position() < this.#echoEnd;
  }

  receive(bytes) {
    const now = this.device.position();
    if (now === null) return;
    for (const frame of readFrames(bytes)) {
      const { slot } = frame;
      const volume = this.volumeOf(slot);
      if (volume === 0) continue;
      if (!this.#receivers.has(slot)) this.#receivers.set(slot, new Receiver());
      const sound = this.#receivers.get(slot).receive(frame, now, volume);
      if (sound) this.#play(sound.position, sound.samples);
      else this.onLate();
    }
  }

  chime(samples) {
    const now = this.device.position();
    if (now !== null) this.#play(now + CHIME_LEAD, samples);
  }

  #play(position, samples) {
    this.mix.add(position, samples);
    this.device.onMixed(position, samples.length);
    if (this.device.echoes && measureLevel(samples) >= FAINTEST_ECHOING_LEVEL)
      this.#echoEnd = Math.max(
        this.#echoEnd,
        position + samples.length + ECHO_LIFE,
      );
  }

  /** Keeps the timing of only these slots. Whoever takes another comes with a clock of their own. */
  keepOnly(slots) {
    for (const slot of this.#receivers.keys())
      if (!slots.includes(slot)) this.#receivers.delete(slot);
  }
}
