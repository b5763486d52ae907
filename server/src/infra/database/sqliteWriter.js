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
  /** The first has the turn, and the others wait for it. */
  const turns = [];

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

  function endTurn() {
    turns.shift();
    turns[0]?.(endTurn);
  }

  /** Resolves, once every earlier turn has ended, to the function that ends this one. */
  const takeTurn = () =>
    new Promise((begin) => turns.push(begin) === 1 && begin(endTurn));

  /** One request outside any transaction. The worker keeps the order, so its turn is over once it is made. */
  function askAlone(...request) {
    if (turns.length === 0) return ask(...request);
    return takeTurn().then(() => {
      const answer = ask(...request);
      endTurn();
      return answer;
    });
  }

  const learned = new Set();

  /** Statements go by number and values as JSON, which cross between threads faster than objects do. */
  async function commitTogether(queries) {
    for (const { number, sql } of queries) {
      if (!learned.has(number)) ask("learn", number, sql);
      learned.add(number);
    }
    const bound = queries.map(({ number, parameters }) => [number, parameters]);
    return JSON.parse(await askAlone("together", JSON.stringify(bound)));
  }

  async function close() {
    await takeTurn();
    await ask("close");
    await worker.terminate();
  }

  return { ask, askAlone, commitTogether, takeTurn, close };
}
