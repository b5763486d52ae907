import { z } from "zod";
import { id, time } from "./fields.js";

export const joinEvent = z.object({
  groupId: id,
  muted: z.boolean().optional().describe("Overrides the state that was kept"),
  deafened: z.boolean().default(false),
  visitId: id.optional().describe("Names this stay, and returns in answers"),
  isRejoin: z
    .boolean()
    .default(false)
    .describe("Gives way if the person has since joined on another device"),
});

export const muteEvent = z.object({
  muted: z.boolean(),
  deafened: z.boolean().default(false),
});

export const moderateEvent = z.object({
  groupId: id,
  userId: id,
  action: z.enum(["mute", "remove"]),
});

export const lamp = z.object({
  groupId: id,
  person: z.object({
    id,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  }),
  endsAt: time,
});
