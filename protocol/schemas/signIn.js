import { z } from "zod";
import { SIGN_IN_RETURN } from "../links.js";
import { displayName, profile } from "./accounts.js";

export const typedUsername = z
  .string("Enter your username.")
  .max(200, "That username is too long.")
  .normalize("NFKC")
  .trim()
  .toLowerCase();

const typedPassword = z
  .string("Enter your password.")
  .max(1024, "A password can have at most 1,024 characters.")
  .normalize("NFKC");

export const newPassword = typedPassword.min(
  8,
  "A password needs at least 8 characters.",
);

/** A code in any case and spacing, or the whole link that ends in it. */
export const typedInvite = z
  .string()
  .max(500, "That is too long to be an invite.")
  .overwrite((typed) =>
    (/\/i\/(\w+)/i.exec(typed)?.[1] ?? typed).replace(/\W/g, "").toUpperCase(),
  );

const codeChallenge = z
  .string()
  .regex(/^[\w-]{43}$/, "The code challenge must be PKCE S256.");

export const newAccount = z.object({
  username: typedUsername.regex(
    /^[a-z0-9._-]{3,32}$/,
    "A username has 3 to 32 letters (a to z), digits, dots, dashes or underscores.",
  ),
  password: newPassword,
  displayName,
  invite: typedInvite.optional().describe("Needed when sign-up is by invite"),
  codeChallenge,
});

export const login = z.object({
  username: typedUsername.regex(/^[^\0]+$/, "Enter your username."),
  password: typedPassword.min(1, "Enter your password."),
  codeChallenge,
});

export const providerRequest = z.object({
  redirect_uri: z.enum(Object.values(SIGN_IN_RETURN)),
  state: z.string().regex(/^[\w.~-]{8,128}$/),
  code_challenge: codeChallenge,
  invite: typedInvite.optional(),
});

export const providerToken = z.object({
  token: z.string().describe("Single use; lasts 60 seconds"),
});

export const sessionRequest = z.object({
  token: z.string().max(200),
  codeVerifier: z.string().max(128),
  useCookie: z
    .boolean()
    .default(false)
    .describe("Set an HttpOnly cookie in place of returning the token"),
});

export const session = z.object({
  sessionToken: z.string().optional(),
  profile,
});

export const signInMethod = z.object({
  username: z
    .string()
    .nullable()
    .describe("Null when an outside provider keeps the password"),
});

export const passwordChange = z.object({
  currentPassword: typedPassword.min(1, "Enter your current password."),
  newPassword,
});
