/** Who may use the moderator console. Only the operator's command changes that. */

const accounts = (db) =>
  db
    .selectFrom("users")
    .leftJoin("providerAccounts", "providerAccounts.subject", "users.subject")
    .select(["users.id", "users.displayName", "username"])
    .where("deletedAt", "is", null);

export const listModerators = (db) =>
  accounts(db).where("isModerator", "=", true).orderBy("users.id").execute();

/** `who` is a username or an account's id. Resolves to the account, or to nothing if there is none. */
export async function setModerator(db, who, isModerator) {
  const name = who.trim().toLowerCase();
  const matches = await accounts(db)
    .where((eb) => eb("username", "=", name).or("users.id", "=", name))
    .execute();
  // Someone could have taken another's id as their username.
  const account = matches.find(({ id }) => id === name) ?? matches[0];
  if (account)
    await db
      .updateTable("users")
      .set({ isModerator })
      .where("id", "=", account.id)
      .execute();
  return account;
}
