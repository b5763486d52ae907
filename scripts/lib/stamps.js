/** Skips a slow step when the files that it was made from have not changed. */
import { createHash } from "node:crypto";
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.js";

const filesUnder = (path) =>
  statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path)).flatMap((name) =>
        filesUnder(join(path, name)),
      )
    : [path];

function fingerprint(inputs) {
  const hash = createHash("sha256");
  const files = inputs
    .filter((path) => existsSync(join(ROOT, path)))
    .flatMap(filesUnder);
  for (const file of files.filter((name) => !name.includes(".test.")))
    hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest("hex");
}

export async function whenStale({ stamp, inputs }, make) {
  const path = join(ROOT, stamp);
  const wanted = fingerprint(inputs);
  if (existsSync(path) && readFileSync(path, "utf8") === wanted) return;
  await make();
  writeFileSync(path, wanted);
}
