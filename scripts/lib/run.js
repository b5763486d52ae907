import { execFile, spawnSync } from "node:child_process";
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

/** Runs Node once with each list of arguments, side by side, and shows each one's output when it ends. */
export async function runNodeTogether(argumentLists, env) {
  const options = {
    cwd: ROOT,
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  };
  const runOne = (args) =>
    new Promise((resolve) =>
      execFile(process.execPath, args, options, (error, ...output) =>
        process.stdout.write(output.join(""), () => resolve(error)),
      ),
    );
  const errors = await Promise.all(argumentLists.map(runOne));
  if (errors.some(Boolean)) process.exit(1);
}
