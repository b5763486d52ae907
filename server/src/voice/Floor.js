import { endsSpurt, levelOf, startsSpurt } from "#protocol/voice/frame";
import { MAX_HEARD } from "#protocol/voice/limits";

/** A spurt whose last frame never came is over after this long. */
const SPURT_TIMEOUT = 400;

/** Loudness is the recent peak, so that a breath between words does not cost the floor. */
const FADE_PER_FRAME = 0.1;

/** Cutting in mid-spurt is audible, so it takes a voice that is clearly louder. */
const MID_SPURT_LEAD = 6;

/** Who is speaking in a room, by slot, and which of them are forwarded. */
export class Floor {
  #talkers = new Map();
  #heard = new Set();

  /** `onChange` runs when someone starts or stops speaking. */
  constructor(onChange) {
    this.onChange = onChange;
  }

  get isSilent() {
    return this.#talkers.size === 0;
  }

  isSpeaking(slot) {
    return this.#talkers.has(slot);
  }

  /** Takes a slotted frame, and says whether to forward it. */
  admit(slotted, now) {
    const slot = slotted[0];
    const isNew = !this.#talkers.has(slot);
    if (isNew) this.#talkers.set(slot, { loudness: 0, heardAt: now });

    const talker = this.#talkers.get(slot);
    talker.heardAt = now;
    talker.loudness = Math.max(
      levelOf(slotted, 1),
      talker.loudness - FADE_PER_FRAME,
    );
    const isHeard =
      this.#heard.has(talker) ||
      this.#contest(talker, isNew || startsSpurt(slotted, 1));

    if (endsSpurt(slotted, 1)) this.dismiss(slot);
    else if (isNew) this.onChange();
    return isHeard;
  }

  #contest(talker, isStarting) {
    if (this.#heard.size === MAX_HEARD) {
      const quietest = [...this.#heard].reduce((one, other) =>
        other.loudness < one.loudness ? other : one,
      );
      const lead = talker.loudness - quietest.loudness;
      if (lead <= (isStarting ? 0 : MID_SPURT_LEAD)) return false;
      this.#heard.delete(quietest);
    }
    this.#heard.add(talker);
    return true;
  }

  dismiss(slot) {
    this.#heard.delete(this.#talkers.get(slot));
    if (this.#talkers.delete(slot)) this.onChange();
  }

  dismissSilent(now) {
    for (const [slot, { heardAt }] of this.#talkers)
      if (now - heardAt > SPURT_TIMEOUT) this.dismiss(slot);
  }
}
