/** Child processes that work on pictures, one picture each. They start on demand and end when idle. */
import { fork } from "node:child_process";
import { MINUTE } from "#protocol/limits";
import { Refusal } from "../../infra/errors.js";
import { damaged, tooSlow } from "../refusals.js";
import { paceOf, yieldToServer } from "./pace.js";

const PROGRAM = new URL("pictureWorker.js", import.meta.url);
const IDLE_LIFE = 2 * MINUTE;

function start(pace) {
  const worker = fork(PROGRAM, {
    execArgv: [],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  yieldToServer(worker, pace);
  return worker;
}

/** Resolves to the worker's answer. A worker that gives none is ended. */
function ask(worker, request, { timeLimit, signal }) {
  const listeners = {};
  let timer, onAbort;
  return new Promise((resolve, reject) => {
    const giveUp = (reason) => {
      worker.kill("SIGKILL");
      reject(reason);
    };
    onAbort = () => giveUp(signal.reason);
    if (signal?.aborted) return onAbort();
    signal?.addEventListener("abort", onAbort);
    timer = setTimeout(() => giveUp(tooSlow()), timeLimit);
    Object.assign(listeners, {
      message: resolve,
      error: giveUp,
      exit: () => reject(damaged()),
    });
    for (const entry of Object.entries(listeners)) worker.on(...entry);
    worker.send(request);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener("abort", onAbort);
    for (const entry of Object.entries(listeners)) worker.off(...entry);
  });
}

export function createPictureWorkers() {
  const idleTimers = new Map();
  let isClosed = false;

  function wakeOne() {
    const worker = [...idleTimers.keys()].at(-1);
    clearTimeout(idleTimers.get(worker));
    idleTimers.delete(worker);
    return worker?.connected ? worker : null;
  }

  function retire(worker) {
    clearTimeout(idleTimers.get(worker));
    idleTimers.delete(worker);
    worker.kill();
  }

  return {
    /** Runs one of pictures.js's tasks. A queued one gets a worker of its own, since a lowered priority stays. */
    async run(task, input, { isQueued, signal } = {}) {
      const pace = paceOf(isQueued);
      const worker = (!isQueued && wakeOne()) || start(pace);
      const { result, refusal, failure } = await ask(
        worker,
        { task, input },
        { ...pace, signal },
      );
      if (isQueued || isClosed) retire(worker);
      else idleTimers.set(worker, setTimeout(retire, IDLE_LIFE, worker));

      if (refusal)
        throw new Refusal(refusal.status, refusal.code, refusal.message);
      if (failure) throw new Error(failure);
      return result;
    },

    close() {
      isClosed = true;
      for (const worker of idleTimers.keys()) retire(worker);
    },
  };
}
