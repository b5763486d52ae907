import { getReady } from "./lib/ready.js";

await getReady();
const { runCommand } = await import("../server/src/cli/index.js");
await runCommand(["serve", ...process.argv.slice(2)]);
