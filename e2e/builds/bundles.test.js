import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { temporaryFolder } from "#testing";
import { ROOT } from "../../scripts/lib/run.js";

test("the Android and iOS bundles export, with the phone's adapters and no test code", () => {
  const output = temporaryFolder();
  const options = [
    "--platform",
    "android",
    "--platform",
    "ios",
    "--no-bytecode",
    "--no-minify",
    "--output-dir",
    output,
  ];
  execFileSync("npx", ["expo", "export", ...options], {
    cwd: join(ROOT, "app"),
    stdio: "pipe",
  });

  const { fileMetadata } = JSON.parse(
    readFileSync(join(output, "metadata.json")),
  );
  for (const platform of ["android", "ios"]) {
    const bundle = readFileSync(
      join(output, fileMetadata[platform].bundle),
      "utf8",
    );
    assert.ok(
      bundle.includes("AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY"),
      `${platform} keeps its token in the keychain`,
    );
    assert.ok(
      !bundle.includes("StandInSocket"),
      `${platform} ships no stand-in`,
    );
  }
});
