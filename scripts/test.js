/** `npm test` runs every stage; `npm test -- lint server` runs only those named. */
import { ensurePackages } from "./lib/packages.js";
import { ensurePrograms } from "./lib/programs.js";
import { ensureWebApp } from "./lib/webApp.js";

ensurePrograms([
  "ffmpeg",
  "chromium",
  "initdb",
  "redis-server",
  "espeak-ng",
  "caddy",
  "openssl",
]);
await ensurePackages();
const { STAGES } = await import("./lib/testStages.js");

const chosen =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (chosen.some((name) => !STAGES[name])) {
  console.error(`The stages are: ${Object.keys(STAGES).join(", ")}.`);
  process.exit(1);
}

const failed = [];

async function runStage(name) {
  console.log(`== ${name}`);
  const hasPassed = await STAGES[name]();
  if (!hasPassed) failed.push(name);
  console.log(
    `== ${name} ${hasPassed ? "passed" : "FAILED"}, ${Math.round(process.uptime())} s in`,
  );
}

const hasBrowser = chosen.includes("browser");
if (hasBrowser || chosen.includes("builds")) await ensureWebApp();
await Promise.all(chosen.filter((name) => name !== "browser").map(runStage));
// Sound is played and recorded in real time, so the browsers get the machine to themselves.
if (hasBrowser) await runStage("browser");

if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(", ")}.`);
  process.exitCode = 1;
}
