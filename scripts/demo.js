/** The real server on a throwaway folder, with sample groups to look at. */
import { getReady } from "./lib/ready.js";

await getReady();
const { serve } = await import("../server/src/cli/serve.js");
const { temporaryFolder } = await import("../server/testing/machine.js");
const { addSamples } = await import("./lib/samples.js");

const server = await serve({
  ...process.env,
  DATA_DIR: temporaryFolder(),
  DATABASE_URL: "",
  REDIS_URL: "",
});
const { visitor } = await addSamples(server);
console.log(
  `Sign in as "${visitor.username}" with the password "${visitor.password}". All of it is deleted when this stops.`,
);
