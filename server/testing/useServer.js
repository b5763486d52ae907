import { after, before } from "node:test";
import { startServer } from "./server.js";

/** One server for the tests of a file or a suite. */
export function useServer(options) {
  let running;
  before(async () => (running = await startServer(options)));
  after(() => running.stop());
  return new Proxy({}, { get: (_, key) => running[key] });
}
