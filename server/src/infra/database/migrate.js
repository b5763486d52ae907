import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";
import { SetupError } from "../config.js";

const FOLDER = new URL("migrations/", import.meta.url);

/** Every migration of this release, by name. */
export async function loadMigrations() {
  const names = await readdir(FOLDER);
  const load = async (name) => [
    name.replace(".js", ""),
    await import(new URL(name, FOLDER)),
  ];
  return Object.fromEntries(await Promise.all(names.map(load)));
}

/** The names of the migrations that a database has had, in order. */
export async function listApplied(db) {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === "kysely_migration")) return [];
  const rows = await db
    .selectFrom("kysely_migration")
    .select("name")
    .orderBy("name")
    .execute();
  return rows.map(({ name }) => name);
}

export function refuseNewer(applied, migrations) {
  if (applied.every((name) => name in migrations)) return;
  throw new SetupError(
    "This data is from a newer release of Group Chat Messenger, and was left untouched. Install that release, or restore an older backup.",
  );
}

/** Applies those that are pending, all in one transaction. */
export async function migrate(db, migrations) {
  refuseNewer(await listApplied(db), migrations);
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
