import { readFile } from "node:fs/promises";
import { SetupError } from "../config.js";
import { connectDatabase, engineFor } from "../database/index.js";
import {
  listApplied,
  loadMigrations,
  migrate,
  refuseNewer,
} from "../database/migrate.js";
import { layoutOf } from "./backUp.js";
import { copyNewFiles, listFiles } from "./mediaFiles.js";
import { listTables, loadTable } from "./tables.js";

const damaged = (detail) =>
  new SetupError(`The backup is damaged, and nothing was restored: ${detail}.`);

const readManifest = (backup) =>
  readFile(backup.manifest, "utf8")
    .then(JSON.parse)
    .catch(() => {
      throw new SetupError(
        `That is not a finished backup: ${backup.manifest} cannot be read.`,
      );
    });

async function loadTables(tx, backup, manifest) {
  for (const table of await listTables(tx)) {
    const count = await loadTable(tx, backup.tables, table).catch((error) => {
      const isUnreadable =
        error instanceof SyntaxError || error.code === "ENOENT";
      throw isUnreadable ? damaged(`${table.name} cannot be read`) : error;
    });
    if (count !== manifest.rows[table.name])
      throw damaged(`${table.name} lacks rows`);
  }
}

/** Fills an empty installation from a backup of this release or an older one. Resolves to the manifest. */
export async function restore({ config, log }, folder) {
  const backup = layoutOf(folder);
  const manifest = await readManifest(backup);
  const migrations = await loadMigrations();
  refuseNewer(manifest.migrations, migrations);
  if ((await listFiles(backup.media)).length < manifest.files)
    throw damaged("media files are missing");

  // The rows go in straight after the last migration that they knew, so later ones convert them,
  // and the migrations' one transaction makes the whole restore all or nothing.
  const { inAnyOrder } = await engineFor(config);
  const lastKnown = manifest.migrations.at(-1);
  async function up(tx) {
    await migrations[lastKnown].up(tx);
    await inAnyOrder(tx, () => loadTables(tx, backup, manifest));
    await copyNewFiles(backup.media, config.mediaDir);
  }

  const db = await connectDatabase(config, log);
  try {
    if ((await listApplied(db)).length > 0)
      throw new SetupError(
        "There is already data here, and it was left untouched. Restore into a new DATA_DIR or a new PostgreSQL database.",
      );
    await migrate(db, { ...migrations, [lastKnown]: { up } });
  } finally {
    await db.destroy();
  }
  return manifest;
}
