import { ensurePackages } from "./lib/packages.js";
import { ensureWebApp } from "./lib/webApp.js";

await ensurePackages();
await ensureWebApp();
