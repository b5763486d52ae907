import assert from "node:assert/strict";
import { it } from "node:test";
import { v4 as newId } from "uuid";
import { MAX_CARDS_ORDERED } from "#protocol/cards";
import { useServer } from "#testing";

const server = useServer();

async function setScene() {
  const [ada, ben] = await server.people("Ada", "Ben");
  const ids = {};
  for (const name of "ABCD")
    ids[name] = (await ada.makeGroup([ben], { name })).id;

  return {
    ...{ ada, ben, ids },
    flag: (name, flags) =>
      ada.call("PATCH", `/groups/${ids[name]}/card`, flags),
    order: (names) =>
      ada.call("PUT", "/me/card-order", {
        groupIds: Array.from(names, (name) => ids[name] ?? newId()),
      }),
  };
}

/** The cards in order, archived ones in lower case. */
const homeOf = async (person) =>
  (await person.call("GET", "/groups")).items
    .map(({ name, archived }) => (archived ? name.toLowerCase() : name))
    .join("");

it("puts pinned cards first, and returns a card to its place", async () => {
  const { ada, flag } = await setScene();
  await flag("C", { pinned: true });
  await flag("B", { archived: true });
  assert.equal(await homeOf(ada), "CAbD");
  await flag("C", { pinned: false });
  await flag("B", { archived: false });
  assert.equal(await homeOf(ada), "ABCD");
});

it("reorders only the cards named, passing over repeats and unknown groups", async () => {
  const { ada, order } = await setScene();
  await order("DAC");
  assert.equal(await homeOf(ada), "DBAC");
  await order("C?BC");
  assert.equal(await homeOf(ada), "DCAB");
});

it("tells my other devices, and changes nothing for anyone else", async () => {
  const { ada, ben, flag, order } = await setScene();
  const [mine, theirs] = [await ada.connect(), await ben.connect()];
  await flag("D", { pinned: true, archived: true });
  await order("BA");
  await Promise.all([mine.settle(), theirs.settle()]);

  assert.equal(mine.all("cards.arranged").length, 2);
  assert.equal(theirs.all("cards.arranged").length, 0);
  assert.equal(await homeOf(ben), "ABCD");
});

it("neither moves nor unarchives a card for a new message", async () => {
  const { ada, ben, ids, flag } = await setScene();
  await flag("C", { archived: true });
  const { channels } = await ben.call("GET", `/groups/${ids.C}`);
  await ben.post(channels[0].id, "Hello?");
  assert.equal(await homeOf(ada), "ABcD");
});

it("ends in one of two orders that were sent at once", async () => {
  const { ada, order } = await setScene();
  await Promise.all([order("DCBA"), order("BADC")]);
  assert.match(await homeOf(ada), /^(DCBA|BADC)$/);
});

it("refuses another's group, a bad flag and too long a list", async () => {
  const { ada, ids } = await setScene();
  const stranger = await server.person("Stranger");
  const path = `/groups/${ids.A}/card`;
  const groupIds = Array(MAX_CARDS_ORDERED + 1).fill(ids.A);
  const answers = [
    await stranger.attempt("PATCH", path, { pinned: true }),
    await ada.attempt("PATCH", path, { pinned: "yes" }),
    await ada.attempt("PUT", "/me/card-order", { groupIds }),
  ];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [404, 400, 400],
  );
});
