import { withSearchName } from "../infra/database/search.js";

export const insertGroup = (tx, group) =>
  tx.insertInto("groups").values(withSearchName(group, "name")).execute();

export const findGroup = (db, groupId) =>
  db
    .selectFrom("groups")
    .selectAll()
    .where("id", "=", groupId)
    .executeTakeFirst();

export const listGroups = (db, groupIds) =>
  db.selectFrom("groups").selectAll().where("id", "in", groupIds).execute();

export const updateGroup = (db, groupId, changes) =>
  db
    .updateTable("groups")
    .set(withSearchName(changes, "name"))
    .where("id", "=", groupId)
    .execute();

export const deleteGroup = (tx, groupId) =>
  tx.deleteFrom("groups").where("id", "=", groupId).execute();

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

export const listUnannouncedEnds = (db, now) =>
  db
    .selectFrom("groups")
    .select("id")
    .where("isEndAnnounced", "=", false)
    .where("endsAt", "<=", now)
    .execute();
