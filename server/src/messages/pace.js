/**
 * Gathers items for `work`, which runs at once after a quiet spell and then rests for `restMs`.
 * Runs never overlap. `close` does what is still waiting, with no rest.
 */
export function createPace({ clock, log, restMs, work }) {
  let waiting = [];
  let running = null;
  let cancelRest = null;

  async function runWaiting() {
    const items = waiting;
    waiting = [];
    try {
      if (items.length > 0) await work(items);
    } catch (error) {
      log.error({ err: error, work: work.name }, "paced work failed");
    }
  }

  async function runAndRest() {
    await runWaiting();
    cancelRest = clock.after(restMs, () => {
      running = waiting.length > 0 ? runAndRest() : null;
    });
  }

  return {
    add(item) {
      waiting.push(item);
      running ??= runAndRest();
    },

    async close() {
      await running;
      cancelRest?.();
      running = Promise.resolve();
      await runWaiting();
    },
  };
}
