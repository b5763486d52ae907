/**
 * One Kysely over SQLite or PostgreSQL. Both give back booleans as booleans,
 * bigints as numbers and json columns parsed; write a json column with `toJson`.
 */
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { Kysely } from "kysely";
import { migrate } from "./migrate.js";

export const toJson = JSON.stringify;

export const isUniqueViolation = ({ code }) =>
  [
    "23505",
    "SQLITE_CONSTRAINT_UNIQUE",
    "SQLITE_CONSTRAINT_PRIMARYKEY",
  ].includes(code);

async function dialectFor({ databaseUrl, dataDir }, log) {
  if (databaseUrl)
    return (await import("./postgres.js")).postgresDialect(databaseUrl, log);
  return (await import("./sqlite.js")).sqliteDialect(
    join(dataDir, "chat.sqlite"),
  );
}

export async function openDatabase(config, log) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const db = new Kysely({ dialect: await dialectFor(config, log) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
