/** Real servers in this process, each on its own port and data. */
import { readConfig } from "../src/infra/config.js";
import { newId } from "../src/infra/ids.js";
import { createServer } from "../src/main.js";
import { actAs } from "./client.js";
import { createTestClock } from "./clock.js";
import { temporaryFolder } from "./machine.js";
import { createDatabase } from "./postgres.js";

/**
 * Settings for a server with no data. It has a database of its own in TEST_POSTGRES_URL and a prefix
 * of its own in TEST_REDIS_URL; without them it runs on SQLite and the in-process bus.
 */
export async function newSettings(overrides = {}) {
  const { TEST_POSTGRES_URL, TEST_REDIS_URL = "" } = process.env;
  return {
    PORT: "0",
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: TEST_POSTGRES_URL
      ? await createDatabase(TEST_POSTGRES_URL)
      : "",
    REDIS_URL: TEST_REDIS_URL,
    REDIS_PREFIX: `${newId()}:`,
    ...overrides,
  };
}

/** A second node of the same installation is `startServer({ settings: first.settings })`. */
export async function startServer({
  settings,
  clock = createTestClock(),
  ...overrides
} = {}) {
  const server = {
    settings: settings ?? (await newSettings(overrides)),
    clock,

    async start() {
      const PORT = server.url ? new URL(server.url).port : "0";
      const { parts, listen, close } = await createServer({
        config: readConfig({ ...server.settings, PORT }),
        clock,
      });
      Object.assign(server, { parts, stop: close, url: await listen() });
    },

    async restart() {
      await server.stop();
      await server.start();
    },

    /** Someone signed in without the cost of hashing a password. The same `subject` is the same person. */
    person: async (displayName, subject = newId()) =>
      actAs(
        server,
        await server.parts.accounts.sessions.open({
          issuer: "test",
          subject,
          displayName,
        }),
      ),

    people: (...names) => Promise.all(names.map((name) => server.person(name))),
  };
  await server.start();
  return server;
}
