import { once } from "node:events";
import { Refusal } from "../errors.js";

const READS = ["GET", "HEAD"];

/**
 * Returns `drain()`, which turns new requests away and resolves once every write in progress has
 * been answered. Reads are not waited for: a client asks again, and a paused video would never end.
 */
export function createDrain(app) {
  const writes = new Set();
  let isDraining = false;

  app.addHook("onRequest", async ({ method }, reply) => {
    if (isDraining) {
      reply.header("connection", "close");
      throw new Refusal(
        503,
        "unavailable",
        "The server is restarting. Try again in a moment.",
      );
    }
    if (READS.includes(method)) return;
    writes.add(reply.raw);
    reply.raw.once("close", () => writes.delete(reply.raw));
  });

  return function drain() {
    isDraining = true;
    return Promise.allSettled([...writes].map((write) => once(write, "close")));
  };
}
