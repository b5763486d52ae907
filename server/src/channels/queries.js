import { toJson } from "../infra/database/index.js";

const toRow = (channel) => ({
  ...channel,
  allowedRoleIds: toJson(channel.allowedRoleIds),
});

export const insertChannel = (tx, channel) =>
  tx.insertInto("channels").values(toRow(channel)).execute();

export const updateChannel = (tx, channelId, changes) =>
  tx
    .updateTable("channels")
    .set(toRow(changes))
    .where("id", "=", channelId)
    .execute();

/** Channels with no category come first. */
const channelsInOrder = (db) =>
  db
    .selectFrom("channels")
    .leftJoin("categories", "categories.id", "channels.categoryId")
    .selectAll("channels")
    .select("categories.name as categoryName")
    .orderBy(({ fn, lit }) => fn.coalesce("categories.position", lit(-1)))
    .orderBy("channels.position");

export const findChannel = (db, channelId) =>
  channelsInOrder(db).where("channels.id", "=", channelId).executeTakeFirst();

export const listChannels = (db, groupId) =>
  channelsInOrder(db).where("channels.groupId", "=", groupId).execute();

/** A person has marks in exactly the channels that they can see. */
export const listChannelsOf = (db, userId, groupId) =>
  channelsInOrder(db)
    .innerJoin("marks", "marks.channelId", "channels.id")
    .select("readPosition")
    .where("userId", "=", userId)
    .$if(Boolean(groupId), (query) =>
      query.where("channels.groupId", "=", groupId),
    )
    .execute();

export const insertCategory = (tx, category) =>
  tx.insertInto("categories").values(category).execute();

export const findCategory = (db, categoryId) =>
  db
    .selectFrom("categories")
    .selectAll()
    .where("id", "=", categoryId)
    .executeTakeFirst();

export const listCategories = (db, groupId) =>
  db
    .selectFrom("categories")
    .selectAll()
    .where("groupId", "=", groupId)
    .orderBy("position")
    .execute();

export const emptyCategory = (tx, { id, groupId }) =>
  tx
    .updateTable("channels")
    .set({ categoryId: null })
    .where((eb) => eb.and({ groupId, categoryId: id }))
    .execute();

/** These take "channels" or "categories" as their `table`. */
export const updateRow = (tx, table, id, changes) =>
  tx.updateTable(table).set(changes).where("id", "=", id).execute();

export const deleteRow = (tx, table, id) =>
  tx.deleteFrom(table).where("id", "=", id).execute();
