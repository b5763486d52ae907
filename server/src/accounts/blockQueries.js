export const listBlocked = (db, blockerId) =>
  db
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blocks.blockedId")
    .select(["id", "displayName", "avatarUrl"])
    .where("blockerId", "=", blockerId)
    .orderBy("blocks.createdAt", "desc")
    .execute();

export const listBlockerIds = async (db, blockedId) =>
  (
    await db
      .selectFrom("blocks")
      .select("blockerId")
      .where("blockedId", "=", blockedId)
      .execute()
  ).map(({ blockerId }) => blockerId);

export const insertBlock = (db, block) =>
  db
    .insertInto("blocks")
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteBlock = (db, blockerId, blockedId) =>
  db
    .deleteFrom("blocks")
    .where("blockerId", "=", blockerId)
    .where("blockedId", "=", blockedId)
    .execute();

export const deleteBlocksOf = (db, userId) =>
  db
    .deleteFrom("blocks")
    .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
    .execute();
