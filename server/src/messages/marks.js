/** How far each member has received and read each channel. Receipts share a few commits a second. */
import { commitTogether } from "../infra/database/prepared.js";
import * as queries from "./markQueries.js";
import { createPace } from "./pace.js";

const REST_BETWEEN_COMMITS = 250;

export function createMarks({ db, clock, log, access, locator, ticks }) {
  /** Many receipts of one kind from one person for one channel come down to the furthest. */
  async function furthestOf(receipts) {
    const messages = await locator.locate(
      receipts.map(({ messageId }) => messageId),
    );
    const furthest = new Map();
    for (const { userId, channelId, messageId, isRead } of receipts) {
      const message = messages.get(messageId);
      if (message?.channelId !== channelId) continue;
      const { position } = message;
      const key = channelId + userId + isRead;
      if (position > (furthest.get(key)?.position ?? 0))
        furthest.set(key, { userId, channelId, isRead, position });
    }
    // In key order, so that two nodes never wait for each other's rows.
    return [...furthest.keys()].sort().map((key) => furthest.get(key));
  }

  async function announceRead({ userId, channelId, position }) {
    const groupId = await access.groupIdOf(channelId);
    access.audience.toUser(userId, {
      type: "read.updated",
      groupId,
      channelId,
      position,
    });
  }

  async function storeReceipts(receipts) {
    const marks = await furthestOf(receipts);
    const moved = await commitTogether(
      db,
      marks.map((mark) =>
        (mark.isRead ? queries.advanceRead : queries.advanceDelivered).bind(
          db,
          mark,
        ),
      ),
    );
    for (const [index, mark] of marks.entries()) {
      if (moved[index].length === 0) continue;
      ticks.review(mark);
      if (mark.isRead) await announceRead(mark);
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
    record: (userId, { channelId, messageId }, { isRead }) =>
      pace.add({ userId, channelId, messageId, isRead }),

    /** A map from channel id to its unread count, for all of a person's groups or for one. */
    async unreadCounts(userId, groupId) {
      const rows = await queries.countUnread(db, userId, groupId);
      return new Map(rows.map(({ channelId, count }) => [channelId, count]));
    },

    close: pace.close,
  };
}
