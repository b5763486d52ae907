/** The single-use token with which any provider hands an identity to the app. */
import { MINUTE, SECOND } from "#protocol/limits";
import { signedOut } from "../infra/errors.js";
import { digest, newSecret } from "../infra/ids.js";
import * as queries from "./providerQueries.js";

const TOKEN_LIFE = 60 * SECOND;

export function createProviderTokens({ db, clock, jobs }) {
  jobs.everyOnOneNode(10 * MINUTE, function sweepProviderTokens() {
    return queries.deleteExpiredProviderTokens(db, clock.now());
  });

  return {
    async issue({ issuer, subject, displayName }, codeChallenge) {
      const token = newSecret();
      const expiresAt = clock.now() + TOKEN_LIFE;
      await queries.insertProviderToken(db, {
        tokenHash: digest(token),
        issuer,
        subject,
        displayName,
        codeChallenge,
        expiresAt,
      });
      return { token };
    },

    async redeem({ token, codeVerifier }) {
      const found = await queries.takeProviderToken(db, digest(token));
      const isValid =
        found &&
        found.expiresAt > clock.now() &&
        found.codeChallenge === digest(codeVerifier);
      if (!isValid)
        throw signedOut("That sign-in has expired. Please try again.");
      return {
        issuer: found.issuer,
        subject: found.subject,
        displayName: found.displayName,
      };
    },
  };
}
