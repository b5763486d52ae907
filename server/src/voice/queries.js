/** Lighting a lamp again renews it, nudge included. */
export const saveLamp = (db, { groupId, userId, endsAt }) =>
  db
    .insertInto("lamps")
    .values({ groupId, userId, endsAt, wasNudged: false })
    .onConflict((conflict) =>
      conflict
        .columns(["groupId", "userId"])
        .doUpdateSet({ endsAt, wasNudged: false }),
    )
    .execute();

export const deleteLamp = (db, groupId, userId) =>
  db
    .deleteFrom("lamps")
    .where("groupId", "=", groupId)
    .where("userId", "=", userId)
    .execute();

export const deleteLampsEndedBy = (db, now) =>
  db.deleteFrom("lamps").where("endsAt", "<=", now).execute();

/** The lit lamps of people who are still members, oldest first. */
const litLamps = (db, now) =>
  db
    .selectFrom("lamps")
    .innerJoin("memberships", (join) =>
      join
        .onRef("memberships.groupId", "=", "lamps.groupId")
        .onRef("memberships.userId", "=", "lamps.userId"),
    )
    .select(["lamps.groupId", "lamps.userId", "lamps.endsAt", "wasNudged"])
    .where("lamps.endsAt", ">", now)
    .orderBy("lamps.endsAt");

export const listLampsIn = (db, groupId, now) =>
  litLamps(db, now).where("lamps.groupId", "=", groupId).execute();

export const listLampsShownTo = (db, userId, now) =>
  litLamps(db, now)
    .where("lamps.groupId", "in", (eb) =>
      eb
        .selectFrom("memberships")
        .select("groupId")
        .where("userId", "=", userId),
    )
    .execute();

/** Resolves to whether this call was the first, which settles a race between nodes. */
export async function markNudged(db, { groupId, userId }) {
  const rows = await db
    .updateTable("lamps")
    .set({ wasNudged: true })
    .where("groupId", "=", groupId)
    .where("userId", "=", userId)
    .where("wasNudged", "=", false)
    .returning("userId")
    .execute();
  return rows.length > 0;
}
