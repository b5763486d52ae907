import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "#protocol/limits";
import { useServer } from "#testing";
import { connectVoice } from "../../testing/voice.js";

const server = useServer();

async function gather() {
  const people = await server.people("Ana", "Ben", "Cy");
  const group = await people[0].makeGroup(people.slice(1));
  const links = await Promise.all(people.map((one) => connectVoice(one)));
  return { people, group, links, path: `/groups/${group.id}/lamp` };
}

const namesLitFor = async (person) =>
  (await person.call("GET", "/lamps")).items.map(
    (lamp) => lamp.person.displayName,
  );

test("a lamp shows to members, and only to them, for 30 minutes", async () => {
  const { people, links, path } = await gather();
  const [ana, ben] = people;
  await ana.call("PUT", path);
  const { items } = await links[1].expect("voice.lamps");
  assert.equal(items[0].person.displayName, "Ana");

  const stranger = await server.person("Stranger");
  assert.equal((await stranger.attempt("PUT", path)).status, 404);
  assert.deepEqual(await namesLitFor(stranger), []);

  server.clock.advance(29 * MINUTE);
  assert.deepEqual(await namesLitFor(ben), ["Ana"]);
  server.clock.advance(MINUTE);
  assert.deepEqual(await namesLitFor(ben), []);
});

test("a lamp goes out when its owner puts it out or leaves the group", async () => {
  const { people, group, links, path } = await gather();
  const [ana, ben] = people;
  await ana.call("PUT", path);
  await ana.call("DELETE", path);
  await links[1].expect("voice.lamps", ({ items }) => items.length === 0);

  await ben.call("PUT", path);
  await ben.call("DELETE", `/groups/${group.id}/members/${ben.id}`);
  assert.deepEqual(await namesLitFor(ana), []);
});

test("company nudges each lamp's owner once, whether it lights a lamp or enters the room", async () => {
  const { people, group, links, path } = await gather();
  await people[0].call("PUT", path);
  await people[1].call("PUT", path);
  await links[2].join(group.id);
  await links[1].expect("voice.nudge");
  await people[2].call("PUT", path);

  const nudges = [];
  for (const link of links) {
    await link.settle();
    nudges.push(
      link
        .all("voice.nudge")
        .map(({ person, isInRoom }) => [person.displayName, isInRoom]),
    );
  }
  assert.deepEqual(nudges, [[["Ben", false]], [["Cy", true]], []]);
});
