/** Who may create an account when sign-up is by invite: anyone with a group's invite, or the operator's code. */
import { randomBytes } from "node:crypto";
import { INVITE_LIFE } from "#protocol/limits";
import { Refusal } from "../infra/errors.js";
import { digest } from "../infra/ids.js";
import * as queries from "./providerQueries.js";

/** For the first person, who has nobody to invite them. */
export async function createSignUpCode({ db, clock }) {
  const code = randomBytes(8).toString("hex").toUpperCase();
  await queries.insertSignUpCode(db, {
    codeHash: digest(code),
    expiresAt: clock.now() + INVITE_LIFE,
  });
  return code;
}

const needsInvite = (message) => new Refusal(403, "needs_invite", message);

export function createSignUpGate({ db, clock, config }) {
  const checks = [
    (code) => queries.findSignUpCode(db, digest(code), clock.now()),
  ];

  return {
    /** Lets a higher area say which other codes are good: `isUsable(code)`. */
    acceptInvites: (isUsable) => void checks.push(isUsable),

    async demandInvite(code) {
      if (!config.needsInvite) return;
      if (!code) throw needsInvite("Enter an invite link or code to join.");
      for (const isUsable of checks) if (await isUsable(code)) return;
      throw needsInvite(
        "That invite is wrong or has expired. Ask for a new one.",
      );
    },
  };
}
