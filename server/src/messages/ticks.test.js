import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { SECOND } from "#protocol/limits";
import { MAX_MEMBERS_FOR_READ_TICK, TYPING_LIFE } from "#protocol/messages";
import { until, useServer } from "#testing";
import { countReaders, progressOf } from "./progress.js";

describe("ticks and typing", () => {
  const server = useServer();

  /** Waits for `read` while the clock runs ahead, since receipts and ticks are paced. */
  const soon = (read) =>
    until(() => {
      server.clock.advance(SECOND / 4);
      return read();
    });

  const ticksOn = (link) =>
    link
      .all("message.status")
      .filter(({ clientId }) => !clientId)
      .map(({ status, position }) => `${status} ${position}`);

  async function place(names) {
    const people = await server.people(...names);
    const group = await people[0].makeGroup(people.slice(1));
    const links = await Promise.all(
      people.slice(0, 4).map((person) => person.connect()),
    );
    return { people, group, channelId: group.channelId, links };
  }

  it("is delivered with the first device, and read with the last member who was there and still is", async () => {
    const { people, group, channelId, links } = await place([
      "Ada",
      "Ben",
      "Cy",
    ]);
    const [ada, , cy] = people;
    const [a, b, c] = links;
    const ticks = () => ada.call("GET", `/channels/${channelId}/ticks`);
    const ids = [];
    for (const text of ["one", "two", "three"])
      ids.push((await ada.post(channelId, text)).id);
    await (
      await server.person("Latecomer")
    ).call("POST", `/invites/${group.code}/join`);

    a.emit("read", { channelId, messageId: ids[2] });
    await soon(() => a.all("read.updated").length > 0);
    assert.deepEqual(await ticks(), {
      deliveredPosition: 0,
      readPosition: 0,
      readCounts: {},
    });

    b.emit("read", { channelId, messageId: ids[2] });
    await soon(() => ticksOn(a).length === 1);
    c.emit("read", { channelId, messageId: ids[1] });
    await soon(() => ticksOn(a).length === 2);
    await cy.call("DELETE", `/groups/${group.id}/members/${cy.id}`);
    await soon(() => ticksOn(a).length === 3);

    assert.deepEqual(ticksOn(a), ["delivered 3", "read 2", "read 3"]);
    assert.equal(a.all("message.status").at(-1).messageId, ids[2]);
    assert.deepEqual([ticksOn(b), ticksOn(c)], [[], []]);
    assert.equal((await ticks()).readPosition, 3);
  });

  it("tells an author whose own device was the first to confirm", async () => {
    const { people, channelId, links } = await place(["Ada", "Ben"]);
    const [a, b] = links;
    const messageId = (await people[0].post(channelId, "one")).id;
    const replyId = (await people[1].post(channelId, "two")).id;
    a.emit("delivered", { channelId, messageId: replyId });
    await soon(() => ticksOn(b).includes("delivered 2"));
    assert.deepEqual(ticksOn(a), []);
    b.emit("delivered", { channelId, messageId });
    await soon(() => ticksOn(a).includes("delivered 1"));
  });

  it("counts a member's receipt that arrives with further ones from strangers", async () => {
    const { people, channelId, links } = await place(["Ada", "Ben"]);
    const [ada, ben] = people;
    const strangers = await server.people("Cy", "Di", "Eve");
    const first = await ada.post(channelId, "one");
    const second = await ada.post(channelId, "two");
    const confirm = ({ id }, { id: messageId }) =>
      server.parts.messages.mark(
        id,
        { channelId, messageId },
        { isRead: false },
      );

    for (const stranger of strangers) confirm(stranger, second);
    confirm(ben, first);

    await soon(() => ticksOn(links[0]).length > 0);
    assert.deepEqual(ticksOn(links[0]), ["delivered 1"]);
  });

  it("counts readers in a group of more than 50", async () => {
    const names = Array.from(
      { length: MAX_MEMBERS_FOR_READ_TICK + 1 },
      (_, index) => `P${index}`,
    );
    const { people, channelId, links } = await place(names);
    const first = await people[0].post(channelId, "one");
    const second = await people[0].post(channelId, "two");
    for (const [index, { id }] of [second, second, first, first].entries())
      links[index].emit("read", { channelId, messageId: id });

    const heard = () =>
      Object.assign(
        {},
        ...links[0].all("message.readers").map(({ readCounts }) => readCounts),
      );
    await soon(() => heard()[1] === 3 && heard()[2] === 1);
    assert.deepEqual(
      (await people[0].call("GET", `/channels/${channelId}/ticks`)).readCounts,
      { 1: 3, 2: 1 },
    );
    assert.deepEqual(links[1].all("message.readers"), []);
  });

  it("works out in one pass what asking about each message would", () => {
    const mark = fc.tuple(fc.nat(8), fc.nat(8)).map((pair) => pair.sort());
    fc.assert(
      fc.property(fc.array(mark, { minLength: 1, maxLength: 5 }), (pairs) => {
        const marks = pairs.map(([fromPosition, readPosition], userId) => ({
          userId,
          fromPosition,
          readPosition,
          deliveredPosition: fromPosition,
        }));
        for (const { userId: authorId } of marks) {
          const messages = [2, 3, 5, 7].map((position) => ({
            authorId,
            position,
          }));
          const counts = countReaders(marks, messages);
          for (const { position } of messages) {
            const audience = marks.filter(
              (one) => one.userId !== authorId && one.fromPosition < position,
            );
            const readers = audience.filter(
              (one) => one.readPosition >= position,
            );
            assert.equal(counts.get(position), readers.length);
            if (audience.length > 0)
              assert.equal(
                position <= progressOf(marks).read(authorId),
                readers.length === audience.length,
              );
          }
        }
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  it("shows typing to those in the channel, until a send or a pause, and never of someone hidden", async () => {
    const { people, group, channelId, links } = await place([
      "Ada",
      "Ben",
      "Cy",
      "Hidden",
    ]);
    const [a, b, elsewhere, hidden] = links;
    await people[3].call("PATCH", "/me", { hidePresence: true });
    b.emit("presence.set", { groupId: group.id, channelId });
    await until(() => server.parts.presence.isViewing(people[1].id, channelId));
    const shown = () => b.all("typing").at(-1)?.names.join();

    hidden.emit("typing", { channelId });
    await hidden.settle();
    a.emit("typing", { channelId });
    await until(() => shown() === "Ada");
    await a.say(channelId, "done");
    await until(() => shown() === "");

    a.emit("typing", { channelId });
    await until(() => shown() === "Ada");
    server.clock.advance(TYPING_LIFE);
    await until(() => shown() === "");

    await elsewhere.settle();
    assert.deepEqual(elsewhere.all("typing"), []);
    assert.ok(
      b.all("typing").every(({ userIds }) => !userIds.includes(people[3].id)),
    );
  });
});
