import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY } from "#protocol/limits";
import { request, TRIP, useServer } from "#testing";
import { newId } from "../infra/ids.js";

describe("groups", () => {
  const server = useServer();

  it("starts with its founder as owner and one channel", async () => {
    const ada = await server.person("Ada");
    await ada.call("POST", "/groups", { ...TRIP, name: "  Trip\n" });
    const [card] = (await ada.call("GET", "/groups")).items;
    assert.deepEqual(
      [card.name, card.role, card.ownerId, card.memberCount],
      ["Trip", "owner", ada.id, 1],
    );
    assert.deepEqual(
      card.channels.map(({ name }) => name),
      ["general"],
    );
  });

  it("says which field is wrong", async () => {
    const ada = await server.person("Ada");
    for (const [fields, message] of [
      [{ name: "\u200b " }, "The name is required."],
      [{ name: "x".repeat(51) }, "The name can have at most 50 characters."],
      [{ emoji: "no" }, "Pick one emoji."],
      [{ colorA: "red" }, "A colour looks like #ff7a59."],
      [
        { isCampfire: true },
        "A campfire ends between 1 hour and 90 days from now.",
      ],
    ]) {
      const { status, body } = await ada.attempt("POST", "/groups", {
        ...TRIP,
        ...fields,
      });
      assert.deepEqual([status, body.error.message], [400, message]);
    }
  });

  it("answers a stranger about a private group as it does about none", async () => {
    const [ada, stranger] = await server.people("Ada", "Sam");
    const group = await ada.makeGroup();
    const tries = ({ id, channelId }) =>
      Promise.all(
        [
          ["GET", `/groups/${id}`],
          ["PATCH", `/groups/${id}`, { name: "Mine" }],
          ["POST", `/groups/${id}/join`],
          ["POST", `/groups/${id}/invites`],
          ["GET", `/groups/${id}/channels`],
          ["DELETE", `/groups/${id}/members/${ada.id}`],
          ["GET", `/channels/${channelId}/messages`],
          [
            "POST",
            `/channels/${channelId}/messages`,
            { clientId: newId(), text: "hi" },
          ],
        ].map((call) =>
          stranger
            .attempt(...call)
            .then(({ status, body }) => ({ status, body })),
        ),
      );
    const answers = await tries(group);
    assert.ok(answers.every(({ status }) => status === 404));
    assert.deepEqual(answers, await tries({ id: newId(), channelId: newId() }));
  });

  it("lets anyone join a public group, once", async () => {
    const [ada, ben] = await server.people("Ada", "Ben");
    const { id } = await ada.makeGroup([], { visibility: "public" });
    await Promise.all(
      [1, 2, 3].map(() => ben.call("POST", `/groups/${id}/join`)),
    );
    assert.equal((await ben.call("GET", `/groups/${id}`)).memberCount, 2);
  });

  it("lets only admins edit, invite and remove, and anyone but the owner leave", async () => {
    const [ada, ben, cy] = await server.people("Ada", "Ben", "Cy");
    const { id, code } = await ada.makeGroup([ben, cy]);
    for (const call of [
      ["PATCH", `/groups/${id}`, { name: "Mine" }],
      ["POST", `/groups/${id}/invites`],
      ["DELETE", `/invites/${code}`],
      ["POST", `/groups/${id}/channels`, { name: "mine" }],
      ["DELETE", `/groups/${id}/members/${cy.id}`],
    ]) {
      assert.equal((await ben.attempt(...call)).status, 403, call[1]);
    }
    assert.equal(
      (await ada.attempt("DELETE", `/groups/${id}/members/${ada.id}`)).status,
      409,
    );
    await ben.call("DELETE", `/groups/${id}/members/${ben.id}`);
    await ada.call("DELETE", `/groups/${id}/members/${cy.id}`);
    assert.equal((await ada.call("GET", `/groups/${id}`)).memberCount, 1);
  });

  it("shows an invite to anyone who holds it, until it is revoked or expires", async () => {
    const [ada, ben] = await server.people("Ada", "Ben");
    const [revoked, old] = [await ada.makeGroup(), await ada.makeGroup()];
    const preview = (code) => request(server.url, "GET", `/invites/${code}`);
    const { body } = await preview(revoked.code.toLowerCase());
    assert.deepEqual(
      [body.group.name, body.group.id, body.joinedGroupId],
      ["Trip", undefined, null],
    );

    await ada.call("DELETE", `/invites/${revoked.code}`);
    assert.equal(
      (await preview(revoked.code)).body.error.message,
      "Invite expired",
    );
    server.clock.advance(7 * DAY);
    for (const code of [revoked.code, old.code, "NOSUCH99"]) {
      assert.equal(
        (await ben.attempt("POST", `/invites/${code}/join`)).body.error.message,
        "Invite expired",
      );
    }
  });
});
