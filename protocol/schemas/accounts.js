import { z } from "zod";
import { MAX_LENGTH } from "../limits.js";
import { id, name } from "./fields.js";

export const displayName = name("Your name", MAX_LENGTH.displayName);

export const person = z
  .object({ id, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: "Person" });

export const profile = person
  .extend({ hidePresence: z.boolean(), isModerator: z.boolean() })
  .meta({ id: "Profile" });

export const profileChanges = z
  .object({ displayName, hidePresence: z.boolean() })
  .partial();

export const deletion = z.object({
  withContent: z
    .stringbool()
    .default(false)
    .describe("Also delete my messages and media"),
});
