import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import PQueue from "p-queue";

/** One of OWASP's equivalent settings for scrypt. Each hash records its own, so they can be raised. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

/** Hashing shares Node's four threads with file access, which a burst of sign-ins must not starve. */
const turns = new PQueue({ concurrency: 2 });
const derive = (password, salt, cost) =>
  turns.add(() => promisify(scrypt)(password, salt, KEY_BYTES, cost));

export async function hashPassword(password) {
  const salt = randomBytes(16).toString("base64url");
  const key = await derive(password, salt, COST);
  return [
    "scrypt",
    COST.N,
    COST.r,
    COST.p,
    salt,
    key.toString("base64url"),
  ].join("$");
}

export async function passwordMatches(password, hash) {
  const [, N, r, p, salt, key] = hash.split("$");
  const derived = await derive(password, salt, {
    N: Number(N),
    r: Number(r),
    p: Number(p),
  });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}
