/** The stages of `npm test`, longest first. Each resolves to whether it passed. */
import { execFile } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import PQueue from "p-queue";
import { startPostgres } from "../../server/testing/postgres.js";
import { startRedis } from "../../server/testing/redis.js";
import { EXPO_ENV, ROOT } from "./run.js";

const PROCESSES_PER_STAGE = 3;

const cores = new PQueue({ concurrency: availableParallelism() });

/** Runs Node when a core is free, and shows its output in one piece when it ends. */
function runNode(args, { cwd = ROOT, env, priority = 0 } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity };
  const run = () =>
    new Promise((resolve) =>
      execFile(process.execPath, args, options, (error, ...output) =>
        process.stdout.write(output.join(""), () => resolve(!error)),
      ),
    );
  return cores.add(run, { priority });
}

const allPass = async (runs) => (await Promise.all(runs)).every(Boolean);

const tool = (path) => join(ROOT, "node_modules", path);

function runTestsIn(folders, options) {
  const files = folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith(".test.js"))
      .map((name) => join(folder, name))
      .sort(),
  );
  const runShare = (_, share) =>
    runNode(
      [
        "--test-reporter=spec",
        "scripts/lib/runTestFiles.js",
        ...files.filter((_, index) => index % PROCESSES_PER_STAGE === share),
      ],
      options,
    );
  return allPass(Array.from({ length: PROCESSES_PER_STAGE }, runShare));
}

export const STAGES = {
  app: () =>
    runNode([tool("jest/bin/jest.js")], {
      cwd: join(ROOT, "app"),
      env: EXPO_ENV,
    }),

  builds: () => runTestsIn(["e2e/builds"], { env: EXPO_ENV }),

  async postgres() {
    const [postgres, redis] = [await startPostgres(), await startRedis()];
    const hasPassed = await runTestsIn(["server"], {
      env: { TEST_POSTGRES_URL: postgres.url, TEST_REDIS_URL: redis.url },
      // The shorter stages have queued while the engines started.
      priority: 1,
    });
    postgres.stop();
    await redis.stop();
    return hasPassed;
  },

  server: () => runTestsIn(["server", "protocol"]),

  lint: () =>
    allPass([
      runNode([tool("eslint/bin/eslint.js"), "--max-warnings=0", "."]),
      runNode([tool("prettier/bin/prettier.cjs"), "--check", "."]),
      runNode(["scripts/docs.js", "--check"]),
    ]),

  async browser() {
    const play = (...options) =>
      runNode([tool("@playwright/test/cli.js"), "test", ...options]);
    const hasPassed = await play("--grep-invert=@sound");
    // Sound that is short of CPU breaks up, so the tests that judge it run one at a time.
    const alone = ["--workers=1", "--output=test-results/sound"];
    return (await play("--grep=@sound", ...alone)) && hasPassed;
  },
};
