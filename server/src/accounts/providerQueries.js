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

export const deleteProviderTokensOf = (db, { issuer, subject }) =>
  db
    .deleteFrom("providerTokens")
    .where("issuer", "=", issuer)
    .where("subject", "=", subject)
    .execute();

export const findIdentity = (db, userId) =>
  db
    .selectFrom("users")
    .select(["issuer", "subject"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();

export const findUserByIdentity = (db, { issuer, subject }) =>
  db
    .selectFrom("users")
    .select("id")
    .where("issuer", "=", issuer)
    .where("subject", "=", subject)
    .executeTakeFirst();

export const findProviderAccountBySubject = (db, subject) =>
  db
    .selectFrom("providerAccounts")
    .selectAll()
    .where("subject", "=", subject)
    .executeTakeFirst();

export const setPasswordHash = (db, subject, passwordHash) =>
  db
    .updateTable("providerAccounts")
    .set({ passwordHash })
    .where("subject", "=", subject)
    .execute();

export const deleteProviderAccount = (db, subject) =>
  db.deleteFrom("providerAccounts").where("subject", "=", subject).execute();

export const insertSignUpCode = (db, code) =>
  db.insertInto("signUpCodes").values(code).execute();

export const findSignUpCode = (db, codeHash, now) =>
  db
    .selectFrom("signUpCodes")
    .select("codeHash")
    .where("codeHash", "=", codeHash)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
