/** A new password, chosen by its owner or set by the operator, ends every other sign-in. */
import { randomBytes } from "node:crypto";
import { typedUsername } from "#protocol/schemas/signIn";
import { notFound, Refusal } from "../infra/errors.js";
import { accountOf, BUILT_IN } from "./builtInProvider.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import * as queries from "./providerQueries.js";
import { deleteSessionsOf } from "./queries.js";

async function replacePassword(db, subject, password, keptSessionId) {
  const identity = { issuer: BUILT_IN, subject };
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (tx) => {
    await queries.setPasswordHash(tx, subject, passwordHash);
    await queries.deleteProviderTokensOf(tx, identity);
    const user = await queries.findUserByIdentity(tx, identity);
    if (user) await deleteSessionsOf(tx, user.id, keptSessionId);
  });
}

/** Resolves to a new, random password, or to nothing when nobody has that username. */
export async function resetPassword(db, username) {
  const account = await queries.findProviderAccount(
    db,
    typedUsername.catch("").parse(username),
  );
  if (!account) return;
  const password = randomBytes(10).toString("hex").match(/.{5}/g).join("-");
  await replacePassword(db, account.subject, password);
  return password;
}

export const createPasswordChanges = ({ db, sessions }) => ({
  usernameOf: async (userId) => (await accountOf(db, userId))?.username ?? null,

  async change({ id, userId }, { currentPassword, newPassword }) {
    const account = await accountOf(db, userId);
    if (!account) throw notFound();
    // Not 401, which would sign the app out over a typing mistake.
    if (!(await passwordMatches(currentPassword, account.passwordHash)))
      throw new Refusal(
        403,
        "wrong_password",
        "That is not your current password.",
      );
    await replacePassword(db, account.subject, newPassword, id);
    // Their sockets close now, and not at the next recheck.
    await sessions.endAllOf(userId, id);
  },
});
