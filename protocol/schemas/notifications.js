import { z } from "zod";
import { LEVELS, NOTIFICATIONS_PAGE_SIZE } from "../notifications.js";
import { id, time } from "./fields.js";

export const item = z
  .object({
    id,
    kind: z.enum(["mention", "verified", "affiliation", "role"]),
    targetRef: id.describe("The message of a mention, or else the group"),
    groupId: id,
    groupName: z.string(),
    channelId: id.nullable(),
    channelName: z.string().nullable(),
    messageId: id.nullable(),
    detail: z.looseObject({}).describe("What happened; depends on `kind`"),
    createdAt: time,
    read: z.boolean(),
  })
  .meta({ id: "NotificationItem" });

export const itemsQuery = z.object({ before: id.optional() });

export const itemsPage = z.object({
  items: z.array(item),
  next: id.nullable().describe("The `before` of the next page"),
});

export const readItems = z.object({
  ids: z
    .array(id)
    .min(1)
    .max(NOTIFICATIONS_PAGE_SIZE)
    .optional()
    .describe("Leave out for all"),
});

const clockTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "A time of day looks like 22:00.");

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const timeZone = z
  .string()
  .max(100)
  .refine(isTimeZone, "That time zone is not known.");

const quietHours = z
  .object({ start: clockTime, end: clockTime, timeZone })
  .refine(
    ({ start, end }) => start !== end,
    "Quiet hours must start and end at different times.",
  );

const level = z.enum(LEVELS);

export const settingsChanges = z
  .object({ quietHours: quietHours.nullable(), screenshotAlerts: z.boolean() })
  .partial();

export const settings = settingsChanges
  .required()
  .extend({
    levels: z.record(id, level).describe("My choices, by group or channel id"),
  })
  .meta({ id: "NotificationSettings" });

export const levelChange = z.object({
  channelId: id.optional(),
  level: level.nullable().describe("Null goes back to the default"),
});

export const device = z.object({
  pushToken: z.string().regex(/^[!-~]{1,500}$/, "That token is not valid."),
  platform: z.enum(["android", "ios", "web"]),
});

export const push = z
  .object({
    groupId: id,
    channelId: id.nullable().describe("Null for a nudge to talk"),
    messageId: id.nullable(),
    position: z.int().nullable(),
    senderName: z.string(),
    text: z.string().describe("The body without the sender's name"),
    title: z.string(),
    body: z.string(),
    createdAt: time,
  })
  .meta({ id: "Push" });

export const pushesQuery = z.object({
  after: time.optional().describe("The `until` of the last answer"),
});

export const missedPushes = z.object({ items: z.array(push), until: time });

export const screenshot = z.object({ clientId: id });

export const bubbleTicket = z.object({ ticket: z.string().max(100) });

export const bubbleChat = z.object({
  group: z.object({
    name: z.string(),
    emoji: z.string(),
    colorA: z.string(),
    colorB: z.string(),
  }),
  channelName: z.string(),
  canSend: z.boolean(),
  items: z.array(
    z.object({
      id,
      kind: z.string(),
      isMine: z.boolean(),
      authorName: z.string(),
      text: z.string(),
      createdAt: time,
    }),
  ),
});
