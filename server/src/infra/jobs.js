/** Work that repeats for as long as the server runs. A run never overlaps the one before it. */
export function createJobs({ clock, log }) {
  const cancels = new Map();
  const running = new Set();
  let isStopped = false;

  function every(ms, job) {
    if (isStopped) return;
    const start = async () => {
      const run = Promise.resolve()
        .then(job)
        .catch((error) =>
          log.error({ err: error, job: job.name }, "job failed"),
        );
      running.add(run);
      await run;
      running.delete(run);
      every(ms, job);
    };
    cancels.set(job, clock.after(ms, start));
  }

  async function close() {
    isStopped = true;
    for (const cancel of cancels.values()) cancel();
    await Promise.all(running);
  }

  return { every, close };
}
