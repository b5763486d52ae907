import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import { TRIP, useServer } from "#testing";
import { namesOf, refusalOf } from "../../testing/places.js";

const ALPHABETICAL = [
  "100% Chess",
  "Berlin Chess Club",
  "chess",
  "Chess and chess",
  "Duchess fans",
  "Éclairs",
  "eels",
  "Łódź runners",
  "Zoo",
  "東京囲碁会",
];

describe("Explore", () => {
  const server = useServer();
  let ada;
  const search = (q) => namesOf(ada, `/explore?${new URLSearchParams({ q })}`);
  const found = (name) =>
    ada.call("POST", "/groups", { ...TRIP, name, visibility: "public" });

  before(async () => {
    ada = await server.person("Ada");
    for (const name of [...ALPHABETICAL].reverse()) await found(name);
    await ada.makeGroup([], { name: "Secret chess" });
  });

  it("lists public groups alphabetically, however busy one is", async () => {
    const [zoo] = (await ada.call("GET", "/explore?q=zoo")).items;
    await (await server.person("Ben")).call("POST", `/groups/${zoo.id}/join`);
    assert.deepEqual(await search(""), ALPHABETICAL);
    assert.equal(
      (await ada.call("GET", "/explore?q=zoo")).items[0].memberCount,
      2,
    );
  });

  it("puts a match at the name's start before one at a word's, and that before one inside", async () => {
    assert.deepEqual(await search("CHESS"), [
      "chess",
      "Chess and chess",
      "100% Chess",
      "Berlin Chess Club",
      "Duchess fans",
    ]);
  });

  it("ignores case, accents, spacing and word order, and takes everything else as text", async () => {
    for (const [typed, names] of [
      [" LODZ  run", ["Łódź runners"]],
      ["éel", ["eels"]],
      ["club berlin", ["Berlin Chess Club"]],
      ["囲碁", ["東京囲碁会"]],
      ["%", ["100% Chess"]],
      ["_", []],
      ["' or 1=1 --", []],
    ])
      assert.deepEqual(await search(typed), names, typed);
    assert.deepEqual(
      await refusalOf(ada, "GET", `/explore?q=${"x".repeat(51)}`),
      [400, "A search can have at most 50 characters."],
    );
  });

  it("follows a group's name and visibility", async () => {
    const { id } = await found("Otters");
    await ada.call("PATCH", `/groups/${id}`, { name: "Beavers" });
    assert.deepEqual(
      [await search("otter"), await search("beaver")],
      [[], ["Beavers"]],
    );
    await ada.call("PATCH", `/groups/${id}`, { visibility: "private" });
    assert.deepEqual(await search("beaver"), []);
  });

  it("takes names that fold to nothing or to very much", async () => {
    for (const name of ["´", "ﷺ".repeat(50)])
      assert.equal((await found(name)).name, name);
  });

  it("pages without repeating a name that matches twice", async () => {
    const names = Array.from({ length: 60 }, (_, n) =>
      n % 2 ? `Yak ${n}` : `A yak yak ${n}`,
    );
    for (const name of names) await found(name);
    const first = await ada.call("GET", "/explore?q=yak");
    const second = await ada.call(
      "GET",
      `/explore?q=yak&offset=${first.nextOffset}`,
    );
    assert.deepEqual(
      [...first.items, ...second.items].map(({ name }) => name).sort(),
      names.sort(),
    );
    assert.equal(second.nextOffset, null);
  });
});
