/** Runs the test files named on the command line in one process, which loads and warms the server's code once. */
import { describe } from "node:test";
import { pathToFileURL } from "node:url";

for (const file of process.argv.slice(2))
  describe(file, () => import(pathToFileURL(file)));
