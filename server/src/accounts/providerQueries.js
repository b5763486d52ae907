export const insertProviderAccount = (db, account) =>
  db.insertInto("providerAccounts").values(account).execute();

export const findProviderAccount = (db, username) =>
  db
    .selectFrom("providerAccounts")
    .selectAll()
    .where("username", "=", username)
    .executeTakeFirst();

export const insertProviderToken = (db, token) =>
  db.insertInto("providerTokens").values(token).execute();

export const takeProviderToken = (db, tokenHash) =>
  db
    .deleteFrom("providerTokens")
    .where("tokenHash", "=", tokenHash)
    .returningAll()
    .executeTakeFirst();

export const deleteExpiredProviderTokens = (db, now) =>
  db.deleteFrom("providerTokens").where("expiresAt", "<=", now).execute();
