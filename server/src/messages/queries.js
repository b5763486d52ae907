import { UNREAD_CAP } from "#protocol/limits";
import { inChunks } from "../infra/collections.js";

const inChannel = (db, channelId) =>
  db.selectFrom("messages").selectAll().where("channelId", "=", channelId);

export const listByClientIds = (db, clientIds) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("clientId", "in", clientIds)
    .execute();

/** Takes the channel's next `count` positions and revisions, and its lock until the commit. */
export const reserveNumbers = (tx, channelId, count) =>
  tx
    .updateTable("channels")
    .set((eb) => ({
      lastPosition: eb("lastPosition", "+", count),
      lastRevision: eb("lastRevision", "+", count),
    }))
    .where("id", "=", channelId)
    .returning((eb) => [
      "lastPosition",
      "lastRevision",
      eb
        .selectFrom("groups")
        .select("accessVersion")
        .whereRef("groups.id", "=", "channels.groupId")
        .as("accessVersion"),
    ])
    .executeTakeFirst();

export const insertMessages = (tx, rows) =>
  tx.insertInto("messages").values(rows).execute();

export const listPositions = (db, messageIds) =>
  inChunks(messageIds, (ids) =>
    db
      .selectFrom("messages")
      .select(["id", "channelId", "position"])
      .where("id", "in", ids)
      .execute(),
  );

export const listHeads = (db, channelIds) =>
  inChunks(channelIds, (ids) =>
    db
      .selectFrom("channels")
      .select([
        "id as channelId",
        "lastPosition as position",
        "lastRevision as revision",
      ])
      .where("id", "in", ids)
      .execute(),
  );

export const listVisibleHeads = (db, userId, channelIds) =>
  inChunks(channelIds, (ids) =>
    db
      .selectFrom("marks")
      .innerJoin("channels", "channels.id", "marks.channelId")
      .select([
        "channelId",
        "lastPosition as position",
        "lastRevision as revision",
      ])
      .where("userId", "=", userId)
      .where("channelId", "in", ids)
      .execute(),
  );

export const listBetween = (db, channelId, first, last) =>
  inChannel(db, channelId)
    .where("position", ">=", first)
    .where("position", "<=", last)
    .orderBy("position")
    .execute();

export const listChangedSince = (db, channelId, revision, limit) =>
  inChannel(db, channelId)
    .where("revision", ">", revision)
    .orderBy("revision")
    .limit(limit)
    .execute();

/** Resolves to the marks as they now stand, or to nothing when they were there already. */
export const advanceMark = (tx, { channelId, userId, delivered, read }) => {
  const atLeast = (eb, column, position) =>
    eb
      .case()
      .when(column, "<", position)
      .then(position)
      .else(eb.ref(column))
      .end();
  return tx
    .updateTable("marks")
    .set((eb) => ({
      deliveredPosition: atLeast(eb, "deliveredPosition", delivered),
      readPosition: atLeast(eb, "readPosition", read),
    }))
    .where("channelId", "=", channelId)
    .where("userId", "=", userId)
    .where((eb) =>
      eb("deliveredPosition", "<", delivered).or("readPosition", "<", read),
    )
    .returningAll()
    .executeTakeFirst();
};

/** Only channels with something past the read mark are looked into, and only as far as the cap. */
export const countUnread = (db, userId, groupId) =>
  db
    .selectFrom("marks")
    .innerJoin("channels", "channels.id", "marks.channelId")
    .select((eb) => {
      const unread = eb
        .selectFrom("messages")
        .select("position")
        .whereRef("messages.channelId", "=", "marks.channelId")
        .whereRef("position", ">", "readPosition")
        .where("authorId", "!=", userId)
        .orderBy("position")
        .limit(UNREAD_CAP);
      return [
        "channelId",
        eb
          .selectFrom(unread.as("unread"))
          .select(eb.fn.countAll().as("count"))
          .as("count"),
      ];
    })
    .where("userId", "=", userId)
    .whereRef("lastPosition", ">", "readPosition")
    .$if(Boolean(groupId), (query) => query.where("groupId", "=", groupId))
    .execute();
