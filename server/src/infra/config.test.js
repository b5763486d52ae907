import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { readConfig, SETTINGS, SetupError } from "./config.js";

function complaintAbout(env) {
  try {
    readConfig(env);
  } catch (error) {
    assert.ok(error instanceof SetupError, error);
    return error.message;
  }
}

test("with no settings, it serves this machine from ./data", () => {
  const { host, port, dataDir, mediaDir } = readConfig({ PORT: "" });
  assert.deepEqual(
    [host, port, dataDir, mediaDir],
    ["127.0.0.1", 3000, `${process.cwd()}/data`, `${process.cwd()}/data/media`],
  );
});

test("settings work as people type them", () => {
  const { publicOrigin, proxies, needsInvite } = readConfig({
    PUBLIC_URL: " https://Chat.Example.org/ ",
    TRUST_PROXY: "127.0.0.1, 10.0.0.0/24 ::1",
    SIGN_UP: "Invite",
  });
  assert.deepEqual(
    [publicOrigin, proxies, needsInvite],
    ["https://chat.example.org", ["127.0.0.1", "10.0.0.0/24", "::1"], true],
  );
});

test("a wrong setting is named, with what would be right", () => {
  for (const [env, complaint] of [
    [{ PORT: "eighty" }, /^PORT must be a whole number from 0 to 65535\.$/],
    [{ SIGN_UP: "closed" }, /^SIGN_UP must be one of: open, invite\.$/],
    [{ RATE_LIMIT_SCALE: "0" }, /^RATE_LIMIT_SCALE must be above 0/],
    [{ PUBLIC_URL: "chat.example.org" }, /^PUBLIC_URL must look like https:/],
    [{ PUBLIC_URL: "http://chat.example.org" }, /must start with https:/],
    [{ PUBLIC_URL: "https://example.org/chat" }, /must have no path/],
    [{ TRUST_PROXY: "true" }, /^TRUST_PROXY must list addresses/],
    [{ TRUST_PROXY: "127.0.0.1" }, /^TRUST_PROXY needs PUBLIC_URL/],
    [{ TLS_CERT_FILE: "cert.pem" }, /^TLS_CERT_FILE needs TLS_KEY_FILE/],
    [{ OIDC_ISSUER: "https://login.example.org" }, /needs OIDC_CLIENT_ID/],
  ])
    assert.match(complaintAbout(env), complaint);
});

test("every fault is reported at once, without repeating a password", () => {
  const complaint = complaintAbout({
    PORT: "-1",
    DATABASE_URL: "mysql://me:hunter2@localhost/chat",
  });
  assert.match(complaint, /^PORT .*\nDATABASE_URL [^\n]*$/);
  assert.doesNotMatch(complaint, /hunter2/);
});

test("the hosting page lists every setting", () => {
  const page = readFileSync(
    new URL("../../../docs/hosting.md", import.meta.url),
    "utf8",
  );
  assert.deepEqual(
    Object.keys(SETTINGS).filter((name) => !page.includes(`\`${name}\``)),
    [],
  );
});
