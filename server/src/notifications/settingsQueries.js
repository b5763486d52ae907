import { inChunks } from "../infra/collections.js";

export const listSettings = (db, userIds) =>
  inChunks(userIds, (ids) =>
    db
      .selectFrom("notificationSettings")
      .selectAll()
      .where("userId", "in", ids)
      .execute(),
  );

export const listLevels = (db, userIds, groupId) =>
  inChunks(userIds, (ids) =>
    db
      .selectFrom("notificationLevels")
      .select(["userId", "placeId", "level"])
      .where("userId", "in", ids)
      .$if(Boolean(groupId), (query) => query.where("groupId", "=", groupId))
      .execute(),
  );

export const saveSettings = (db, userId, changes) =>
  db
    .insertInto("notificationSettings")
    .values({ userId, ...changes })
    .onConflict((conflict) =>
      conflict.column("userId").doUpdateSet({ userId, ...changes }),
    )
    .execute();

export const saveLevel = (db, row) =>
  db
    .insertInto("notificationLevels")
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(["userId", "placeId"]).doUpdateSet({ level: row.level }),
    )
    .execute();

export const deleteLevel = (db, { userId, placeId }) =>
  db
    .deleteFrom("notificationLevels")
    .where("userId", "=", userId)
    .where("placeId", "=", placeId)
    .execute();

export async function deleteSettingsOf(db, userId) {
  for (const table of ["notificationLevels", "notificationSettings"])
    await db.deleteFrom(table).where("userId", "=", userId).execute();
}
