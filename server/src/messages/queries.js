import { inChunks } from "../infra/collections.js";
import { toJson } from "../infra/database/index.js";
import { prepare } from "../infra/database/prepared.js";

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

/** Takes the channel's next `positions` and `revisions`, and its lock until the commit. */
export const reserveNumbers = prepare((db, slot) =>
  db
    .updateTable("channels")
    .set((eb) => ({
      lastPosition: eb("lastPosition", "+", slot("positions")),
      lastRevision: eb("lastRevision", "+", slot("revisions")),
    }))
    .where("id", "=", slot("channelId"))
    .returning(["lastPosition", "lastRevision"]),
);

export const findAccessVersion = async (tx, groupId) =>
  (
    await tx
      .selectFrom("groups")
      .select("accessVersion")
      .where("id", "=", groupId)
      .executeTakeFirst()
  )?.accessVersion;

const GIVEN_COLUMNS = [
  "id",
  "channelId",
  "kind",
  "authorId",
  "clientId",
  "text",
  "parentId",
  "attachmentCount",
  "createdAt",
];

const insertMessage = prepare((db, slot) => {
  const reserved = (column) =>
    db
      .selectFrom("channels")
      .innerJoin("groups", "groups.id", "channels.groupId")
      .select((eb) => eb(column, "-", slot("fromEnd")).as("number"))
      .where("channels.id", "=", slot("row", "channelId"))
      .where("accessVersion", "=", slot("accessVersion"));
  return db.insertInto("messages").values({
    ...Object.fromEntries(
      GIVEN_COLUMNS.map((name) => [name, slot("row", name)]),
    ),
    mentions: slot("mentions"),
    position: reserved("lastPosition"),
    revision: reserved("lastRevision"),
  });
});

/**
 * The row takes the reserved numbers `fromEnd` before the channel's last. Once the group has moved past
 * `accessVersion` it gets none, which fails the commit.
 */
export const bindInsert = (db, row, fromEnd, accessVersion) =>
  insertMessage.bind(db, {
    row,
    fromEnd,
    accessVersion,
    mentions: toJsonOrNull(row.mentions),
  });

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
export const listAuthorship = prepare((db, slot) =>
  db
    .selectFrom("messages")
    .select(["id", "authorId", "position"])
    .where("channelId", "=", slot("channelId"))
    .where("position", ">=", slot("first"))
    .where("position", "<=", slot("last"))
    .where("kind", "=", "user")
    .orderBy("position"),
);
