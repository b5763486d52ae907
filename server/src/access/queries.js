import { inChunks } from "../infra/collections.js";

export const findGroup = (db, groupId) =>
  db
    .selectFrom("groups")
    .select(["accessVersion", "endsAt", "ownerId"])
    .where("id", "=", groupId)
    .executeTakeFirst();

export const listVersions = (db, groupIds) =>
  inChunks(groupIds, (ids) =>
    db
      .selectFrom("groups")
      .select(["id", "accessVersion"])
      .where("id", "in", ids)
      .execute(),
  );

export const listRoles = (db, groupId) =>
  db
    .selectFrom("memberships")
    .select(["userId", "role"])
    .where("groupId", "=", groupId)
    .execute();

export const listChannelRules = (db, groupId) =>
  db
    .selectFrom("channels")
    .select(["id", "isPrivate", "allowedRoleIds"])
    .where("groupId", "=", groupId)
    .orderBy("id")
    .execute();

export const listGroupIdsOf = async (db, userId) =>
  (
    await db
      .selectFrom("memberships")
      .select("groupId")
      .where("userId", "=", userId)
      .execute()
  ).map(({ groupId }) => groupId);

export const findGroupIdOfChannel = async (db, channelId) =>
  (
    await db
      .selectFrom("channels")
      .select("groupId")
      .where("id", "=", channelId)
      .executeTakeFirst()
  )?.groupId;

/** An update that changes nothing is the row lock that both engines have. */
export const lockGroup = (tx, groupId) =>
  tx
    .updateTable("groups")
    .set((eb) => ({ accessVersion: eb.ref("accessVersion") }))
    .where("id", "=", groupId)
    .returning("id")
    .executeTakeFirst();

/** Waits for the channel's sends in progress, and holds back new ones until the transaction ends. */
export const lockChannel = (tx, channelId) =>
  tx
    .updateTable("channels")
    .set((eb) => ({ lastPosition: eb.ref("lastPosition") }))
    .where("id", "=", channelId)
    .execute();

export const raiseVersion = (tx, groupId) =>
  tx
    .updateTable("groups")
    .set((eb) => ({ accessVersion: eb("accessVersion", "+", 1) }))
    .where("id", "=", groupId)
    .execute();

/** Marks start where the channel stands, so that nothing from before is unread or awaited. */
export const startMarks = (tx, channelId, userIds) =>
  inChunks(userIds, (ids) =>
    tx
      .insertInto("marks")
      .columns([
        "channelId",
        "userId",
        "fromPosition",
        "deliveredPosition",
        "readPosition",
      ])
      .expression((eb) =>
        eb
          .selectFrom("channels")
          .innerJoin("memberships", "memberships.groupId", "channels.groupId")
          .select([
            "channels.id",
            "userId",
            "lastPosition",
            "lastPosition",
            "lastPosition",
          ])
          .where("channels.id", "=", channelId)
          .where("userId", "in", ids),
      )
      .execute(),
  );

export const dropMarks = (tx, channelId, userIds) =>
  inChunks(userIds, (ids) =>
    tx
      .deleteFrom("marks")
      .where("channelId", "=", channelId)
      .where("userId", "in", ids)
      .execute(),
  );

export const noteDeletedChannel = (tx, id) =>
  tx.insertInto("deletedChannels").values({ id }).execute();
