import { inChunks } from "../infra/collections.js";

export const insertItems = (db, rows) =>
  inChunks(rows, (chunk) =>
    db.insertInto("notificationItems").values(chunk).execute(),
  );

/** Only what its owner can still see: a membership stands for the group, and marks for the channel. */
const shownItems = (db) =>
  db
    .selectFrom("notificationItems as items")
    .innerJoin("groups", "groups.id", "items.groupId")
    .innerJoin("memberships", (join) =>
      join
        .onRef("memberships.groupId", "=", "items.groupId")
        .onRef("memberships.userId", "=", "items.userId"),
    )
    .leftJoin("marks", (join) =>
      join
        .onRef("marks.channelId", "=", "items.channelId")
        .onRef("marks.userId", "=", "items.userId"),
    )
    .leftJoin("channels", "channels.id", "marks.channelId")
    .where((eb) =>
      eb("items.channelId", "is", null).or("channels.id", "is not", null),
    )
    .selectAll("items")
    .select([
      "groups.name as groupName",
      "channels.name as channelName",
      "marks.readPosition",
    ]);

export const listItems = (db, userId, { before, limit }) =>
  shownItems(db)
    .where("items.userId", "=", userId)
    .$if(Boolean(before), (query) => query.where("items.id", "<", before))
    .orderBy("items.id", "desc")
    .limit(limit)
    .execute();

export const listItemsByIds = (db, itemIds) =>
  inChunks(itemIds, (ids) =>
    shownItems(db).where("items.id", "in", ids).execute(),
  );

export const markRead = (db, userId, ids) =>
  db
    .updateTable("notificationItems")
    .set({ read: true })
    .where("userId", "=", userId)
    .where("read", "=", false)
    .$if(Boolean(ids), (query) => query.where("id", "in", ids))
    .execute();

export const deleteItemsOf = (db, userId) =>
  db.deleteFrom("notificationItems").where("userId", "=", userId).execute();
