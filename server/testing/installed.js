import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { signUp } from "./client.js";
import { startProcess } from "./process.js";
import { newPhoto } from "./storedData.js";

/** Checks the package as npm installed it in `folder`: no Expo, and a command that serves the API and the app. */
export async function checkInstalled(folder) {
  assert.ok(!existsSync(join(folder, "node_modules/expo")));
  const command = join(folder, "node_modules/.bin/group-chat");
  assert.match(String(execFileSync(command, ["--help"])), /backup/);
  const server = await startProcess(
    { PORT: "0", DATA_DIR: join(folder, "data") },
    [command],
  );

  try {
    const page = await fetch(`${server.url}/settings`, {
      headers: { accept: "text/html" },
    });
    const script = await fetch(
      server.url + /src="(.*?)"/.exec(await page.text())[1],
    );
    assert.deepEqual(
      [script.status, script.headers.get("cache-control")],
      [200, "public, max-age=31536000, immutable"],
    );
    assert.ok(script.headers.has("content-encoding"));
    assert.match(
      await (await fetch(`${server.url}/auth/provider`)).text(),
      /Start from the app/,
    );

    const ada = await signUp(server, "Ada");
    assert.equal((await ada.makeGroup()).name, "Trip");
    assert.equal(
      (await ada.call("POST", "/media", await newPhoto())).state,
      "ready",
    );
  } finally {
    await server.stop();
  }
}
