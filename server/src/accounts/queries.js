import { inChunks } from "../infra/collections.js";
import { withSearchName } from "../infra/database/search.js";

const PERSON = ["id", "displayName", "avatarUrl"];
const PROFILE = [...PERSON, "hidePresence"];

export const findProfile = (db, userId) =>
  db
    .selectFrom("users")
    .select(PROFILE)
    .where("id", "=", userId)
    .executeTakeFirst();

export const listProfiles = (db, userIds) =>
  inChunks(userIds, (ids) =>
    db.selectFrom("users").select(PROFILE).where("id", "in", ids).execute(),
  );

export const updateUser = (db, userId, changes) =>
  db
    .updateTable("users")
    .set(withSearchName(changes, "displayName"))
    .where("id", "=", userId)
    .execute();

/** Resolves to the id of whoever has this identity, whether new or not. */
export const ensureUser = async (tx, user) =>
  (
    await tx
      .insertInto("users")
      .values(withSearchName(user, "displayName"))
      .onConflict((conflict) =>
        conflict
          .columns(["issuer", "subject"])
          .doUpdateSet({ issuer: user.issuer }),
      )
      .returning("id")
      .executeTakeFirstOrThrow()
  ).id;

export const insertSession = (tx, session) =>
  tx.insertInto("sessions").values(session).execute();

export const findSession = (db, tokenHash) =>
  db
    .selectFrom("sessions")
    .select(["id", "userId"])
    .where("tokenHash", "=", tokenHash)
    .executeTakeFirst();

export const listLiveSessions = (db, sessionIds) =>
  inChunks(sessionIds, (ids) =>
    db.selectFrom("sessions").select("id").where("id", "in", ids).execute(),
  );

export const deleteSession = (db, sessionId) =>
  db.deleteFrom("sessions").where("id", "=", sessionId).execute();

export const deleteSessionsOf = (db, userId, keptId = "") =>
  db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "!=", keptId)
    .execute();
