/** Work that repeats for as long as the server runs. A run never overlaps the one before it. */
export function createJobs({ db, clock, log }) {
  const cancels = new Map();
  const running = new Set();
  let isStopped = false;

  function repeat(ms, job, isOurTurn) {
    if (isStopped) return;
    const start = async () => {
      const run = Promise.resolve()
        .then(isOurTurn)
        .then((isOurs) => isOurs && job())
        .catch((error) =>
          log.error({ err: error, job: job.name }, "job failed"),
        );
      running.add(run);
      await run;
      running.delete(run);
      repeat(ms, job, isOurTurn);
    };
    cancels.set(job, clock.after(ms, start));
  }

  /** The first node to write a period's number has it. The database decides, since Redis may forget. */
  const claim = (name, period) =>
    db
      .insertInto("jobRuns")
      .values({ name, period })
      .onConflict((conflict) =>
        conflict
          .column("name")
          .doUpdateSet({ period })
          .where("jobRuns.period", "!=", period),
      )
      .returning("name")
      .executeTakeFirst();

  async function close() {
    isStopped = true;
    for (const cancel of cancels.values()) cancel();
    await Promise.all(running);
  }

  return {
    every: (ms, job) => repeat(ms, job, () => true),

    /** For work on shared data: one node runs it in each period. The function's name identifies the job. */
    everyOnOneNode: (ms, job) =>
      repeat(ms, job, () => claim(job.name, Math.floor(clock.now() / ms))),

    close,
  };
}
