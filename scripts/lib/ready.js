import { ensurePackages } from "./packages.js";
import { ensurePrograms } from "./programs.js";
import { ensureWebApp } from "./webApp.js";

/** Everything that the product needs on a fresh machine, plus the `programs` of the task at hand. */
export async function getReady(programs = []) {
  ensurePrograms(["ffmpeg", ...programs]);
  await ensurePackages();
  await ensureWebApp();
}
