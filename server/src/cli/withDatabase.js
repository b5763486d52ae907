import { systemClock as clock } from "../infra/clock.js";
import { readConfig } from "../infra/config.js";
import { openDatabase } from "../infra/database/index.js";
import { createLog } from "../infra/log.js";

/** Runs an operator's task on the server's data, whether or not the server is running. */
export async function withDatabase(task) {
  const config = readConfig(process.env);
  const db = await openDatabase(config, createLog(config));
  try {
    return await task({ db, config, clock });
  } finally {
    await db.destroy();
  }
}
