import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

const cleanUps = [];
process.once("exit", () =>
  cleanUps.toReversed().forEach((cleanUp) => cleanUp()),
);

/** Runs a synchronous clean-up when this process ends, latest first. */
export const atExit = (cleanUp) => void cleanUps.push(cleanUp);

/** A folder that is removed when this process ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), "group-chat-"));
  atExit(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** For programs that cannot listen on port 0 and say what they got. */
export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}
