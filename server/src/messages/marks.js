/** How far each member has received and read each channel. Receipts share a few commits a second. */
import { distinct, groupBy, inChunks } from "../infra/collections.js";
import * as markQueries from "./markQueries.js";
import { createPace } from "./pace.js";
import * as queries from "./queries.js";

const REST_BETWEEN_COMMITS = 200;

export function createMarks({ db, clock, log, access, ticks }) {
  /** Many receipts of one kind from one person for one channel come down to the furthest. */
  async function furthestOf(receipts) {
    const rows = await queries.listPositions(
      db,
      distinct(receipts.map(({ messageId }) => messageId)),
    );
    const messages = new Map(rows.map((row) => [row.id, row]));
    const furthest = new Map();
    for (const { userId, channelId, messageId, column } of receipts) {
      const message = messages.get(messageId);
      if (message?.channelId !== channelId) continue;
      const { position } = message;
      const key = channelId + column + userId;
      if (position > (furthest.get(key)?.position ?? 0))
        furthest.set(key, { userId, channelId, column, position });
    }
    return furthest.values();
  }

  /** People who reached the same message move in one statement. */
  function toMoves(marks) {
    const together = groupBy(
      marks,
      ({ channelId, column, position }) => channelId + column + position,
    );
    // In key order, so that two nodes take a channel's rows in the same order.
    return [...together.keys()].sort().map((key) => {
      const alike = together.get(key);
      return { ...alike[0], userIds: alike.map(({ userId }) => userId) };
    });
  }

  async function announceRead({ channelId, position }, readers) {
    const groupId = await access.groupIdOf(channelId);
    const event = { type: "read.updated", groupId, channelId, position };
    for (const { userId } of readers) access.audience.toUser(userId, event);
  }

  async function storeReceipts(receipts) {
    const moves = toMoves(await furthestOf(receipts));
    const advance = (tx, move) =>
      inChunks(move.userIds, (userIds) =>
        markQueries.advanceMarks(tx, { ...move, userIds }),
      );
    const moved = await db
      .transaction()
      .execute((tx) => Promise.all(moves.map((move) => advance(tx, move))));

    for (const [index, move] of moves.entries()) {
      if (moved[index].length === 0) continue;
      ticks.review(move.channelId);
      if (move.column === "readPosition")
        await announceRead(move, moved[index]);
    }
  }

  const pace = createPace({
    clock,
    log,
    restMs: REST_BETWEEN_COMMITS,
    work: storeReceipts,
  });

  return {
    /** Someone who cannot see the channel has no marks in it, so their receipt changes nothing. */
    record(userId, { channelId, messageId }, { isRead }) {
      const column = isRead ? "readPosition" : "deliveredPosition";
      pace.add({ userId, channelId, messageId, column });
    },

    /** A map from channel id to its unread count, for all of a person's groups or for one. */
    async unreadCounts(userId, groupId) {
      const rows = await markQueries.countUnread(db, userId, groupId);
      return new Map(rows.map(({ channelId, count }) => [channelId, count]));
    },

    close: pace.close,
  };
}
