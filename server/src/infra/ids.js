import { createHash, randomBytes } from "node:crypto";

/** Time-ordered, so that new rows land together in every index. */
export { v7 as newId } from "uuid";

export const newSecret = () => randomBytes(32).toString("base64url");

/** Secrets are stored only as this digest. It is also PKCE's S256. */
export const digest = (secret) =>
  createHash("sha256").update(secret).digest("base64url");
