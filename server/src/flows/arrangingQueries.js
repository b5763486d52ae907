export const updateMembership = (db, userId, groupId, changes) =>
  db
    .updateTable("memberships")
    .set(changes)
    .where("userId", "=", userId)
    .where("groupId", "=", groupId)
    .execute();

/** Where each of a person's cards stands. Locking their own row first makes two devices take turns. */
export async function lockPlaces(tx, userId) {
  await tx
    .updateTable("users")
    .set((eb) => ({ displayName: eb.ref("displayName") }))
    .where("id", "=", userId)
    .execute();
  return tx
    .selectFrom("memberships")
    .select(["groupId as id", "sortIndex"])
    .where("userId", "=", userId)
    .execute();
}
