import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { request, useServer } from "#testing";
import { readConfig } from "./config.js";

describe("bad input", () => {
  const server = useServer();

  it("answers a bad request with a reason", async () => {
    const ada = await server.person("Ada");
    const headers = {
      authorization: `Bearer ${ada.token}`,
      "content-type": "application/json",
    };
    const post = async (body) => {
      const response = await fetch(`${server.url}/groups`, {
        method: "POST",
        headers,
        body,
      });
      return [response.status, (await response.json()).error.message];
    };
    assert.deepEqual(await post("{"), [
      400,
      "The request's body is not valid JSON.",
    ]);
    assert.deepEqual(await post(`"${"x".repeat(600_000)}"`), [
      413,
      "That request is too large. The limit is 512 KB.",
    ]);
    assert.equal((await post("[]"))[0], 400);
    for (const path of ["/groups/not-an-id", "/no/such/route"])
      assert.equal(
        (await ada.attempt("GET", path)).body.error.code,
        "not_found",
      );
    assert.equal(
      (await ada.attempt("GET", "/groups/%zz")).body.error.code,
      "invalid",
    );
    assert.equal((await request(server.url, "GET", "/groups")).status, 401);
  });

  it("answers a malformed frame and keeps the connection", async () => {
    const link = await (await server.person("Ada")).connect();
    const frames = [
      "{",
      "null",
      "[]",
      '{"type":"nope"}',
      '{"type":{}}',
      '{"type":"read","channelId":5}',
    ];
    for (const frame of frames) link.socket.send(frame);
    link.socket.send(Buffer.from([1, 2, 3]));
    await link.settle();
    assert.deepEqual(
      link.all("error").map(({ error }) => error.code),
      frames.map(() => "invalid"),
    );
  });

  it("closes a connection for an oversized frame, and no other", async () => {
    const ada = await server.person("Ada");
    const { channelId } = await ada.makeGroup();
    const [careless, careful] = [await ada.connect(), await ada.connect()];
    careless.socket.send("x".repeat(600_000));
    assert.equal(await careless.closed, 1009);
    assert.equal((await careful.say(channelId, "fine")).status, "sent");
  });

  it("refuses a flood of events", async () => {
    const link = await (await server.person("Ada")).connect();
    for (let count = 0; count < 5000; count++) link.emit("nope");
    assert.ok(
      await link.expect("error", ({ error }) => error.code === "too_fast"),
    );
  });

  it("drops a connection that has gone silent", async () => {
    const link = await (await server.person("Ada")).connect();
    link.socket.pong = () => {};
    const ticking = setInterval(() => server.clock.advance(2000), 5);
    assert.equal(await link.closed.finally(() => clearInterval(ticking)), 1006);
  });

  it("listens on loopback by default, and names a setting that is wrong", () => {
    assert.equal(readConfig({}).host, "127.0.0.1");
    assert.throws(() => readConfig({ PORT: "eighty" }), /PORT/);
  });
});
