/** Every deadline reads this clock, so that tests can hand in one that they move. */
export const systemClock = {
  now: () => Date.now(),

  /** Calls `action` once after `ms`, and returns a function that cancels it. */
  after(ms, action) {
    const timer = setTimeout(action, ms).unref();
    return () => clearTimeout(timer);
  },
};

/** Times are stored as milliseconds and leave the server as ISO 8601. */
export const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());
