import { inChunks } from "../infra/collections.js";

export const saveDevice = (db, { sessionId, ...device }) =>
  db
    .insertInto("devices")
    .values({ sessionId, ...device })
    .onConflict((conflict) => conflict.column("sessionId").doUpdateSet(device))
    .execute();

export const findDevice = (db, sessionId) =>
  db
    .selectFrom("devices")
    .select("sessionId")
    .where("sessionId", "=", sessionId)
    .executeTakeFirst();

export const listBlocks = (db, blockedIds) =>
  inChunks(blockedIds, (ids) =>
    db
      .selectFrom("blocks")
      .select(["blockerId", "blockedId"])
      .where("blockedId", "in", ids)
      .execute(),
  );

export const listGroups = (db, groupIds) =>
  inChunks(groupIds, (ids) =>
    db
      .selectFrom("groups")
      .select(["id", "name", "emoji", "colorA", "colorB", "memberCount"])
      .where("id", "in", ids)
      .execute(),
  );

export const listChannels = (db, channelIds) =>
  inChunks(channelIds, (ids) =>
    db
      .selectFrom("channels")
      .select(["id", "name"])
      .where("id", "in", ids)
      .execute(),
  );

/** Unread messages since a time, among the last `perChannel` of each channel, newest first. */
export const listRecentUnread = (db, userId, { after, perChannel, limit }) =>
  db
    .selectFrom("marks")
    .innerJoin("channels", "channels.id", "marks.channelId")
    .innerJoin("messages", "messages.channelId", "channels.id")
    .select("messages.id")
    .where("marks.userId", "=", userId)
    .whereRef("channels.lastPosition", ">", "marks.readPosition")
    .where("messages.position", ">", (eb) =>
      eb("channels.lastPosition", "-", perChannel),
    )
    // As a difference, so that the planner keeps the bound above for its index range.
    .where((eb) =>
      eb(eb("messages.position", "-", eb.ref("marks.readPosition")), ">", 0),
    )
    .where("messages.createdAt", ">", after)
    .orderBy("messages.createdAt", "desc")
    .limit(limit)
    .execute();

/** Unread messages since a time that mention the person, however far back in their channel. */
export const listUnreadMentions = (db, userId, { after, limit }) =>
  db
    .selectFrom("notificationItems as items")
    .innerJoin("messages", "messages.id", "items.messageId")
    .innerJoin("marks", "marks.channelId", "messages.channelId")
    .select("messages.id")
    .where("items.userId", "=", userId)
    .where("items.read", "=", false)
    .where("marks.userId", "=", userId)
    .whereRef("messages.position", ">", "marks.readPosition")
    .where("messages.createdAt", ">", after)
    .orderBy("items.id", "desc")
    .limit(limit)
    .execute();
