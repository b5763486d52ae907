/** A clock that runs like the real one, and that a test can also move forward. */
export function createTestClock() {
  const timers = new Set();
  let offset = 0;
  const now = () => Date.now() + offset;

  function arm(timer) {
    clearTimeout(timer.handle);
    const fire = () => timers.delete(timer) && timer.action();
    timer.handle = setTimeout(fire, Math.max(0, timer.dueAt - now())).unref();
  }

  return {
    now,

    after(ms, action) {
      const timer = { dueAt: now() + ms, action };
      timers.add(timer);
      arm(timer);
      return () => timers.delete(timer) && clearTimeout(timer.handle);
    },

    /** Jumps ahead. What has come due runs on the event loop's next turns, earliest first. */
    advance(ms) {
      offset += ms;
      for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt))
        arm(timer);
    },
  };
}
