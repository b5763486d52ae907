/** Stored files never change once written, so a name that is already there needs no second copy. */
import { createWriteStream } from "node:fs";
import { mkdir, open, readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

/** The store's only folder is its scratch space, which is left out. */
export async function listFiles(folder) {
  await mkdir(folder, { recursive: true });
  const entries = await readdir(folder, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

async function listMissing(from, to) {
  const present = new Set(await listFiles(to));
  return (await listFiles(from)).filter((name) => !present.has(name));
}

/** The copy gets its name only once it is whole and on disk. */
async function copyFile(from, to) {
  const source = await open(from);
  const partial = `${to}.partial`;
  await pipeline(
    source.createReadStream(),
    createWriteStream(partial, { flush: true }),
  );
  await rename(partial, to);
}

export async function copyNewFiles(from, to) {
  for (const name of await listMissing(from, to)) {
    await copyFile(join(from, name), join(to, name)).catch((error) => {
      const wasJustDeleted =
        error.code === "ENOENT" && error.syscall === "open";
      if (!wasJustDeleted) throw error;
    });
  }
}

export async function dropDeletedFiles(from, to) {
  for (const name of await listMissing(to, from)) await rm(join(to, name));
}
