/** The main thread's end of the SQLite worker. */
import { once } from "node:events";
import { Worker } from "node:worker_threads";

export async function startWriter(path) {
  const worker = new Worker(new URL("sqliteWorker.js", import.meta.url), {
    workerData: { path },
  });
  await once(worker, "message");

  const unanswered = [];
  let unsent = [];
  let lastTurn = Promise.resolve();

  worker.on("message", (answers) => {
    for (const { result, error } of answers) {
      const { resolve, reject } = unanswered.shift();
      if (error) reject(Object.assign(new Error(error.message), error));
      else resolve(result);
    }
  });

  function flush() {
    worker.postMessage(unsent);
    unsent = [];
  }

  /** Requests made in one tick travel together and run in order. */
  const ask = (...request) =>
    new Promise((resolve, reject) => {
      unanswered.push({ resolve, reject });
      if (unsent.push(request) === 1) process.nextTick(flush);
    });

  /** Resolves, once every earlier turn has ended, to the function that ends this one. */
  const takeTurn = () =>
    new Promise((begin) => {
      lastTurn = lastTurn.then(() => new Promise(begin));
    });

  /** One request in a turn of its own. */
  async function askAlone(...request) {
    const endTurn = await takeTurn();
    return ask(...request).finally(endTurn);
  }

  async function close() {
    await takeTurn();
    await ask("close");
    await worker.terminate();
  }

  return { ask, askAlone, takeTurn, close };
}
