import { z } from "zod";
import { MAX_LENGTH } from "../limits.js";
import { PLACE_LENGTH } from "../places.js";
import { id, name } from "./fields.js";
import { role } from "./groups.js";

/** The app draws the # itself, so one that was typed is dropped. */
const channelName = z
  .string("The name is required.")
  .overwrite((typed) => typed.replace(/^\s*#(?=\s*\S)/, ""))
  .pipe(name("The name", MAX_LENGTH.channelName));

export const channelChanges = z
  .object({
    name: channelName,
    categoryId: id.nullable(),
    isPrivate: z.boolean(),
    allowedRoleIds: z.array(role).max(3),
  })
  .partial();

export const newChannel = channelChanges.extend({ name: channelName });

export const categoryFields = z.object({
  name: name("The name", PLACE_LENGTH.categoryName),
});

export const move = z.object({ direction: z.enum(["up", "down"]) });

export const category = z
  .object({ id, groupId: id, name: z.string(), position: z.int() })
  .meta({ id: "Category" });

export const channel = z
  .object({
    id,
    groupId: id,
    name: z.string(),
    categoryId: id.nullable(),
    categoryName: z.string().nullable(),
    kind: z.literal("text"),
    isPrivate: z.boolean(),
    allowedRoleIds: z.array(role),
  })
  .meta({ id: "Channel" });
