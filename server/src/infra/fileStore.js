/** Stored files, by key, in a folder. The interface asks for nothing that an object store lacks. */
import { createReadStream } from "node:fs";
import { mkdir, open, rename, rm, stat } from "node:fs/promises";
import { join } from "node:path";

async function flushToDisk(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export async function openFileStore({ dataDir }) {
  const folder = join(dataDir, "media");
  const scratchFolder = join(folder, "incoming");
  await mkdir(scratchFolder, { recursive: true });
  const pathOf = (key) => join(folder, encodeURIComponent(key));

  return {
    /** Where files are prepared: on the store's own disk, so that keeping one is a rename. */
    scratchFolder,

    async keep(key, scratchPath) {
      await flushToDisk(scratchPath);
      await rename(scratchPath, pathOf(key));
    },

    read: (key, range) => createReadStream(pathOf(key), range),
    sizeOf: async (key) => (await stat(pathOf(key))).size,
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
