import { SECOND } from "#protocol/limits";
import { TICK_MS } from "./device/tick";

const DEAD_AFTER_TICKS = SECOND / TICK_MS;
const MAX_REBUILDS = 2;

/** Keeps a device's microphone as it is wanted, one change at a time, and rebuilds it when it goes dead. */
export class Microphone {
  /** Resolves once the last change has been made. */
  settled;
  #wanted = null;
  #running = null;
  #silentTicks = 0;
  #rebuilds = 0;
  #heardAt = null;
  #hasGap = false;

  /** `onGap(ms)` says how long it was off. `onProblem` gets "denied" or "failed", after which it stays off. */
  constructor({ device, onStarted, onGap, onProblem }) {
    Object.assign(this, { device, onStarted, onGap, onProblem });
    this.settled = device.ready.catch(() => {});
  }

  /** `{ inputId }` to turn it on, or null. */
  want(wanted) {
    if (JSON.stringify(wanted) === JSON.stringify(this.#wanted)) return;
    this.#rebuilds = 0;
    this.#changeTo(wanted);
  }

  #changeTo(wanted) {
    this.#wanted = wanted;
    this.settled = this.settled
      .then(() => this.#apply())
      .catch((error) => this.#giveUp(error.isDenied ? "denied" : "failed"));
  }

  async #apply() {
    const wanted = this.#wanted;
    if (wanted === this.#running) return;
    if (this.#running) {
      this.#running = null;
      await this.device.stopMicrophone();
    }
    if (!wanted) return;
    this.#hasGap = true;
    await this.device.startMicrophone(wanted.inputId);
    this.#running = wanted;
    this.#silentTicks = 0;
    this.onStarted();
  }

  #giveUp(problem) {
    if (!this.#wanted) return;
    this.#changeTo(null);
    this.onProblem(problem);
  }

  noteSamples() {
    const now = Date.now();
    if (this.#hasGap && this.#heardAt !== null) this.onGap(now - this.#heardAt);
    this.#hasGap = false;
    this.#heardAt = now;
    this.#silentTicks = this.#rebuilds = 0;
  }

  /** Silence is counted in ticks and not by the clock, which would blame it for a busy thread. */
  tick() {
    if (!this.#running || this.#running !== this.#wanted) return;
    if (++this.#silentTicks <= DEAD_AFTER_TICKS) return;
    if (this.#rebuilds++ < MAX_REBUILDS) this.#changeTo({ ...this.#wanted });
    else this.#giveUp("failed");
  }
}
