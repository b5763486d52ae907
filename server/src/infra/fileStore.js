/** Stored files, by key, in a folder. The interface asks for nothing that an object store lacks. */
import {
  copyFile,
  mkdir,
  mkdtemp,
  open,
  readdir,
  rename,
  rm,
  stat,
  statfs,
} from "node:fs/promises";
import { join } from "node:path";

const erase = (path) => rm(path, { recursive: true, force: true });

async function flushToDisk(path) {
  const handle = await open(path, "r+");
  await handle.sync().finally(() => handle.close());
}

export async function openFileStore({ mediaDir: folder }) {
  // On the store's own disk, so that keeping a prepared file is a rename.
  const scratchFolder = join(folder, "incoming");
  await mkdir(scratchFolder, { recursive: true });
  const pathOf = (key) => join(folder, encodeURIComponent(key));

  return {
    /** Runs `work` with an empty folder to prepare files in, which is gone afterwards. */
    async withScratch(work) {
      const scratch = await mkdtemp(join(scratchFolder, "work-"));
      try {
        return await work(scratch);
      } finally {
        await erase(scratch);
      }
    },

    /** Removes the scratch folders that a killed server left behind. */
    async clearScratchBefore(time) {
      for (const name of await readdir(scratchFolder)) {
        const path = join(scratchFolder, name);
        const found = await stat(path).catch(() => null);
        if (found?.mtimeMs < time) await erase(path);
      }
    },

    async keep(key, scratchPath) {
      await flushToDisk(scratchPath);
      await rename(scratchPath, pathOf(key));
    },

    /** Resolves to `{ size, read(range), close() }`; a stream from `read` closes the file itself. */
    async open(key) {
      const handle = await open(pathOf(key));
      return {
        size: (await handle.stat()).size,
        read: (range) => handle.createReadStream(range),
        close: () => handle.close(),
      };
    },

    async freeBytes() {
      const { bavail, bsize } = await statfs(folder);
      return bavail * bsize;
    },

    copyOut: (key, scratchPath) => copyFile(pathOf(key), scratchPath),
    remove: (key) => erase(pathOf(key)),
  };
}
