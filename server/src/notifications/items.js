/** The Notifications list. It records its items whatever the levels and quiet hours say. */
import { NOTIFICATIONS_PAGE_SIZE } from "#protocol/notifications";
import { toIso } from "../infra/clock.js";
import { distinct } from "../infra/collections.js";
import { toJson } from "../infra/database/index.js";
import { newId } from "../infra/ids.js";
import * as queries from "./itemQueries.js";
import { withPreviews } from "./previews.js";

export function createItems({ db, clock, access, accounts, messages }) {
  /** A mention is shown from its message as that is now, so it follows edits, deletion and reading. */
  async function present(rows) {
    const found = await messages.listByIds(
      distinct(rows.map(({ messageId }) => messageId).filter(Boolean)),
    );
    const shown = new Map(withPreviews(found).map((one) => [one.id, one]));
    return rows.flatMap(({ readPosition, ...row }) => {
      const item = {
        ...row,
        targetRef: row.messageId ?? row.groupId,
        createdAt: toIso(row.createdAt),
      };
      if (!row.messageId) return [item];
      if (!shown.has(row.messageId)) return [];
      const { author, preview, position } = shown.get(row.messageId);
      return {
        ...item,
        detail: { author, preview },
        read: row.read || position <= readPosition,
      };
    });
  }

  async function record(userIds, { detail = {}, ...subject }) {
    const rows = userIds.map((userId) => ({
      ...subject,
      id: newId(),
      userId,
      detail: toJson(detail),
      createdAt: clock.now(),
    }));
    await queries.insertItems(db, rows);
    const stored = await queries.listItemsByIds(
      db,
      rows.map(({ id }) => id),
    );
    for (const { userId, ...item } of await present(stored))
      access.audience.toUser(userId, { type: "notification.new", item });
  }

  return {
    record,

    async recordMention({ id, groupId, channelId, authorId, mentions }) {
      const spared = [
        authorId,
        ...(await accounts.blocks.blockersOf(authorId)),
      ];
      await record(
        mentions.filter((userId) => !spared.includes(userId)),
        { kind: "mention", groupId, channelId, messageId: id },
      );
    },

    async page(userId, before) {
      const limit = NOTIFICATIONS_PAGE_SIZE;
      const rows = await queries.listItems(db, userId, { before, limit });
      return { items: await present(rows), next: rows[limit - 1]?.id ?? null };
    },

    async markRead(userId, ids) {
      await queries.markRead(db, userId, ids);
      access.audience.toUser(userId, { type: "notification.read" });
    },

    forget: (userId) => queries.deleteItemsOf(db, userId),
  };
}
