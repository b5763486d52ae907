import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { Redis } from "ioredis";
import { HOUR } from "#protocol/limits";
import { request, until } from "#testing";
import { startNodes } from "../../testing/nodes.js";
import { enter, toldOf } from "../../testing/presence.js";
import { connectVoice } from "../../testing/voice.js";

let cluster, east, west;
before(async () => {
  cluster = await startNodes(2, { LOG_LEVEL: "error" });
  [east, west] = cluster.nodes;
});
after(() => cluster.stop());

test("two people on different nodes see each other, chat and hear each other, until one is removed", async () => {
  const [ada, ben] = await east.people("Ada", "Ben");
  const group = await ada.makeGroup([ben]);
  const { id: groupId, channelId } = group;
  const links = [
    await connectVoice(ada, east.url),
    await connectVoice(ben, west.url),
  ];
  const [here, there] = links;

  for (const link of links) link.emit("presence.set", { groupId, channelId });
  await until(
    () => links.every((link) => toldOf(link, group).count === 1),
    "presence",
  );

  here.emit("typing", { channelId });
  await there.expect("typing", ({ userIds }) => userIds.includes(ada.id));
  const { messageId } = await here.say(channelId, "Hello from the east");
  await there.expect("message.new", ({ message }) => message.id === messageId);
  there.emit("read", { channelId, messageId });
  await here.expect("message.status", ({ status }) => status === "read");

  for (const link of links) await link.join(groupId);
  for (const link of links) await link.sees((all) => all.length === 2);
  for (const link of links) link.speak();
  for (const link of links) await link.hears(1);

  await ada.call("DELETE", `/groups/${groupId}/members/${ben.id}`);
  await there.expect("group.removed");
  await ben.call("DELETE", "/auth/session");
  await there.closed;
});

test("a node listens to a group only while it has a socket in it", async (t) => {
  const redis = new Redis(cluster.redis.url);
  t.after(() => redis.disconnect());
  const cy = await east.person("Cy");
  const group = await cy.makeGroup();
  async function mostListeners() {
    const topics = await redis.pubsub("CHANNELS", `*${group.id}*`);
    const counts = await redis.pubsub("NUMSUB", "none", ...topics);
    return Math.max(...counts.filter(Number.isInteger));
  }

  assert.equal(await mostListeners(), 0);
  const link = await enter(cy, null, { url: west.url });
  assert.equal(await mostListeners(), 1);
  link.socket.close();
  await until(
    async () => (await mostListeners()) === 0,
    "the node to stop listening",
  );
});

test("a rate limit counts requests to every node", async () => {
  const di = await east.person("Di");
  const statuses = [];
  for (let count = 0; count < 12; count++) {
    const { url } = cluster.nodes[count % 2];
    statuses.push(
      (await request(url, "PUT", "/me/password", { token: di.token })).status,
    );
  }
  assert.deepEqual(statuses, [...Array(10).fill(400), 429, 429]);
});

test("a job on shared data runs on one node in each period", async () => {
  let runCount = 0;
  for (const { parts } of cluster.nodes) {
    parts.jobs.everyOnOneNode(HOUR, function tally() {
      runCount += 1;
    });
  }
  // From the middle of a period, so that both nodes' turns fall in the same one.
  cluster.clock.advance(2.5 * HOUR - (cluster.clock.now() % HOUR));
  await until(() => runCount > 0);
  await Promise.all(cluster.nodes.map(({ parts }) => parts.jobs.close()));
  assert.equal(runCount, 1);
});

test("without Redis, requests are still served and health says what is wrong", async () => {
  const eve = await east.person("Eve");
  const health = () => request(east.url, "GET", "/health");
  await cluster.redis.stop();
  await until(
    async () => /Redis/.test((await health()).body.error?.message),
    "bad health",
  );
  assert.equal((await eve.call("GET", "/me")).id, eve.id);
  await cluster.redis.start();
  await until(async () => (await health()).status === 200, "good health");
});
