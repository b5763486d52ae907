import assert from "node:assert/strict";
import { once } from "node:events";
import { request as openRequest } from "node:http";
import { test } from "node:test";
import { SECOND } from "#protocol/limits";
import {
  newSettings,
  request,
  signUp,
  startProcess,
  startServer,
  until,
} from "#testing";
import { newId } from "./ids.js";
import { serializers } from "./log.js";

async function start(t, settings) {
  const server = await startServer(settings);
  t.after(() => server.stop());
  const ada = await server.person("Ada");
  return { server, ada, group: await ada.makeGroup() };
}

/** A change of name whose body waits for `finish()`. Resolves once the server has begun on it. */
async function beginSlowWrite(server, { token }) {
  const write = openRequest(`${server.url}/me`, {
    method: "PATCH",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
    },
  });
  const outcome = once(write, "response").then(
    ([{ statusCode }]) => statusCode,
    ({ code }) => code,
  );
  const arrival = once(server.parts.http.app.server, "request");
  write.write('{"displayName":');
  await arrival;
  await request(server.url, "GET", "/health");
  return { outcome, finish: () => write.end('"Ada L"}') };
}

const untilDraining = (server) =>
  until(
    async () => (await request(server.url, "GET", "/health")).status === 503,
    "the drain",
  );

test("a stopping server takes nothing new, and answers what is under way", async (t) => {
  const { server, ada } = await start(t);
  const { sockets } = server.parts;
  let finishEvent;
  sockets.event({
    type: "slow",
    async handle(connection) {
      await new Promise((resolve) => (finishEvent = resolve));
      connection.send({ type: "slow.done" });
    },
  });
  const link = await ada.connect();
  link.emit("slow");
  await until(() => finishEvent);
  const write = await beginSlowWrite(server, ada);

  const stopped = server.stop();
  await untilDraining(server);
  await assert.rejects(ada.connect(), /503/);
  write.finish();
  assert.equal(await write.outcome, 200);
  finishEvent();
  assert.equal(await link.closed, 1001);
  assert.equal(link.all("slow.done").length, 1);
  await stopped;
});

test("a request that never ends delays the stop by 10 seconds only", async (t) => {
  const { server, ada } = await start(t);
  const write = await beginSlowWrite(server, ada);
  const stopped = server.stop();
  await untilDraining(server);
  server.clock.advance(10 * SECOND);
  await stopped;
  assert.equal(await write.outcome, "ECONNRESET");
});

test("connections past the limits are refused, until one closes", async (t) => {
  const { server, ada } = await start(t, {
    MAX_CONNECTIONS: "6",
    RATE_LIMIT_SCALE: "0.1",
  });
  const ben = await server.person("Ben");
  const links = await Promise.all([1, 2, 3, 4, 5].map(() => ada.connect()));
  await assert.rejects(ada.connect(), /429/);
  await ben.connect();
  await assert.rejects(ben.connect(), /503/);
  links[0].socket.close();
  await until(() => ben.connect().catch(() => null), "room");
});

test("a client that stops reading is dropped, and holds up nobody", async (t) => {
  const { server, ada } = await start(t);
  const { sockets, access } = server.parts;
  const stalled = await ada.connect();
  const [connection] = sockets.connections;
  const reading = await ada.connect();
  stalled.socket.pause();

  let mostHeld = 0;
  await until(async () => {
    access.audience.toUser(ada.id, {
      type: "filler",
      text: "x".repeat(2 ** 19),
    });
    await reading.settle();
    mostHeld = Math.max(mostHeld, connection.backlog);
    return !sockets.connections.has(connection);
  }, "the drop");
  assert.ok(mostHeld < 5 * 2 ** 20);
  assert.equal(sockets.connections.size, 1);
});

test("the fullest log holds no password, token, invite code, search or message, and SIGTERM ends cleanly", async () => {
  const server = await startProcess(await newSettings({ LOG_LEVEL: "debug" }));
  let log = "";
  server.child.stdout
    .unpipe()
    .on("data", (data) => (log += data))
    .resume();

  const ada = await signUp(server, "Ada");
  const { code, channelId } = await ada.makeGroup();
  await (await ada.connect()).say(channelId, "private words");
  await ada.post(channelId, "private words");
  await ada.attempt("POST", `/channels/${newId()}/messages`, {
    text: "private words",
  });
  for (const path of [`/invites/${code}`, `/i/${code}`, "/explore?q=private"])
    await ada.attempt("GET", path);
  await Promise.all([once(server.child, "close"), server.stop()]);

  assert.equal(server.child.exitCode, 0);
  assert.match(log, /"route":"\/invites\/:code"/);
  for (const secret of [ada.password, ada.token, code, "private"])
    assert.ok(!log.includes(secret), secret);
});

test("an error is logged without the row or command that its driver attached", () => {
  const error = Object.assign(new Error("not null"), {
    code: "23502",
    detail: "Failing row: private",
  });
  assert.match(JSON.stringify(serializers.err(error)), /^(?!.*private).*23502/);
});
