/** How far each member has received and read each channel. */
import { createBatches } from "../infra/batches.js";
import { distinct } from "../infra/collections.js";
import * as queries from "./queries.js";

const MAX_BATCH = 2000;

export function createMarks({ db, access }) {
  /** Many receipts from one person for one channel come down to the furthest of each kind. */
  async function furthestOf(receipts) {
    const rows = await queries.listPositions(
      db,
      distinct(receipts.map(({ messageId }) => messageId)),
    );
    const messages = new Map(rows.map((row) => [row.id, row]));
    const furthest = new Map();
    for (const { userId, channelId, messageId, isRead } of receipts) {
      const message = messages.get(messageId);
      if (message?.channelId !== channelId) continue;
      const key = `${channelId} ${userId}`;
      const mark = furthest.get(key) ?? {
        channelId,
        userId,
        delivered: 0,
        read: 0,
      };
      mark.delivered = Math.max(mark.delivered, message.position);
      if (isRead) mark.read = Math.max(mark.read, message.position);
      furthest.set(key, mark);
    }
    // In key order, so that two nodes never wait for each other's rows.
    return [...furthest.keys()].sort().map((key) => furthest.get(key));
  }

  async function store(receipts) {
    const marks = await furthestOf(receipts);
    const moved = await db
      .transaction()
      .execute((tx) =>
        Promise.all(marks.map((mark) => queries.advanceMark(tx, mark))),
      );
    for (const [index, { userId, channelId, read }] of marks.entries()) {
      if (moved[index]?.readPosition !== read || read === 0) continue;
      const groupId = await access.groupIdOf(channelId);
      access.audience.toUser(userId, {
        type: "read.updated",
        groupId,
        channelId,
        position: read,
      });
    }
    return [];
  }

  const batches = createBatches({ maxSize: MAX_BATCH, process: store });

  return {
    /** Someone who cannot see the channel has no marks in it, so their receipt changes nothing. */
    record: (userId, { channelId, messageId }, { isRead }) =>
      batches.add({ userId, channelId, messageId, isRead }),

    /** A map from channel id to its unread count, for all of a person's groups or for one. */
    async unreadCounts(userId, groupId) {
      const rows = await queries.countUnread(db, userId, groupId);
      return new Map(rows.map(({ channelId, count }) => [channelId, count]));
    },

    settled: batches.settled,
  };
}
