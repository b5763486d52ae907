import assert from "node:assert/strict";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { get } from "node:http";
import { dirname } from "node:path";
import { describe, test } from "node:test";
import { request, startServer, useServer } from "#testing";
import { newCertificate, visitSecurely } from "../../../testing/certificate.js";
import { readConfig } from "../config.js";
import { digest } from "../ids.js";
import { demandEncryption } from "./encryption.js";

const PUBLIC_URL = "https://chat.example.org";

test("it serves HTTPS and WSS, and takes up a renewed certificate but not a broken one", async (t) => {
  const files = newCertificate();
  const server = await startServer({ ...files, LOG_LEVEL: "silent" });
  t.after(() => server.stop());
  const { token } = await server.person("Ada");
  const visit = () => visitSecurely(server.url, files.TLS_CERT_FILE, token);
  const served = { status: 200, greeting: "ready" };
  assert.deepEqual(await visit(), served);

  newCertificate(dirname(files.TLS_CERT_FILE));
  await assert.rejects(visit(), /certificate/);
  server.parts.http.reloadCertificate();
  assert.deepEqual(await visit(), served);

  writeFileSync(files.TLS_KEY_FILE, "half written");
  server.parts.http.reloadCertificate();
  assert.deepEqual(await visit(), served);
});

test("a key that is not the certificate's stops the start", async () => {
  const mixed = {
    ...newCertificate(),
    TLS_KEY_FILE: newCertificate().TLS_KEY_FILE,
  };
  await assert.rejects(
    startServer(mixed),
    /must be a readable PEM certificate and its key/,
  );
});

test("plain HTTP is for this machine only", () => {
  const check = (env) => () => demandEncryption(readConfig(env));
  for (const HOST of [
    "0.0.0.0",
    "::",
    "192.168.1.20",
    "127.0.0.1.example.org",
  ]) {
    assert.throws(check({ HOST }), /TLS_CERT_FILE.*TRUST_PROXY/s);
    assert.doesNotThrow(check({ HOST, PUBLIC_URL, TRUST_PROXY: "10.0.0.1" }));
    assert.doesNotThrow(check({ HOST, TLS_CERT_FILE: "a", TLS_KEY_FILE: "b" }));
  }
  for (const HOST of ["localhost", "127.0.0.1", "::1"])
    assert.doesNotThrow(check({ HOST }));
});

describe("who is calling", () => {
  const ONE_ATTEMPT = { RATE_LIMIT_SCALE: "0.005", LOG_LEVEL: "silent" };
  const direct = useServer(ONE_ATTEMPT);
  const proxied = useServer({
    ...ONE_ATTEMPT,
    PUBLIC_URL,
    TRUST_PROXY: "127.0.0.0/30",
  });

  async function attemptsFrom(server, addresses) {
    const statuses = [];
    for (const address of addresses) {
      const { status } = await request(server.url, "POST", "/auth/session", {
        body: { token: "unknown", codeVerifier: digest("") },
        headers: { "x-forwarded-for": address },
      });
      statuses.push(status);
    }
    return statuses;
  }

  test("is taken from a declared proxy, and from nobody else", async () => {
    const addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.1"];
    assert.deepEqual(await attemptsFrom(proxied, addresses), [401, 401, 429]);
    assert.deepEqual(await attemptsFrom(direct, addresses), [401, 429, 429]);
  });

  test(
    "must be the proxy, once there is one",
    { skip: process.platform !== "linux" },
    async () => {
      const callFrom = async (localAddress) =>
        (
          await once(get(`${proxied.url}/health`, { localAddress }), "response")
        )[0].resume();
      assert.equal((await callFrom("127.0.0.2")).statusCode, 200);
      await assert.rejects(callFrom("127.0.0.9"), { code: "ECONNRESET" });
    },
  );

  test("makes no difference to the security headers", async () => {
    for (const path of ["/health", "/me", "/auth/provider", "/nothing"]) {
      const { headers } = await request(direct.url, "GET", path);
      const policy = headers.get("content-security-policy").split(";");
      for (const rule of [
        "default-src 'self'",
        "script-src 'self'",
        "frame-ancestors 'none'",
      ])
        assert.ok(policy.includes(rule), `${path}: ${rule}`);
      assert.equal(
        headers.get("strict-transport-security"),
        "max-age=31536000",
      );
      assert.equal(headers.get("x-content-type-options"), "nosniff");
    }
  });
});
