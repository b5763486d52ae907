import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import { MINUTE } from "#protocol/limits";
import { until, useServer } from "#testing";
import { newId } from "../infra/ids.js";

describe("a history too long for one query", () => {
  const server = useServer({ RATE_LIMIT_SCALE: "100" });
  let ada, ben, group, kept, bens;

  before(async () => {
    [ada, ben] = await server.people("Ada", "Ben");
    group = await ada.makeGroup([ben]);
    kept = await ada.post((await ada.makeGroup()).channelId, "kept");
    const { channelId } = group;
    const send = () =>
      server.parts.messages.send(ada.id, {
        channelId,
        clientId: newId(),
        text: "more",
        attachments: [],
      });
    bens = [await ben.post(channelId, "first")];
    await Promise.all(Array.from({ length: 5000 }, send));
    bens.push(await ben.post(channelId, "last"));
  });

  it("loses all that a leaver wrote, from end to end", async () => {
    await server.parts.messages.deleteAllBy(ben.id);
    for (const { id } of bens)
      assert.equal((await ada.call("GET", `/messages/${id}`)).text, "");
  });

  it("is out of reach once its group is deleted, and then swept away", async () => {
    const { id } = await ada.post(group.channelId, "goodbye");
    await ada.call("DELETE", `/groups/${group.id}`);
    for (const method of ["GET", "DELETE"])
      assert.equal((await ada.attempt(method, `/messages/${id}`)).status, 404);

    const rowsOf = (table) =>
      server.parts.db.selectFrom(table).select("id").execute();
    await until(async () => {
      server.clock.advance(MINUTE);
      return (await rowsOf("deletedChannels")).length === 0;
    }, "the sweep");
    assert.deepEqual(await rowsOf("messages"), [{ id: kept.id }]);
  });
});
