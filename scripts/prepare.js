/** npm runs this after installing the checkout, before packing it, and when it is installed from git. */
import { resolve } from "node:path";
import { notePackagesInstalled } from "./lib/packages.js";
import { ROOT, run } from "./lib/run.js";
import { ensureWebApp } from "./lib/webApp.js";

const { npm_command: command, INIT_CWD: startedIn, NODE_ENV } = process.env;
const isInstallInCheckout =
  ["ci", "install"].includes(command) &&
  `${resolve(startedIn)}/`.startsWith(ROOT);

run("npx", ["patch-package", "--error-on-fail"]);
if (!isInstallInCheckout) await ensureWebApp();
// npm sets this when it leaves out the development packages.
else if (NODE_ENV !== "production") await notePackagesInstalled();
