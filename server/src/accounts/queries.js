import { inChunks } from "../infra/collections.js";
import { withSearchName } from "../infra/database/search.js";

const PERSON = ["id", "displayName", "avatarUrl"];
const PROFILE = [...PERSON, "hidePresence", "isModerator"];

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

/** Resolves to whoever has this identity, whether new or not. */
export const ensureUser = (tx, user) =>
  tx
    .insertInto("users")
    .values(withSearchName(user, "displayName"))
    .onConflict((conflict) =>
      conflict
        .columns(["issuer", "subject"])
        .doUpdateSet({ issuer: user.issuer }),
    )
    .returning(["id", "suspendedAt"])
    .executeTakeFirstOrThrow();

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

/** Resolves to nothing if the account is being erased already. */
export const insertErasure = (tx, erasure) =>
  tx
    .insertInto("erasures")
    .values(erasure)
    .onConflict((conflict) => conflict.doNothing())
    .returning("userId")
    .executeTakeFirst();

export const listErasures = (db, before) =>
  db
    .selectFrom("erasures")
    .selectAll()
    .where("createdAt", "<=", before)
    .execute();

export const deleteErasure = (db, userId) =>
  db.deleteFrom("erasures").where("userId", "=", userId).execute();
