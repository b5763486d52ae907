/** How far each member has received and read each channel. Receipts share a few commits a second. */
import { groupBy } from "../infra/collections.js";
import { commitTogether } from "../infra/database/prepared.js";
import * as queries from "./markQueries.js";
import { createPace } from "./pace.js";

const REST_BETWEEN_COMMITS = 250;

/** A message is delivered once anyone but its author has it, so the two who are furthest decide every such tick. */
const DECIDING_DELIVERIES = 2;

const compare = (a, b) => (a < b ? -1 : Number(a > b));

export function createMarks({ db, clock, log, access, locator, ticks }) {
  /** For each channel, each person's furthest receipt, furthest first. */
  const furthestByChannel = (receipts) =>
    Array.from(
      groupBy(receipts, ({ channelId }) => channelId).values(),
      (inChannel) => {
        const seen = new Set();
        return inChannel
          .sort((a, b) => b.position - a.position)
          .filter(({ userId }) => !seen.has(userId) && seen.add(userId));
      },
    );

  async function announceRead({ userId, channelId, position }) {
    const groupId = await access.groupIdOf(channelId);
    access.audience.toUser(userId, {
      type: "read.updated",
      groupId,
      channelId,
      position,
    });
  }

  /** Resolves to those of the receipts that moved no mark. */
  async function advance(receipts) {
    if (receipts.length === 0) return [];
    // In key order, so that two nodes never wait for each other's rows.
    receipts.sort(
      (a, b) =>
        compare(a.channelId, b.channelId) || compare(a.userId, b.userId),
    );
    const moved = await commitTogether(
      db,
      receipts.map((one) =>
        (one.isRead ? queries.advanceRead : queries.advanceDelivered).bind(
          db,
          one,
        ),
      ),
    );
    for (const receipt of receipts.filter((_, at) => moved[at].length > 0)) {
      ticks.review(receipt);
      if (receipt.isRead) await announceRead(receipt);
    }
    return receipts.filter((_, at) => moved[at].length === 0);
  }

  async function storeReceipts(unplaced) {
    const receipts = await locator.place(unplaced);
    const reads = furthestByChannel(receipts.filter(({ isRead }) => isRead));
    const deliveries = furthestByChannel(
      receipts.filter(({ isRead }) => !isRead),
    );
    const unmoved = new Set(
      await advance([
        ...reads.flat(),
        ...deliveries.flatMap((all) => all.slice(0, DECIDING_DELIVERIES)),
      ]),
    );
    // One of the two may have been a stranger's, or a latecomer's for what came before them.
    await advance(
      deliveries
        .filter((all) => all.some((receipt) => unmoved.has(receipt)))
        .flatMap((all) => all.slice(DECIDING_DELIVERIES)),
    );
  }

  const pace = createPace({
    clock,
    log,
    restMs: REST_BETWEEN_COMMITS,
    work: storeReceipts,
  });

  return {
    /** Someone who cannot see the channel has no marks in it, so their receipt changes nothing. */
    record: (userId, { channelId, messageId }, { isRead }) =>
      pace.add({ userId, channelId, messageId, isRead, position: 0 }),

    /** A map from channel id to its unread count, for all of a person's groups or for one. */
    async unreadCounts(userId, groupId) {
      const rows = await queries.countUnread(db, userId, groupId);
      return new Map(rows.map(({ channelId, count }) => [channelId, count]));
    },

    close: pace.close,
  };
}
