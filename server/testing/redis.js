/** A throwaway Redis on a free loopback port. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { findProgram } from "../../scripts/lib/programs.js";
import { atExit, freePort, temporaryFolder } from "./machine.js";

async function readiness(child) {
  for await (const line of createInterface({ input: child.stdout }))
    if (line.includes("Ready to accept connections")) return;
  throw new Error("Redis ended before it was ready.");
}

/** `stop()` kills it, and `start()` brings it back empty on the same port. */
export async function startRedis() {
  const port = await freePort();
  const options = ["--bind", "127.0.0.1", "--port", port, "--save", ""];
  const cwd = temporaryFolder();
  let child, exited;

  const redis = {
    url: `redis://127.0.0.1:${port}`,

    async start() {
      child = spawn(findProgram("redis-server"), options, {
        cwd,
        stdio: ["ignore", "pipe", "inherit"],
      });
      exited = once(child, "exit");
      await readiness(child);
      child.stdout.resume().unref();
      child.unref();
    },

    async stop() {
      child.ref();
      child.kill("SIGKILL");
      await exited;
    },
  };
  atExit(() => child.kill("SIGKILL"));
  await redis.start();
  return redis;
}
