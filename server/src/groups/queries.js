export const insertGroup = (tx, group) =>
  tx.insertInto("groups").values(group).execute();

export const findGroup = (db, groupId) =>
  db
    .selectFrom("groups")
    .selectAll()
    .where("id", "=", groupId)
    .executeTakeFirst();

export const updateGroup = (db, groupId, changes) =>
  db.updateTable("groups").set(changes).where("id", "=", groupId).execute();

export const listGroupsOf = (db, userId, groupId) =>
  db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.groupId")
    .selectAll("groups")
    .select(["role", "pinned", "archived", "sortIndex"])
    .where("userId", "=", userId)
    .$if(Boolean(groupId), (query) => query.where("groupId", "=", groupId))
    .orderBy("pinned", "desc")
    .orderBy("sortIndex")
    .orderBy("groups.id")
    .execute();

const countMembers = (tx, groupId, change) =>
  updateGroup(tx, groupId, (eb) => ({
    memberCount: eb("memberCount", "+", change),
  }));

/** The new card goes after the person's others, so that none of them moves. */
export async function insertMember(tx, { groupId, userId, role, joinedAt }) {
  const sortIndex = (eb) =>
    eb
      .selectFrom("memberships")
      .select(({ fn, lit }) =>
        eb(fn.coalesce(fn.max("sortIndex"), lit(0)), "+", lit(1)).as("next"),
      )
      .where("userId", "=", userId);
  await tx
    .insertInto("memberships")
    .values({ groupId, userId, role, joinedAt, sortIndex })
    .execute();
  await countMembers(tx, groupId, 1);
}

export async function deleteMember(tx, groupId, userId) {
  await tx
    .deleteFrom("memberships")
    .where("groupId", "=", groupId)
    .where("userId", "=", userId)
    .execute();
  await countMembers(tx, groupId, -1);
}

export const insertInvite = (db, invite) =>
  db.insertInto("invites").values(invite).execute();

export const findInvite = (db, code) =>
  db
    .selectFrom("invites")
    .selectAll()
    .where("code", "=", code)
    .executeTakeFirst();

export const revokeInvite = (db, code) =>
  db
    .updateTable("invites")
    .set({ revoked: true })
    .where("code", "=", code)
    .execute();
