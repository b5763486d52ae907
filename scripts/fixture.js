/** Writes `fixtures/<version>`: what this release leaves on a server and in a browser, for later ones to open. */
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { chromium, expect } from "@playwright/test";
import { startServer } from "#testing";
import { BROWSER, PHONE, signInAs } from "../e2e/support/browser.js";
import { chatPath, say } from "../e2e/support/steps.js";
import { backUp } from "../server/src/infra/backup/backUp.js";
import { addSample, setupFor } from "../server/testing/storedData.js";
import { ROOT } from "./lib/run.js";
import { ensureWebApp } from "./lib/webApp.js";

const UNSENT = "Written while the server was away";

const { version } = JSON.parse(readFileSync(join(ROOT, "package.json")));
const folder = join(ROOT, "fixtures", version);
const save = (name, data) =>
  writeFileSync(join(folder, name), `${JSON.stringify(data, null, 2)}\n`);

await ensureWebApp();
const server = await startServer();
const { zoe, group } = await addSample(server);
const texts = (await zoe.history(group.channelId)).map(({ text }) => text);

const browser = await chromium.launch(BROWSER);
const page = await signInAs(await browser.newContext(PHONE), server.url, zoe);
const readStorage = () => page.evaluate("JSON.stringify(localStorage)");
await page.goto(server.url + chatPath(group));
await expect.poll(readStorage, { timeout: 60_000 }).toContain("Who brings");
await server.stop();
await say(page, UNSENT);
await expect.poll(readStorage).toContain(UNSENT);
const storage = JSON.parse(await readStorage());
await browser.close();

rmSync(folder, { recursive: true, force: true });
await backUp(setupFor(server.settings), join(folder, "server"));
save("device.json", storage);
save("facts.json", {
  origin: server.url,
  person: {
    id: zoe.id,
    username: zoe.username,
    password: zoe.password,
    token: zoe.token,
  },
  group: { id: group.id, channelId: group.channelId },
  texts,
  unsent: UNSENT,
});
console.log(`Wrote ${folder}.`);
