import { z } from "zod";
import { MAX_LENGTH } from "../limits.js";
import { id, name } from "./fields.js";
import { role } from "./groups.js";

export const newChannel = z.object({
  name: name("The name", MAX_LENGTH.channelName),
  isPrivate: z.boolean().default(false),
  allowedRoleIds: z.array(role).max(3).default([]),
});

export const channel = z
  .object({
    id,
    groupId: id,
    name: z.string(),
    kind: z.literal("text"),
    isPrivate: z.boolean(),
    allowedRoleIds: z.array(role),
  })
  .meta({ id: "Channel" });
