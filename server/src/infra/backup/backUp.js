/** A backup is a folder: `tables/`, `media/`, and `backup.json`, which is written last and so marks it whole. */
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { SetupError } from "../config.js";
import { connectExisting, engineFor } from "../database/index.js";
import { listApplied } from "../database/migrate.js";
import { copyNewFiles, dropDeletedFiles, listFiles } from "./mediaFiles.js";
import { listTables, writeTable } from "./tables.js";

export const layoutOf = (folder) => ({
  tables: join(folder, "tables"),
  media: join(folder, "media"),
  manifest: join(folder, "backup.json"),
});

/** It reads the data as it stands, without migrating it, so it is safe beside a server of any release. */
async function readStructure(config, log) {
  const db = await connectExisting(config, log);
  try {
    const tables = await listTables(db);
    return {
      migrations: await listApplied(db),
      tables: tables.map(({ name }) => name),
    };
  } finally {
    await db.destroy();
  }
}

/** Safe while the server runs. Resolves to the manifest. */
export async function backUp({ config, clock, log }, folder) {
  const { migrations, tables } = await readStructure(config, log);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new SetupError(`${folder} is not empty. Name a new folder.`);
  const backup = layoutOf(folder);
  await mkdir(backup.tables);

  // A file is stored before its row and deleted after it. Copying just before and just after the
  // snapshot therefore finds every row's file; the first pass only makes those two quick.
  const copyMedia = () => copyNewFiles(config.mediaDir, backup.media);
  await copyMedia();
  await dropDeletedFiles(config.mediaDir, backup.media);
  await copyMedia();

  const manifest = { takenAt: new Date(clock.now()), migrations, rows: {} };
  const snapshot = await (await engineFor(config)).openSnapshot(config);
  try {
    await copyMedia();
    for (const table of tables)
      manifest.rows[table] = await writeTable(
        backup.tables,
        table,
        snapshot.rowsOf(table),
      );
  } finally {
    await snapshot.close();
  }

  manifest.files = (await listFiles(backup.media)).length;
  await writeFile(backup.manifest, `${JSON.stringify(manifest, null, 2)}\n`, {
    flush: true,
  });
  return manifest;
}
