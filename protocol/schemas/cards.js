import { z } from "zod";
import { UNREAD_CAP } from "../limits.js";
import { channel } from "./channels.js";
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
    unreadCount,
    channels: z.array(cardChannel),
  })
  .meta({ id: "Card" });
