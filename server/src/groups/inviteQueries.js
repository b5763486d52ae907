export const insertInvite = (db, invite) =>
  db.insertInto("invites").values(invite).execute();

const invites = (db) =>
  db
    .selectFrom("invites")
    .innerJoin("users", "users.id", "invites.createdBy")
    .selectAll("invites")
    .select("displayName as creatorName");

export const findInvite = (db, code) =>
  invites(db).where("code", "=", code).executeTakeFirst();

export const listActiveInvites = (db, groupId, now) =>
  invites(db)
    .where((eb) => eb.and({ groupId, revoked: false }))
    .where("expiresAt", ">", now)
    .orderBy("invites.createdAt", "desc")
    .execute();

export const revokeInvite = (db, code) =>
  db
    .updateTable("invites")
    .set({ revoked: true })
    .where("code", "=", code)
    .execute();
