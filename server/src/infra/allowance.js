/** A token bucket: `burst` actions at once, refilled at `perSecond`. */
export class Allowance {
  constructor({ burst, perSecond }, scale = 1) {
    this.burst = burst * scale;
    this.perMs = (perSecond * scale) / 1000;
    this.left = this.burst;
    this.checkedAt = 0;
  }

  /** Takes one action's worth, and says whether there was one. */
  take(now) {
    this.left = Math.min(
      this.burst,
      this.left + Math.max(0, now - this.checkedAt) * this.perMs,
    );
    this.checkedAt = now;
    if (this.left < 1) return false;
    this.left -= 1;
    return true;
  }
}
