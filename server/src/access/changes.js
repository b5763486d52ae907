import { distinct, groupBy } from "../infra/collections.js";
import { notFound } from "../infra/errors.js";
import * as queries from "./queries.js";

/** No send that was allowed under the old access may commit after the change. In id order, as sends lock. */
async function outwaitSends(tx, changes) {
  for (const channelId of distinct(changes.flatMap(({ lost }) => lost)).sort())
    await queries.lockChannel(tx, channelId);
}

/** Keeps one row of marks for exactly the channels that each member can see. */
async function alignMarks(tx, changes) {
  for (const [side, apply] of [
    ["gained", queries.startMarks],
    ["lost", queries.dropMarks],
  ]) {
    const pairs = changes.flatMap((change) =>
      change[side].map((channelId) => ({ channelId, userId: change.userId })),
    );
    for (const [channelId, people] of groupBy(
      pairs,
      (pair) => pair.channelId,
    )) {
      await apply(
        tx,
        channelId,
        people.map((pair) => pair.userId),
      );
    }
  }
}

/**
 * The only way to change who may see or do what. `work(tx, before)` runs in a transaction that holds
 * the group's lock and raises its version; open sockets have followed by the time this resolves.
 * A new group passes `insertGroup(tx)`, which runs first.
 */
export const createChange =
  ({ db, cache, audience }) =>
  async (groupId, work, { insertGroup } = {}) => {
    const { result, after, changes } = await db
      .transaction()
      .execute(async (tx) => {
        await insertGroup?.(tx);
        if (!(await queries.lockGroup(tx, groupId))) throw notFound();
        const before = await cache.read(tx, groupId);
        await queries.raiseVersion(tx, groupId);

        const result = await work(tx, before);

        const after = await cache.read(tx, groupId);
        const changes = [...after.changesSince(before)];
        await outwaitSends(tx, changes);
        await alignMarks(tx, changes);
        for (const id of before.channels.keys())
          if (!after.channels.has(id)) await queries.noteDeletedChannel(tx, id);
        return { result, after, changes };
      });

    const joinerIds = changes
      .filter(({ oldRole }) => !oldRole)
      .map(({ userId }) => userId);
    await audience.announce(cache.remember(after), joinerIds);
    return result;
  };
