import { inChunks } from "../infra/collections.js";
import { toJson } from "../infra/database/index.js";

/** Most messages have no mentions and no reactions, and null costs nothing to store or to parse. */
const toJsonOrNull = (value) =>
  value && Object.keys(value).length > 0 ? toJson(value) : null;

const inChannel = (db, channelId) =>
  db.selectFrom("messages").selectAll().where("channelId", "=", channelId);

export const listByClientIds = (db, clientIds) =>
  db
    .selectFrom("messages")
    .selectAll()
    .where("clientId", "in", clientIds)
    .execute();

/** Takes the channel's next `count` positions and revisions, and its lock until the commit. */
export const reserveNumbers = (tx, channelId, count, revisionCount = count) =>
  tx
    .updateTable("channels")
    .set((eb) => ({
      lastPosition: eb("lastPosition", "+", count),
      lastRevision: eb("lastRevision", "+", revisionCount),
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
  tx
    .insertInto("messages")
    .values(
      rows.map((row) => ({ ...row, mentions: toJsonOrNull(row.mentions) })),
    )
    .execute();

export const updateMessage = (tx, row) =>
  tx
    .updateTable("messages")
    .set({
      revision: row.revision,
      text: row.text,
      parentId: row.parentId,
      mentions: toJsonOrNull(row.mentions),
      reactions: toJsonOrNull(row.reactions),
      attachmentCount: row.attachmentCount,
      editedAt: row.editedAt,
      deletedAt: row.deletedAt,
    })
    .where("id", "=", row.id)
    .execute();

export const listMessages = (db, messageIds) =>
  inChunks(messageIds, (ids) =>
    db.selectFrom("messages").selectAll().where("id", "in", ids).execute(),
  );

export const listWrittenBy = (db, authorId) =>
  db
    .selectFrom("messages")
    .select(["id", "channelId"])
    .where("authorId", "=", authorId)
    .where("deletedAt", "is", null)
    .execute();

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

/** Who wrote each of the messages that can carry a tick, oldest first. */
export const listAuthorship = (db, channelId, first, last) =>
  db
    .selectFrom("messages")
    .select(["id", "authorId", "position"])
    .where("channelId", "=", channelId)
    .where("position", ">=", first)
    .where("position", "<=", last)
    .where("kind", "=", "user")
    .orderBy("position")
    .execute();
