/** A server as its own process, started as an operator would, for tests that kill or measure it. */
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { atExit } from "./machine.js";

export const BIN = fileURLToPath(
  new URL("../bin/group-chat.js", import.meta.url),
);

async function addressFrom(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error("The server ended before it was ready.");
}

export async function startProcess(
  settings,
  command = [process.execPath, BIN],
) {
  const server = {
    settings,

    async start() {
      const env = {
        ...process.env,
        ...settings,
        ...(server.url && { PORT: new URL(server.url).port }),
      };
      server.child = spawn(command[0], [...command.slice(1), "serve"], {
        env,
        stdio: ["ignore", "pipe", "inherit", "ipc"],
      });
      server.exited = once(server.child, "exit");
      server.url = await addressFrom(server.child);
      server.child.stdout.pipe(process.stderr, { end: false });
    },

    async stop(signal = "SIGTERM") {
      server.child.kill(signal);
      await server.exited;
    },
  };
  atExit(() => server.child.kill("SIGKILL"));
  await server.start();
  return server;
}

/** Runs one of the operator's commands to its end, and resolves to `{ code, output }`. */
export const runCommand = (settings, ...args) =>
  new Promise((resolve) => {
    const env = { ...process.env, ...settings };
    execFile(process.execPath, [BIN, ...args], { env }, (error, out, errors) =>
      resolve({ code: error?.code ?? 0, output: out + errors }),
    );
  });
