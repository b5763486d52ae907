import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";

const FOLDER = new URL("migrations/", import.meta.url);

async function getMigrations() {
  const names = await readdir(FOLDER);
  const load = async (name) => [
    name.replace(".js", ""),
    await import(new URL(name, FOLDER)),
  ];
  return Object.fromEntries(await Promise.all(names.map(load)));
}

/** Applies the pending migrations, all in one transaction. */
export async function migrate(db) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) throw error;
}
