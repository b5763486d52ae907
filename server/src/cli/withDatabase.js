import { systemClock as clock } from "../infra/clock.js";
import { readConfig } from "../infra/config.js";
import { connectExisting } from "../infra/database/index.js";
import { loadMigrations, migrate } from "../infra/database/migrate.js";
import { createLog } from "../infra/log.js";

export function readSetup() {
  const config = readConfig(process.env);
  return { config, clock, log: createLog(config) };
}

/** Runs an operator's task on the server's data, whether or not the server is running. */
export async function withDatabase(task) {
  const setup = readSetup();
  const db = await connectExisting(setup.config, setup.log);
  try {
    await migrate(db, await loadMigrations());
    return await task({ ...setup, db });
  } finally {
    await db.destroy();
  }
}
