import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { before, describe, it } from "node:test";
import { temporaryFolder } from "#testing";
import { ROOT } from "../../scripts/lib/run.js";

describe("prebuild", () => {
  // In a copy, since prebuild rewrites package.json.
  const copy = temporaryFolder();
  const app = join(copy, "app");
  const read = (path) => readFileSync(join(app, path), "utf8");

  before(() => {
    cpSync(join(ROOT, "app"), app, {
      recursive: true,
      filter: (path) => !/app\/(android|ios|node_modules)$/.test(path),
    });
    symlinkSync(join(ROOT, "node_modules"), join(copy, "node_modules"));
    execFileSync("npx", ["expo", "prebuild", "--no-install"], {
      cwd: app,
      stdio: "pipe",
    });
  });

  it("makes an Android project that opens our links", () => {
    assert.match(
      read("android/app/src/main/AndroidManifest.xml"),
      /android:scheme="groupchat"/,
    );
  });

  it("makes an iOS project that opens our links", () => {
    assert.match(
      read("ios/GroupChat/Info.plist"),
      /<string>groupchat<\/string>/,
    );
  });
});
