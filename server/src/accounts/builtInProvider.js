/** The account provider that needs no set-up: a username and a password. */
import { isUniqueViolation } from "../infra/database/index.js";
import { conflict, Refusal } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import * as queries from "./providerQueries.js";

export const BUILT_IN = "built-in";

const wrongPassword = () =>
  new Refusal(
    401,
    "wrong_password",
    "That username and password do not match.",
  );

/** A person's username and password hash, unless they sign in elsewhere. */
export async function accountOf(db, userId) {
  const { issuer, subject } = await queries.findIdentity(db, userId);
  if (issuer === BUILT_IN)
    return queries.findProviderAccountBySubject(db, subject);
}

/** For account deletion: frees the username, and voids any sign-in under way. */
export async function forgetIdentity(tx, userId) {
  const identity = await queries.findIdentity(tx, userId);
  await queries.deleteProviderTokensOf(tx, identity);
  if (identity.issuer === BUILT_IN)
    await queries.deleteProviderAccount(tx, identity.subject);
}

export function createBuiltInProvider({ db, providerTokens, signUpGate }) {
  const issueFor = ({ subject, displayName }, codeChallenge) =>
    providerTokens.issue(
      { issuer: BUILT_IN, subject, displayName },
      codeChallenge,
    );

  return {
    async createAccount({
      username,
      password,
      displayName,
      invite,
      codeChallenge,
    }) {
      await signUpGate.demandInvite(invite);
      const account = {
        subject: newId(),
        username,
        displayName,
        passwordHash: await hashPassword(password),
      };
      await queries.insertProviderAccount(db, account).catch((error) => {
        throw isUniqueViolation(error)
          ? conflict("That username is taken.")
          : error;
      });
      return issueFor(account, codeChallenge);
    },

    async logIn({ username, password, codeChallenge }) {
      const account = await queries.findProviderAccount(db, username);
      // An unknown username costs as much as a known one, so timing tells nothing.
      const matches = account
        ? await passwordMatches(password, account.passwordHash)
        : !(await hashPassword(password));
      if (!matches) throw wrongPassword();

      const issued = await issueFor(account, codeChallenge);
      // A change of password voids the tokens before it, but this one may have come just after.
      const latest = await queries.findProviderAccount(db, username);
      if (latest?.passwordHash !== account.passwordHash) throw wrongPassword();
      return issued;
    },
  };
}
