import { z } from "zod";
import { MAX_CARDS_ORDERED } from "../cards.js";
import { UNREAD_CAP } from "../limits.js";
import { channel } from "./channels.js";
import { id } from "./fields.js";
import { group, role } from "./groups.js";

const unreadCount = z.int().describe(`Stops at ${UNREAD_CAP}`);

export const cardChannel = channel
  .extend({ unreadCount, readPosition: z.int(), lastPosition: z.int() })
  .meta({ id: "CardChannel" });

export const card = group
  .extend({
    role,
    pinned: z.boolean(),
    archived: z.boolean(),
    sortIndex: z.int(),
    hereCount: z.int().describe("People here now, without me"),
    voiceCount: z.int(),
    unreadCount,
    channels: z.array(cardChannel),
  })
  .meta({ id: "Card" });

export const cardFlags = z.object({
  pinned: z.boolean().optional(),
  archived: z.boolean().optional(),
});

export const cardOrder = z.object({
  groupIds: z
    .array(id)
    .max(MAX_CARDS_ORDERED, "That is too many cards to move at once.")
    .describe("These cards take each other's places, in this order"),
});
