/** npm runs this after installing the checkout, before packing it, and when it is installed from git. */
import { resolve } from "node:path";
import { ROOT, run } from "./lib/run.js";
import { ensureWebApp } from "./lib/webApp.js";

const { npm_command: command, INIT_CWD: startedIn } = process.env;
const isInstallInCheckout =
  ["ci", "install"].includes(command) &&
  `${resolve(startedIn)}/`.startsWith(ROOT);

run("npx", ["patch-package", "--error-on-fail"]);
if (!isInstallInCheckout) await ensureWebApp();
