import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { signUp, startProcess, temporaryFolder } from "#testing";
import { ROOT } from "../../scripts/lib/run.js";

const SQLITE_BINARY =
  "node_modules/better-sqlite3/build/Release/better_sqlite3.node";

test("the packed file installs outside the checkout, without Expo, and serves the app", async (t) => {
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

  assert.ok(!existsSync(join(folder, "node_modules/expo")));
  const server = await startProcess(
    { PORT: "0", DATA_DIR: join(folder, "data") },
    [join(folder, "node_modules/.bin/group-chat")],
  );
  t.after(() => server.stop());

  const page = await (
    await fetch(`${server.url}/settings`, { headers: { accept: "text/html" } })
  ).text();
  const script = await fetch(server.url + /src="(.*?)"/.exec(page)[1]);
  assert.deepEqual(
    [script.status, script.headers.get("cache-control")],
    [200, "public, max-age=31536000, immutable"],
  );
  assert.ok(script.headers.has("content-encoding"));
  assert.equal((await (await signUp(server, "Ada")).makeGroup()).name, "Trip");
});
