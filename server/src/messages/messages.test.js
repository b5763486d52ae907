import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { startServer, until, useServer } from "#testing";
import { newId } from "../infra/ids.js";

const numbers = (count, first = 1) =>
  Array.from({ length: count }, (_, index) => first + index);
const textsOf = (messages) => messages.map(({ text }) => text);

async function sayAll(link, channelId, texts) {
  const answered = link.all("message.status").length;
  for (const text of texts)
    link.emit("message.send", {
      channelId,
      text: String(text),
      clientId: newId(),
    });
  await until(
    () => link.all("message.status").length >= answered + texts.length,
    "every answer",
  );
  return link.all("message.status").slice(answered);
}

describe("messages", () => {
  const server = useServer();

  async function place() {
    const [ada, ben] = await server.people("Ada", "Ben");
    const group = await ada.makeGroup([ben]);
    return {
      ada,
      ben,
      group,
      channelId: group.channelId,
      link: await ada.connect(),
    };
  }

  it("delivers an outbox of 300, flushed at once, in order", async () => {
    const { ben, channelId, link } = await place();
    const benLink = await ben.connect();
    await sayAll(link, channelId, numbers(300));
    await benLink.settle();
    const heard = benLink
      .all("message.new")
      .map(({ message }) => [
        message.position,
        message.text,
        message.author.displayName,
      ]);
    assert.deepEqual(
      heard,
      numbers(300).map((number) => [number, String(number), "Ada"]),
    );
  });

  it("stores a resend once and answers it alike, by socket or route", async () => {
    const { ada, channelId, link } = await place();
    const clientId = newId();
    const [first, twin] = await Promise.all([
      ada.post(channelId, "once", { clientId }),
      ada.post(channelId, "once", { clientId }),
    ]);
    const again = await link.say(channelId, "once", { clientId });
    assert.deepEqual([twin.id, again.messageId], [first.id, first.id]);
    assert.deepEqual(textsOf(await ada.history(channelId)), ["once"]);
  });

  it("fails a bad send alone, with its reason", async () => {
    const { ada, channelId, link } = await place();
    const answers = await Promise.all([
      link.say(channelId, "before"),
      link.say(channelId, "x".repeat(4001)),
      link.say(newId(), "nowhere"),
      link.say(channelId, " \n "),
      link.say(channelId, "😀".repeat(4000)),
    ]);
    assert.deepEqual(
      answers.map(({ status }) => status),
      ["sent", "failed", "failed", "failed", "sent"],
    );
    assert.equal(
      answers[1].error.message,
      "A message can have at most 4,000 characters.",
    );
    assert.deepEqual(
      (await ada.history(channelId)).map(({ position }) => position),
      [1, 2],
    );
  });

  it("keeps text as text", async () => {
    const { ada, channelId } = await place();
    const text = `'); drop table messages; -- <b>"\\ $1 ? \u202e`;
    await ada.post(channelId, `${text}\0`);
    assert.deepEqual(textsOf(await ada.history(channelId)), [text]);
  });

  it("pages backwards, forwards and around", async () => {
    const { ben, channelId, link } = await place();
    const ids = (await sayAll(link, channelId, numbers(10))).map(
      ({ messageId }) => messageId,
    );
    const page = async (query) => {
      const { items, hasOlder, hasNewer } = await ben.call(
        "GET",
        `/channels/${channelId}/messages?limit=4&${query}`,
      );
      return [textsOf(items).join(), hasOlder, hasNewer];
    };
    assert.deepEqual(await page(""), ["7,8,9,10", true, false]);
    assert.deepEqual(await page(`before=${ids[2]}`), ["1,2", false, true]);
    assert.deepEqual(await page(`after=${ids[2]}`), ["4,5,6,7", true, true]);
    assert.deepEqual(await page(`around=${ids[4]}`), ["4,5,6,7", true, true]);
    assert.deepEqual(await page(`around=${ids[0]}`), ["1,2,3,4", false, true]);
  });

  it("resumes from a revision, until a client is too far behind", async () => {
    const { ben, channelId, link } = await place();
    await sayAll(link, channelId, numbers(203));
    const benLink = await ben.connect();
    const goneId = newId();
    benLink.emit("resume", {
      cursors: [{ channelId, revision: 201 }, { channelId: goneId }],
    });
    const { heads, goneIds } = await benLink.expect("channel.heads");
    assert.deepEqual(
      [heads, goneIds],
      [[{ channelId, position: 203, revision: 203 }], [goneId]],
    );

    const since = (revision) =>
      ben.call("GET", `/channels/${channelId}/changes?since=${revision}`);
    assert.deepEqual(textsOf((await since(201)).items), ["202", "203"]);
    assert.deepEqual(
      [(await since(3)).isTooFarBehind, (await since(2)).isTooFarBehind],
      [false, true],
    );
  });

  it("tells a client that holds what the server lacks to start the channel again", async () => {
    const { ada, channelId, link } = await place();
    const { id } = await ada.post(channelId, "kept");
    for (const [messageId, revision, expected] of [
      [id, 1, []],
      [id, 2, [channelId]],
      [newId(), 1, [channelId]],
    ]) {
      link.events.length = 0;
      link.emit("resume", { cursors: [{ channelId, messageId, revision }] });
      assert.deepEqual((await link.expect("channel.heads")).resetIds, expected);
    }
  });

  it("counts unread from joining, without one's own, up to 100, and never moves a mark back", async () => {
    const { ada, ben, group, channelId, link } = await place();
    const unread = async (person) =>
      (await person.call("GET", `/groups/${group.id}`)).unreadCount;
    const ids = (await sayAll(link, channelId, numbers(120))).map(
      ({ messageId }) => messageId,
    );
    const cy = await server.person("Cy");
    await cy.call("POST", `/invites/${group.code}/join`);
    assert.deepEqual(
      [await unread(ada), await unread(ben), await unread(cy)],
      [0, 100, 0],
    );

    const benLink = await ben.connect();
    for (const index of [114, 3, 117]) {
      benLink.emit("read", { channelId, messageId: ids[index] });
      await benLink.expect("read.updated", ({ position }) => position > index);
    }
    assert.deepEqual(
      benLink.all("read.updated").map(({ position }) => position),
      [115, 118],
    );
    assert.equal(await unread(ben), 2);
  });

  it("numbers one channel without gaps when two nodes write to it", async (t) => {
    const second = await startServer({ settings: server.settings });
    t.after(second.stop);
    const { ada, ben, channelId, link } = await place();
    const sayInTurn = async (speaker, name) => {
      for (const number of numbers(20))
        await sayAll(
          speaker,
          channelId,
          numbers(4, number * 4).map((n) => `${name}${n}`),
        );
    };
    await Promise.all([
      sayInTurn(link, "a"),
      sayInTurn(await ben.connect(second.url), "b"),
    ]);

    const stored = await ada.history(channelId);
    assert.deepEqual(
      stored.map(({ position }) => position),
      numbers(160),
    );
    for (const name of ["a", "b"]) {
      assert.deepEqual(
        textsOf(stored).filter((text) => text.startsWith(name)),
        numbers(80, 4).map((n) => `${name}${n}`),
      );
    }
  });
});
