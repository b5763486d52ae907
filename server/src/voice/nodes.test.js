import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND } from "#protocol/limits";
import { until } from "#testing";
import { startNodes } from "../../testing/nodes.js";
import { connectVoice, fillRoom } from "../../testing/voice.js";

/** A room with one person on each of `placement`'s nodes. The first node to be entered is the host. */
async function spreadRoom(t, placement) {
  const cluster = await startNodes(Math.max(...placement) + 1);
  t.after(cluster.stop);
  const urls = placement.map((index) => cluster.nodes[index].url);
  return {
    ...cluster,
    ...(await fillRoom(cluster.nodes[0], urls.length, urls)),
  };
}

/** Keeps talking, and keeps the clock moving, until the listener hears. */
async function talkUntilHeard(talker, listener, { clock, nodes }) {
  listener.binary.length = 0;
  await until(async () => {
    clock.advance(SECOND / 4);
    talker.speak();
    await Promise.all([talker.settle(), listener.settle()]);
    // The clock must not outrun Redis.
    await nodes[1].parts.bus.countOthers("a round trip");
    return listener.heard().length > 0;
  }, "audio");
}

test("acceptance 9, people on different nodes hear each other, and have one seat among the nodes", async (t) => {
  const { nodes, people, group, links } = await spreadRoom(t, [0, 1, 1]);
  for (const link of links) link.speak();
  for (const link of links) {
    await link.hears(2);
    const others = links.filter((other) => other !== link);
    assert.deepEqual(
      link
        .heard()
        .map(({ slot }) => slot)
        .sort(),
      others.map(({ slot }) => slot),
    );
  }

  const phone = await connectVoice(people[1], nodes[0].url);
  await phone.join((await people[1].makeGroup()).id);
  assert.equal((await links[1].expect("voice.left")).reason, "replaced");

  await people[0].call("DELETE", `/groups/${group.id}/members/${people[2].id}`);
  assert.equal((await links[2].expect("voice.left")).reason, "not_a_member");
  await until(() =>
    nodes.every(({ parts }) => parts.voice.countIn(group.id) === 1),
  );
});

for (const end of ["stop", "die"]) {
  test(`when the host is made to ${end}, another node takes the room over with the same slots`, async (t) => {
    const room = await spreadRoom(t, [0, 1, 1]);
    const { nodes, links } = room;
    await nodes[0][end]();

    await until(async () => {
      await talkUntilHeard(links[1], links[2], room);
      return (
        links[2].all("voice.participants").at(-1).participants.length === 2
      );
    }, "the host's own person to go");
    assert.equal(links[2].heard()[0].slot, links[1].slot);
  });
}

test("while Redis is away a node's own people still hear each other, and all do once it is back", async (t) => {
  const room = await spreadRoom(t, [0, 1, 1]);
  const { redis, links } = room;
  const alive = setInterval(() => links[0].emit("resume"), 20);
  t.after(() => clearInterval(alive));
  await redis.stop();
  await talkUntilHeard(links[1], links[2], room);
  await redis.start();
  await talkUntilHeard(links[0], links[2], room);
  await talkUntilHeard(links[2], links[0], room);
});
