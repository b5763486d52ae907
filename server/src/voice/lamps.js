/** "Up for talking": a lamp on the group's card, whose owner is nudged once when company turns up. */
import { HOUR } from "#protocol/limits";
import { LAMP_LIFE } from "#protocol/voice/limits";
import { createBatches } from "../infra/batches.js";
import { toIso } from "../infra/clock.js";
import * as queries from "./queries.js";

export function createLamps({
  db,
  clock,
  log,
  jobs,
  access,
  accounts,
  directory,
  events,
}) {
  async function present(rows) {
    const people = await accounts.profiles.peopleById(
      rows.map(({ userId }) => userId),
    );
    return rows.map(({ groupId, userId, endsAt }) => ({
      groupId,
      person: people.get(userId),
      endsAt: toIso(endsAt),
    }));
  }

  async function announce(groupAccess) {
    const { groupId } = groupAccess;
    const items = await present(
      await queries.listLampsIn(db, groupId, clock.now()),
    );
    const event = { type: "voice.lamps", groupId, items };
    access.audience.toGroup(groupAccess, event);
    return items;
  }

  async function nudge({ groupId, companionId, isInRoom }) {
    const lamps = await queries.listLampsIn(db, groupId, clock.now());
    const waiting = lamps.filter(
      ({ userId, wasNudged }) => !wasNudged && userId !== companionId,
    );
    if (waiting.length === 0) return;

    const people = await accounts.profiles.peopleById([companionId]);
    const person = people.get(companionId);
    const blockerIds = new Set(await accounts.blocks.blockersOf(companionId));
    const seatedIds = directory.seatsIn(groupId).map((seat) => seat.person.id);
    for (const { userId } of waiting) {
      if (blockerIds.has(userId) || seatedIds.includes(userId)) continue;
      if (!(await queries.markNudged(db, { groupId, userId }))) continue;
      const fields = { groupId, person, isInRoom };
      access.audience.toUser(userId, { type: "voice.nudge", ...fields });
      events.emit("nudge", { userId, ...fields });
    }
  }

  const arrivals = createBatches({
    maxSize: 1,
    process: (items) => Promise.all(items.map(nudge)),
  });
  events.on("seated", ({ room, person }) =>
    arrivals
      .add({ groupId: room.groupId, companionId: person.id, isInRoom: true })
      .catch((error) => log.error({ err: error }, "could not nudge")),
  );

  jobs.everyOnOneNode(HOUR, function deleteEndedLamps() {
    return queries.deleteLampsEndedBy(db, clock.now());
  });

  return {
    settled: arrivals.settled,

    listFor: async (userId) =>
      present(await queries.listLampsShownTo(db, userId, clock.now())),

    async light(userId, groupId) {
      const group = await access.demand(userId, "voice.join", { groupId });
      const endsAt = clock.now() + LAMP_LIFE;
      await queries.saveLamp(db, { groupId, userId, endsAt });
      await nudge({ groupId, companionId: userId, isInRoom: false });
      return announce(group);
    },

    async putOut(userId, groupId) {
      const group = await access.demand(userId, "group.view", { groupId });
      await queries.deleteLamp(db, groupId, userId);
      return announce(group);
    },
  };
}
