/**
 * One Kysely over SQLite or PostgreSQL. Both give back booleans as booleans,
 * bigints as numbers and json columns parsed; write a json column with `toJson`.
 */
import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { Kysely } from "kysely";
import { SetupError } from "../config.js";
import { listApplied, loadMigrations, migrate } from "./migrate.js";

export const toJson = JSON.stringify;

export const isUniqueViolation = ({ code }) =>
  [
    "23505",
    "SQLITE_CONSTRAINT_UNIQUE",
    "SQLITE_CONSTRAINT_PRIMARYKEY",
  ].includes(code);

/** Each engine exports `createDialect`, `openSnapshot` and `inAnyOrder`. */
export const engineFor = ({ databaseUrl }) =>
  databaseUrl ? import("./postgres.js") : import("./sqlite.js");

/** The database as it stands, with no migration applied. */
export async function connectDatabase(config, log) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const { createDialect } = await engineFor(config);
  const db = new Kysely({ dialect: createDialect(config, log) });
  try {
    await pingDatabase(db);
  } catch ({ message, code }) {
    await db.destroy();
    const setting = config.databaseUrl ? "DATABASE_URL" : "DATA_DIR";
    throw new SetupError(
      `The database in ${setting} cannot be opened (${message || code}).`,
    );
  }
  return db;
}

/** For the operator's commands, which must not mistake a wrong setting for a new installation. */
export async function connectExisting(config, log) {
  if (config.databaseUrl || existsSync(config.dataDir)) {
    const db = await connectDatabase(config, log);
    if ((await listApplied(db)).length > 0) return db;
    await db.destroy();
  }
  throw new SetupError(
    `There is no data in ${config.databaseUrl ? "DATABASE_URL" : config.dataDir}. Give this command the server's own settings, as with --settings.`,
  );
}

export const pingDatabase = (db) =>
  db.selectNoFrom((eb) => eb.lit(1).as("one")).execute();

export async function openDatabase(config, log) {
  const db = await connectDatabase(config, log);
  try {
    await migrate(db, await loadMigrations());
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
