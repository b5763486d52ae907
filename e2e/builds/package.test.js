import { execFileSync } from "node:child_process";
import { cpSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { temporaryFolder } from "#testing";
import { ROOT } from "../../scripts/lib/run.js";
import { checkInstalled } from "../../server/testing/installed.js";

const SQLITE_BINARY =
  "node_modules/better-sqlite3/build/Release/better_sqlite3.node";

test("the packed file installs outside the checkout, without Expo, and serves the app", async () => {
  const folder = temporaryFolder();
  const npm = (cwd, ...args) =>
    execFileSync("npm", [...args, "--ignore-scripts", "--silent"], {
      cwd,
      encoding: "utf8",
    });
  const packed = npm(ROOT, "pack", "--pack-destination", folder)
    .trim()
    .split("\n")
    .at(-1);
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", "--prefer-offline", `./${packed}`);
  // Compiling SQLite again would add over a minute and prove nothing about our package.
  cpSync(join(ROOT, SQLITE_BINARY), join(folder, SQLITE_BINARY));

  await checkInstalled(folder);
});
