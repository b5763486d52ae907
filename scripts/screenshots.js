/** Retakes the README's picture from the running app, with the demo's sample groups. */
import { join } from "node:path";
import { getReady } from "./lib/ready.js";
import { ROOT } from "./lib/run.js";

await getReady(["chromium"]);
const { chromium } = await import("@playwright/test");
const { default: sharp } = await import("sharp");
const { FRAME_MS } = await import("#protocol/voice/frame");
const { startServer } = await import("#testing");
const { BROWSER, PHONE, signInAs } = await import("../e2e/support/browser.js");
const { button } = await import("../e2e/support/steps.js");
const { addSamples } = await import("./lib/samples.js");

const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [390, 780, 20].map((points) => points * SCALE);
const ANIMATIONS_END_MS = 1500;

const server = await startServer();
const { visitor, links } = await addSamples(server);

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

async function capture(words) {
  await page.getByText(words).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(ANIMATIONS_END_MS);
  screens.push(
    await sharp(await page.screenshot())
      .composite([{ input: corners, blend: "dest-in" }])
      .png()
      .toBuffer(),
  );
}

await page.goto(server.url);
await capture("4 here");
await button(page, /^Lake trip/).tap();
await capture("general");
await button(page, /^general/).tap();
await button(page, /^Jump to the latest/).tap();
await capture("save me a seat");
await button(page, "Back").tap();
await button(page, "Join voice room").tap();
setInterval(links.Fox.speak, FRAME_MS);
await capture("4 in voice");

await sharp(screens, {
  join: { across: screens.length, shim: GAP, background: "#0000" },
})
  .webp({ quality: 90 })
  .toFile(join(ROOT, "docs/screens.webp"));
await browser.close();
process.exit();
