/** Tells the service worker which files make up this build of the web app. */
import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, sep } from "node:path";

const LIST = "offline-files.js";
const NEEDED = /\.(html|js|css|ttf|png|webmanifest)$/;

/** The list's bytes change with any file's, which is what makes browsers install the new build. */
export async function writeOfflineFiles(folder) {
  const names = (await readdir(folder, { recursive: true }))
    .filter((name) => NEEDED.test(name))
    .filter((name) => ![LIST, "service-worker.js"].includes(name))
    .sort();
  const hash = createHash("sha256");
  for (const name of names) hash.update(await readFile(join(folder, name)));

  const offline = {
    version: hash.digest("hex").slice(0, 16),
    paths: names.map((name) => encodeURI(`/${name.replaceAll(sep, "/")}`)),
  };
  await writeFile(
    join(folder, LIST),
    `self.OFFLINE = ${JSON.stringify(offline)};\n`,
  );
}
