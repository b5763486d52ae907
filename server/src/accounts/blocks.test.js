import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { useServer } from "#testing";
import { namesOf } from "../../testing/places.js";

describe("blocks", () => {
  const server = useServer();

  it("reach the blocker's devices, and never the blocked person", async () => {
    const [ada, ben] = await server.people("Ada", "Ben");
    const [mine, theirs] = [await ada.connect(), await ben.connect()];
    await Promise.all([1, 2].map(() => ada.call("PUT", `/blocks/${ben.id}`)));
    await mine.expect("blocks.updated");
    await theirs.settle();
    assert.deepEqual(theirs.all("blocks.updated"), []);
    assert.deepEqual(
      [await namesOf(ada, "/blocks"), await namesOf(ben, "/blocks")],
      [["Ben"], []],
    );
    assert.equal((await ada.attempt("PUT", `/blocks/${ada.id}`)).status, 400);

    await ada.call("DELETE", `/blocks/${ben.id}`);
    assert.deepEqual(await namesOf(ada, "/blocks"), []);
  });
});
