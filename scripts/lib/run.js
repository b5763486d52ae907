import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Expo's tools otherwise ask its servers for version checks and report usage. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command in view of the person, and ends this process if it fails. */
export function run(command, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
    // npm and npx are batch files there.
    shell: process.platform === "win32" && command.startsWith("np"),
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
