/**
 * Gathers work so that what arrives together is done together: one batch at a time, in order.
 * `process` takes the items and returns one result each; an Error result fails that item alone.
 */
export function createBatches({ maxSize, process }) {
  const waiting = [];
  let draining = null;

  async function drain() {
    while (waiting.length > 0) {
      await new Promise(setImmediate);
      const batch = waiting.splice(0, maxSize);
      const results = await process(batch.map(({ item }) => item)).catch(
        (error) => batch.map(() => error),
      );
      batch.forEach(({ resolve, reject }, index) => {
        const result = results[index];
        (result instanceof Error ? reject : resolve)(result);
      });
    }
    draining = null;
  }

  return {
    add: (item) =>
      new Promise((resolve, reject) => {
        waiting.push({ item, resolve, reject });
        draining ??= drain();
      }),
    settled: async () => draining,
  };
}
