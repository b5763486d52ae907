/** Retakes the README's picture from the running app, with the demo's sample groups. */
import { join } from "node:path";
import { getReady } from "./lib/ready.js";
import { ROOT } from "./lib/run.js";

await getReady(["chromium"]);
const { chromium } = await import("@playwright/test");
const { default: sharp } = await import("sharp");
const { startServer } = await import("#testing");
const { BROWSER, PHONE, signInAs } = await import("../e2e/support/browser.js");
const { addSamples } = await import("./lib/samples.js");

const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [390, 780, 20].map((points) => points * SCALE);
const ANIMATIONS_END_MS = 1500;

const server = await startServer();
const { visitor, groups } = await addSamples(server);
const [{ id, channelId }] = groups;

const browser = await chromium.launch(BROWSER);
const device = {
  ...PHONE,
  viewport: { width: 390, height: 780 },
  deviceScaleFactor: SCALE,
  serviceWorkers: "allow",
  permissions: ["notifications"],
};
const page = await signInAs(
  await browser.newContext(device),
  server.url,
  visitor,
);

const corners = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="45" /></svg>`,
);
const screens = [];
for (const path of [
  "/",
  `/g/${id}`,
  `/g/${id}/c/${channelId}`,
  `/g/${id}/voice`,
]) {
  await page.goto(server.url + path);
  await page.waitForTimeout(ANIMATIONS_END_MS);
  screens.push(
    await sharp(await page.screenshot())
      .composite([{ input: corners, blend: "dest-in" }])
      .png()
      .toBuffer(),
  );
}

await sharp(screens, {
  join: { across: screens.length, shim: GAP, background: "#0000" },
})
  .webp({ quality: 90 })
  .toFile(join(ROOT, "docs/screens.webp"));
await browser.close();
process.exit();
