import { nameContains } from "../infra/database/search.js";

const PERSON = ["users.id", "displayName", "avatarUrl"];

const countMembers = (tx, groupId, change) =>
  tx
    .updateTable("groups")
    .set((eb) => ({ memberCount: eb("memberCount", "+", change) }))
    .where("id", "=", groupId)
    .execute();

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
    .values({ groupId, userId, role, joinedAt, roleSince: joinedAt, sortIndex })
    .execute();
  await countMembers(tx, groupId, 1);
}

export async function deleteMember(tx, groupId, userId) {
  await tx
    .deleteFrom("memberships")
    .where((eb) => eb.and({ groupId, userId }))
    .execute();
  await countMembers(tx, groupId, -1);
}

export const updateMember = (tx, groupId, userId, changes) =>
  tx
    .updateTable("memberships")
    .set(changes)
    .where((eb) => eb.and({ groupId, userId }))
    .execute();

/** Those in one role, longest in it first. */
export const listInRole = (db, groupId, role, { q, limit }) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select([...PERSON, "role"])
    .where((eb) => eb.and({ groupId, role }))
    .$if(Boolean(q), (query) => query.where(nameContains(q)))
    .orderBy("roleSince")
    .orderBy("userId")
    .limit(limit)
    .execute();

export const insertBan = (tx, ban) =>
  tx
    .insertInto("bans")
    .values(ban)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const findBan = (db, groupId, userId) =>
  db
    .selectFrom("bans")
    .select("createdAt")
    .where((eb) => eb.and({ groupId, userId }))
    .executeTakeFirst();

export const deleteBan = (tx, groupId, userId) =>
  tx
    .deleteFrom("bans")
    .where((eb) => eb.and({ groupId, userId }))
    .execute();

export const listBanned = (db, groupId, { q, limit }) =>
  db
    .selectFrom("bans")
    .innerJoin("users", "users.id", "bans.userId")
    .select(PERSON)
    .where("groupId", "=", groupId)
    .where("deletedAt", "is", null)
    .where(nameContains(q))
    .orderBy("bans.createdAt", "desc")
    .orderBy("userId")
    .limit(limit)
    .execute();
