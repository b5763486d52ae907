import assert from "node:assert/strict";
import { describe, it } from "node:test";
import sharp from "sharp";
import { MINUTE } from "#protocol/limits";
import { CLOSE_SIGNED_OUT } from "#protocol/links";
import { signUp, until, useServer } from "#testing";
import {
  cardOf,
  itemsOf,
  makeModerator,
  promote,
} from "../../testing/places.js";

async function uploadPicture(person) {
  const form = new FormData();
  const create = { width: 8, height: 8, channels: 3, background: "teal" };
  form.append(
    "file",
    new Blob([await sharp({ create }).png().toBuffer()]),
    "a.png",
  );
  return person.call("POST", "/media", form);
}

describe("deleting an account", () => {
  const server = useServer();

  it("ends every sign-in, frees the username and leaves messages from Deleted user", async () => {
    const [ada, ben] = [
      await server.person("Ada"),
      await signUp(server, "Ben"),
    ];
    const group = await ada.makeGroup([ben]);
    const { avatarUrl } = await ben.call("PUT", "/me/avatar", {
      mediaId: (await uploadPicture(ben)).id,
    });
    await ben.post(group.channelId, "hello");
    await ben.call("POST", "/tickets", { subject: "Bye", body: "Leaving." });
    await ben.call("POST", "/devices", {
      pushToken: "token-of-ben",
      platform: "android",
    });
    await ada.call("POST", "/reports", {
      kind: "member",
      targetId: ben.id,
      groupId: group.id,
      reason: "spam",
    });
    const [own, watching] = [await ben.connect(), await ada.connect()];

    await ben.call("DELETE", "/me");
    assert.equal(await own.closed, CLOSE_SIGNED_OUT);
    assert.equal((await ben.attempt("GET", "/me")).status, 401);
    const nobody = { id: ben.id, displayName: "Deleted user", avatarUrl: null };
    assert.deepEqual((await watching.expect("person.updated")).person, nobody);
    const [{ author, text }] = await ada.history(group.channelId);
    assert.deepEqual(
      [author, text, (await cardOf(ada, group)).memberCount],
      [nobody, "hello", 1],
    );
    assert.equal((await ada.attempt("GET", avatarUrl)).status, 404);
    for (const table of ["devices", "tickets", "reports"])
      assert.deepEqual(
        await server.parts.db.selectFrom(table).selectAll().execute(),
        [],
        table,
      );
    assert.notEqual(
      (await signUp(server, "Ben", { username: ben.username })).id,
      ben.id,
    );
  });

  it("takes messages and media too when asked", async () => {
    const [ada, ben] = await server.people("Ada", "Ben");
    const { channelId } = await ada.makeGroup([ben]);
    const picture = await uploadPicture(ben);
    await ben.post(channelId, "look", { attachments: [picture.id] });
    await ben.call("DELETE", "/me?withContent=true");
    const [{ text, attachments }] = await ada.history(channelId);
    assert.deepEqual([text, attachments], ["", []]);
    assert.equal((await ada.attempt("GET", picture.url)).status, 404);
  });

  it("passes a group to whoever has been admin longest", async () => {
    const [ada, ben, cy] = await server.people("Ada", "Ben", "Cy");
    const group = await ada.makeGroup([ben, cy]);
    await promote(ada, group, cy);
    server.clock.advance(1000);
    await promote(ada, group, ben);
    assert.equal((await itemsOf(ada, "/me/bequests"))[0].heir.id, cy.id);

    await ada.call("DELETE", "/me");
    const { role, ownerId, archived } = await cardOf(cy, group);
    assert.deepEqual([role, ownerId, archived], ["owner", cy.id, false]);
    await until(async () =>
      (await itemsOf(cy, "/notifications")).some(
        ({ detail }) => detail.role === "owner",
      ),
    );
  });

  it("archives a group with no admin until a moderator names an owner, and deletes an empty one", async () => {
    const [ada, ben] = await server.people("Ada", "Ben");
    const [group, empty] = [
      await ada.makeGroup([ben], { visibility: "public" }),
      await ada.makeGroup(),
    ];
    const [mo, link] = [await makeModerator(server), await ben.connect()];
    await ada.call("DELETE", "/me");
    await link.expect("group.updated");
    assert.equal((await cardOf(ben, group)).archived, true);
    await assert.rejects(
      ben.post(group.channelId, "hello?"),
      /has no owner and is read-only/,
    );
    assert.deepEqual(await itemsOf(mo, "/explore"), []);
    assert.equal((await mo.visit(`/groups/${empty.id}`)).status, 404);

    await mo.visit(`/groups/${group.id}/owner`, { userId: ben.id });
    const { role, archived } = await cardOf(ben, group);
    assert.deepEqual([role, archived], ["owner", false]);
    await ben.post(group.channelId, "back");
  });

  it("finishes after a restart what was cut short", async () => {
    const [ada, ben] = await server.people("Ada", "Ben");
    const group = await ada.makeGroup([ben]);
    await promote(ada, group, ben);
    await server.parts.accounts.standing.erase(ada.id, false);
    await server.restart();
    server.clock.advance(2 * MINUTE);
    await until(
      async () => (await cardOf(ben, group)).role === "owner",
      "the heir",
    );
  });
});
