import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { v7 as newId } from "uuid";
import { BUBBLE_TICKET_LIFE } from "#protocol/notifications";
import { connect, request, useServer } from "#testing";

describe("a chat bubble", () => {
  const server = useServer();

  async function meet() {
    const [ada, ben] = await server.people("Ada", "Ben");
    const group = await ada.makeGroup([ben]);
    const path = `/channels/${group.channelId}/bubble-ticket`;
    return { ada, ben, ...group, ...(await ben.call("POST", path)) };
  }

  /** Resolves to the pass, if the ticket bought one. */
  async function redeem(channelId, ticket) {
    const { headers } = await fetch(`${server.url}/bubbles/${channelId}`, {
      method: "POST",
      body: new URLSearchParams({ ticket }),
      redirect: "manual",
    });
    assert.equal(headers.get("location"), `/b/${channelId}`);
    return /^group_chat_bubble=([^;]+)/.exec(headers.get("set-cookie"))?.[1];
  }

  const withPass = (pass, method, path, body, origin = server.url) =>
    request(server.url, method, `/bubbles/${path}`, {
      body,
      headers: { cookie: `group_chat_bubble=${pass}`, origin },
    });

  it("takes a ticket once, for its own channel, within its life", async () => {
    const [one, other] = [await meet(), await meet()];
    assert.equal(await redeem(other.channelId, one.ticket), undefined);
    assert.ok(await redeem(one.channelId, one.ticket));
    assert.equal(await redeem(one.channelId, one.ticket), undefined);
    server.clock.advance(BUBBLE_TICKET_LIFE);
    assert.equal(await redeem(other.channelId, other.ticket), undefined);

    const foreign = `/channels/${other.channelId}/bubble-ticket`;
    assert.equal((await one.ben.attempt("POST", foreign)).status, 404);
  });

  it("reads and writes that channel, and nothing else", async () => {
    const { ada, id, channelId, ticket } = await meet();
    const pass = await redeem(channelId, ticket);
    const message = { clientId: newId(), text: "from the bubble" };
    const post = (to, origin) =>
      withPass(pass, "POST", `${to}/messages`, message, origin);
    assert.equal((await post(channelId, "https://other.test")).status, 403);
    await post(channelId);
    const { body } = await withPass(pass, "GET", channelId);
    assert.deepEqual(
      body.items.map(({ text, isMine }) => [text, isMine]),
      [["from the bubble", true]],
    );

    const sibling = await ada.call("POST", `/groups/${id}/channels`, {
      name: "other",
    });
    assert.equal((await withPass(pass, "GET", sibling.id)).status, 404);
    assert.equal((await post(sibling.id)).status, 404);
    for (const token of [pass, ticket]) {
      const { status } = await request(server.url, "GET", "/groups", { token });
      assert.equal(status, 401);
      await assert.rejects(
        connect(server.url, { authorization: `Bearer ${token}` }),
        /401/,
      );
    }
  });

  it("closes on leaving the group, and on signing out", async () => {
    for (const pathOf of [
      ({ id, ben }) => `/groups/${id}/members/${ben.id}`,
      () => "/auth/session",
    ]) {
      const place = await meet();
      const pass = await redeem(place.channelId, place.ticket);
      const look = async () =>
        (await withPass(pass, "GET", place.channelId)).status;
      assert.equal(await look(), 200);
      await place.ben.call("DELETE", pathOf(place));
      assert.equal(await look(), 404);
    }
  });
});
