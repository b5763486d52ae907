import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { Redis } from "ioredis";
import { pino } from "pino";
import { createTestClock, freePort, until } from "#testing";
import { startRedis } from "../../../testing/redis.js";
import { SetupError } from "../config.js";
import { openBus } from "./index.js";

const LEASE = 60_000;
const log = pino({ level: "silent" });
const clock = createTestClock();

let redis;
before(async () => (redis = await startRedis()));
after(() => redis.stop());

async function open(t, redisUrl, redisPrefix = "test:") {
  const bus = await openBus({ config: { redisUrl, redisPrefix }, clock, log });
  t.after(() => bus.close());
  return bus;
}

async function listen(bus, topic) {
  const heard = [];
  const stop = await bus.subscribe(topic, (payload) => heard.push(payload));
  return { heard, stop };
}

function countBreaks(bus) {
  const breaks = { count: 0 };
  bus.onBreak(() => (breaks.count += 1));
  return breaks;
}

/** Each opens a publisher and a subscriber. */
const SIDES = {
  "in process": async (t) => Array(2).fill(await open(t)),
  "on Redis": async (t) => [await open(t, redis.url), await open(t, redis.url)],
};

for (const [side, openPair] of Object.entries(SIDES)) {
  describe(`the bus ${side}`, () => {
    test("delivers data and bytes once, in order, to their topic alone", async (t) => {
      const [from, to] = await openPair(t);
      const [own, there] = [await listen(from, "a"), await listen(to, "a")];
      const elsewhere = await listen(to, "b");
      const sent = [{ text: "é🏕️", no: null }, Buffer.from([0, 255]), [1, 2]];

      for (const payload of sent) from.publish("a", payload);
      assert.deepEqual(own.heard, sent);
      await until(() => there.heard.length === sent.length);
      to.publish("a", "last");
      await until(() => own.heard.includes("last"));

      assert.deepEqual(own.heard, [...sent, "last"]);
      assert.deepEqual(there.heard, [...sent, "last"]);
      assert.deepEqual(elsewhere.heard, []);
    });

    test("one listener leaving a topic does not silence another, or the next", async (t) => {
      const [from, to] = await openPair(t);
      const [first, second] = [await listen(to, "a"), await listen(to, "a")];
      first.stop();
      from.publish("a", 1);
      await until(() => second.heard.length > 0);
      second.stop();
      const third = await listen(to, "a");
      from.publish("a", 2);
      await until(() => third.heard.length > 0);

      assert.deepEqual([first.heard, second.heard], [[], [1]]);
    });

    test("a lease lasts while it is renewed, and ends by the clock or on release", async (t) => {
      const [{ leases, nodeId }, other] = await openPair(t);
      const holder = () => other.leases.holderOf("room");
      assert.equal(await holder(), null);

      assert.equal(await leases.claim("room", LEASE), nodeId);
      clock.advance(LEASE / 2);
      await leases.claim("room", LEASE);
      clock.advance(LEASE / 2);
      assert.equal(await holder(), nodeId);
      clock.advance(LEASE / 2);
      assert.equal(await holder(), null);

      await leases.claim("room", LEASE);
      await leases.release("room");
      assert.equal(await holder(), null);
    });
  });
}

describe("between nodes", () => {
  const openPair = SIDES["on Redis"];

  test("one node wins a lease, and the other can neither release it nor take it early", async (t) => {
    const buses = await openPair(t);
    const [holderId, seenByOther] = await Promise.all(
      buses.map(({ leases }) => leases.claim("race", LEASE)),
    );
    assert.equal(seenByOther, holderId);

    const loser = buses.find(({ nodeId }) => nodeId !== holderId);
    await loser.leases.release("race");
    assert.equal(await loser.leases.claim("race", LEASE), holderId);
    clock.advance(LEASE);
    assert.equal(await loser.leases.claim("race", LEASE), loser.nodeId);
  });

  test("a node hears itself while Redis is away, and all hear of the break when it is back", async (t) => {
    const [from, to] = await openPair(t);
    const breaks = [from, to].map(countBreaks);
    await redis.stop();

    const [own, there] = [await listen(from, "a"), await listen(to, "a")];
    from.publish("a", "lost");
    assert.deepEqual(own.heard, ["lost"]);
    await assert.rejects(from.leases.claim("room", LEASE));

    await redis.start();
    await until(() => breaks.every(({ count }) => count > 0));
    await until(() => (from.publish("a", "again"), there.heard.length > 0));
    assert.equal(there.heard[0], "again");
    await until(async () => (await from.countOthers("a")) === 1);
  });

  for (const [ability, type] of Object.entries({
    publish: "normal",
    listen: "pubsub",
  }))
    test(`a node that could not ${ability} has every node catch up, itself too`, async (t) => {
      const breaks = (await openPair(t)).map(countBreaks);
      const operator = new Redis(redis.url);
      t.after(() => operator.disconnect());

      const [, oldestLinkId] = /id=(\d+)/.exec(
        await operator.client("LIST", "TYPE", type),
      );
      await operator.client("KILL", "ID", oldestLinkId);
      await until(() => breaks.every(({ count }) => count > 0), "the break");
    });

  test("installations with their own Redis database or prefix do not hear each other", async (t) => {
    const [from, to] = await openPair(t);
    const neighbours = [
      await open(t, `${redis.url}/1`),
      await open(t, redis.url, "other:"),
    ];
    const { heard } = await listen(to, "a");
    for (const neighbour of neighbours) {
      neighbour.publish("a", "theirs");
      await neighbour.leases.holderOf("a round trip");
    }
    from.publish("a", "ours");
    await until(() => heard.length > 0);
    assert.deepEqual(heard, ["ours"]);
  });

  test("a Redis that is not there stops the start with a clear message", async (t) => {
    await assert.rejects(
      open(t, `redis://127.0.0.1:${await freePort()}`),
      (error) => error instanceof SetupError && /REDIS_URL/.test(error.message),
    );
  });
});
