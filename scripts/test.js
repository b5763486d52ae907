/** `npm test` runs every stage; `npm test -- lint server` runs only those named. */
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { ensurePackages } from "./lib/packages.js";
import { ensurePrograms } from "./lib/programs.js";
import { EXPO_ENV, ROOT, run, runNodeTogether } from "./lib/run.js";
import { ensureWebApp } from "./lib/webApp.js";

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith(".test.js"))
      .map((name) => join(folder, name)),
  );

const SHARES = 3;

const runNodeTests = (files, env) =>
  runNodeTogether(
    Array.from({ length: SHARES }, (_, share) => [
      "--test-reporter=spec",
      "scripts/lib/runTestFiles.js",
      ...files.toSorted().filter((_, index) => index % SHARES === share),
    ]),
    env,
  );

const STAGES = {
  lint: () =>
    runNodeTogether([
      ["node_modules/eslint/bin/eslint.js", "--max-warnings=0", "."],
      ["node_modules/prettier/bin/prettier.cjs", "--check", "."],
      ["scripts/docs.js", "--check"],
    ]),

  server: () => runNodeTests(testsIn("protocol", "server")),

  async postgres() {
    const { startPostgres } = await import("../server/testing/postgres.js");
    const { startRedis } = await import("../server/testing/redis.js");
    const [postgres, redis] = [await startPostgres(), await startRedis()];
    await runNodeTests(testsIn("server"), {
      TEST_POSTGRES_URL: postgres.url,
      TEST_REDIS_URL: redis.url,
    });
    postgres.stop();
    await redis.stop();
  },

  app: () => run("npx", ["jest"], { cwd: join(ROOT, "app"), env: EXPO_ENV }),

  async browser() {
    await ensureWebApp();
    run("npx", ["playwright", "test"]);
  },

  async builds() {
    await ensureWebApp();
    await runNodeTests(testsIn("e2e/builds"), EXPO_ENV);
  },
};

const chosen =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (chosen.some((name) => !STAGES[name])) {
  console.error(`The stages are: ${Object.keys(STAGES).join(", ")}.`);
  process.exit(1);
}

ensurePrograms([
  "ffmpeg",
  "chromium",
  "initdb",
  "redis-server",
  "espeak-ng",
  "caddy",
  "openssl",
]);
await ensurePackages();
for (const name of chosen) {
  const startedAt = Date.now();
  console.log(`\n== ${name}`);
  await STAGES[name]();
  console.log(
    `== ${name} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`,
  );
}
