/** Builds the web app into `web/`, from where the server serves it. */
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { writeOfflineFiles } from "./offlineFiles.js";
import { EXPO_ENV, ROOT, run } from "./run.js";
import { whenStale } from "./stamps.js";

const OUTPUT = join(ROOT, "web");
const SOURCES = [
  "index.js",
  "app.config.js",
  "babel.config.js",
  "metro.config.js",
  "assets",
  "plugins",
  "public",
  "src",
];
const INPUTS = [
  "package-lock.json",
  "protocol",
  "scripts/lib/offlineFiles.js",
  "scripts/lib/webApp.js",
  ...SOURCES.map((path) => `app/${path}`),
];

async function compress(path) {
  const bytes = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params }),
  );
}

/** Expo loads the code that screens share up front. `sharedCode.web.js` fetches it when it is needed. */
async function deferSharedCode() {
  const path = join(OUTPUT, "index.html");
  const page = await readFile(path, "utf8");
  await writeFile(
    path,
    page.replace(
      /<script src="([^"]*__common[^"]*)" defer><\/script>/,
      '<meta name="shared-code" content="$1" />',
    ),
  );
}

export const ensureWebApp = () =>
  whenStale({ stamp: "web/.built", inputs: INPUTS }, async () => {
    console.log("Building the web app.");
    run(
      "npx",
      ["expo", "export", "--platform", "web", "--output-dir", OUTPUT],
      { cwd: join(ROOT, "app"), env: EXPO_ENV },
    );
    await deferSharedCode();
    await writeOfflineFiles(OUTPUT);
    const names = await readdir(OUTPUT, { recursive: true });
    await Promise.all(
      names
        .filter((name) => /\.(js|css|ttf)$/.test(name))
        .map((name) => compress(join(OUTPUT, name))),
    );
  });
