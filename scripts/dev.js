/** The server and Metro, both reloading on change, behind one address so that the web app's cookie works. */
import { spawn } from "node:child_process";
import { createServer } from "node:http";
import { join } from "node:path";
import { ensurePackages } from "./lib/packages.js";
import { ensurePrograms } from "./lib/programs.js";
import { EXPO_ENV, ROOT } from "./lib/run.js";

ensurePrograms(["ffmpeg"]);
await ensurePackages();
const { createProxyServer } = await import("httpxy");
const { freePort } = await import("../server/testing/machine.js");

const { PORT = "3000", HOST = "127.0.0.1", METRO_PORT = "8081" } = process.env;
const apiPort = String(await freePort());

const start = (args, cwd, env, stdio) =>
  spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio,
  });
const children = [
  start(
    ["--watch", "--watch-preserve-output", "server/bin/group-chat.js"],
    ROOT,
    { PORT: apiPort, HOST: "127.0.0.1" },
    ["ignore", "ignore", "inherit"],
  ),
  start(
    [join(ROOT, "node_modules/expo/bin/cli"), "start", "--port", METRO_PORT],
    join(ROOT, "app"),
    EXPO_ENV,
    "inherit",
  ),
];
process.on("exit", () => children.forEach((child) => child.kill()));
for (const child of children) child.on("exit", () => process.exit());
for (const signal of ["SIGINT", "SIGTERM"])
  process.on(signal, () => process.exit());

const METRO_PATH =
  /^\/(assets|hot|message|symbolicate|_expo)\b|^[^?]*\.(bundle|map|png|ico|js|webmanifest)\b/;
const SERVER_PAGE = /^\/(auth|console|media)\b/;

function targetOf({ url, headers }) {
  const isScreen =
    headers.accept?.includes("text/html") && !SERVER_PAGE.test(url);
  return {
    target: `http://127.0.0.1:${isScreen || METRO_PATH.test(url) ? METRO_PORT : apiPort}`,
  };
}

const proxy = createProxyServer();
createServer((request, response) =>
  proxy
    .web(request, response, targetOf(request))
    .catch(() => response.destroy()),
)
  .on("upgrade", (request, socket, head) =>
    proxy
      .ws(request, socket, targetOf(request), head)
      .catch(() => socket.destroy()),
  )
  .listen(PORT, HOST, () =>
    console.log(`Open http://${HOST}:${PORT}, and not Metro's own address.`),
  );
