import assert from "node:assert/strict";
import { test } from "node:test";
import { until, useServer } from "#testing";
import { connectVoice, fillRoom, frameOf } from "../../testing/voice.js";

const server = useServer();

const settle = async (...links) => {
  for (const link of links) await link.settle();
};
const slotsHeardBy = (link) =>
  [...new Set(link.heard().map(({ slot }) => slot))].sort();

test("a frame reaches the others unchanged, behind its slot, and never its sender", async () => {
  const { links } = await fillRoom(server, 3);
  const [ana, ben, cy] = links;
  const frame = frameOf({ isFirst: true, sequence: 0xabcd });
  ana.socket.send(frame);
  await settle(ana, ben, cy);

  const expected = [Buffer.from([ana.slot, ...frame])];
  assert.deepEqual(
    [ana.binary, ben.binary, cy.binary],
    [[], expected, expected],
  );
});

test("speaking follows the frames, and only those in the room are told", async () => {
  const { people, group, links } = await fillRoom(server, 3);
  const [ana, ben, outsider] = links;
  outsider.emit("voice.leave");
  await outsider.sees((all) => all.length === 2);
  const toldCount = (link) =>
    link
      .all("voice.participants")
      .filter(({ participants }) => participants[0].speaking).length;

  ana.speak({ isFirst: true });
  await until(() => (ana.speak(), toldCount(ben) > 0));
  // No last frame comes, so the spurt has to time out.
  const [first] = await ben.sees(([{ speaking }]) => !speaking);

  const userId = people[0].id;
  assert.deepEqual(first, { userId, slot: 0, muted: false, speaking: false });
  assert.equal(toldCount(outsider), 0);
  assert.deepEqual(outsider.binary, []);
  assert.equal(server.parts.voice.countIn(group.id), 2);
});

test("speaking changes are told at most five times a second", async () => {
  const { links } = await fillRoom(server, 2);
  const [ana, ben] = links;
  const [before, startedAt] = [
    ben.all("voice.participants").length,
    Date.now(),
  ];
  for (let spurt = 0; spurt < 40; spurt++) {
    ana.speak({ isFirst: true });
    ana.speak({ isLast: true });
  }
  await ben.hears(80);
  const told = ben.all("voice.participants").length - before;
  assert.ok(told <= 1 + Math.ceil((Date.now() - startedAt) / 200));
});

test("the three loudest are forwarded, and a freed place goes to one who waits", async () => {
  const { links } = await fillRoom(server, 6);
  const [listener, ...talkers] = links;
  const levels = [70, 100, 60, 90, 110];
  // Sent in one turn, so that no spurt times out between them on a busy machine.
  async function round(fieldsOf = () => ({})) {
    listener.binary.length = 0;
    for (const [index, talker] of talkers.entries())
      talker.speak({ level: levels[index], ...fieldsOf(index) });
    await Promise.all(talkers.map((talker) => talker.settle()));
    await listener.settle();
    return slotsHeardBy(listener).join();
  }

  await round(() => ({ isFirst: true }));
  await until(async () => (await round()) === "2,4,5");
  talkers[4].emit("voice.mute", { muted: true });
  await until(async () => (await round()) === "1,2,4");
});

test("frames are dropped from the unseated and the muted, and when they are malformed", async () => {
  const { links } = await fillRoom(server, 3);
  const [ana, ben, gone] = links;
  gone.emit("voice.leave");
  ana.emit("voice.mute", { muted: true });
  await ben.sees((all) => all.length === 2 && all[0].muted);
  gone.speak();
  ana.speak();

  const otherCodec = frameOf({}).fill(0x10, 0, 1);
  for (const bytes of [0, 1, 163, 165, 328, 100_000].map((n) =>
    Buffer.alloc(n),
  ))
    ben.socket.send(bytes);
  ben.socket.send(otherCodec);
  await settle(gone, ana, ben, ana);
  assert.deepEqual([ana.binary, ben.binary], [[], []]);

  ben.speak();
  await ana.hears(1);
});

test("frames over the rate are dropped", async () => {
  const { links } = await fillRoom(server, 2);
  const [ana, ben] = links;
  const startedAt = Date.now();
  for (let count = 0; count < 3000; count++) ana.speak();
  await settle(ana, ben);

  const allowed = 101 + 0.055 * (Date.now() - startedAt);
  assert.ok(ben.heard().length >= 100 && ben.heard().length <= allowed);
});

test("the uplink is acknowledged in text", async () => {
  const { links } = await fillRoom(server, 1);
  for (let count = 0; count < 12; count++) links[0].speak();
  links[0].speak({ isLast: true });
  await links[0].expect("voice.ack", ({ sequence }) => sequence === 12);
});

test("someone deafened is sent no audio", async () => {
  const { links } = await fillRoom(server, 3);
  const [ana, ben, cy] = links;
  ben.emit("voice.mute", { muted: true, deafened: true });
  await cy.sees((all) => all[1].deafened);
  ana.speak();
  await settle(ana, ben, cy);
  assert.deepEqual([ben.binary.length, cy.binary.length], [0, 1]);
});

test("a listener who stops reading is sent no more audio, delays nobody, and catches up live", async () => {
  const { links } = await fillRoom(server, 3);
  const [ana, ben, slow] = links;
  slow.socket.pause();
  for (let second = 0; second < 4; second++) {
    server.clock.advance(1100);
    await settle(ana, ben);
  }
  for (let count = 0; count < 20; count++) ana.speak();
  await ben.hears(20);

  slow.socket.resume();
  await settle(slow, slow);
  assert.deepEqual(slow.heard(), []);
  ana.speak();
  await slow.hears(1);
  assert.equal(slow.heard()[0].sequence, 20);
});

test("a room holds its limit, each in their own slot, and refuses the next", async () => {
  const { people, group, links } = await fillRoom(server, 100);
  assert.equal(new Set(links.map(({ slot }) => slot)).size, 100);
  links[0].speak();
  for (const link of links.slice(1)) await link.hears(1);

  const late = await server.person("Late");
  await late.call("POST", `/invites/${group.code}/join`);
  const link = await connectVoice(late);
  assert.match((await link.join(group.id)).error.message, /full/);

  await people[1].call("DELETE", `/groups/${group.id}/members/${people[1].id}`);
  assert.equal((await link.join(group.id)).type, "voice.joined");
  for (const { socket } of links) socket.close();
});
