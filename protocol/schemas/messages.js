import { z } from "zod";
import {
  MAX_ATTACHMENTS,
  MAX_LENGTH,
  MAX_PAGE_SIZE,
  MAX_RESUME_CURSORS,
} from "../limits.js";
import { MAX_PEOPLE_PER_LOOKUP, SHORTCODE } from "../messages.js";
import { person } from "./accounts.js";
import { id, prose, time } from "./fields.js";
import { media } from "./media.js";

const text = prose("A message", MAX_LENGTH.message);

export const EMPTY_MESSAGE = "A message cannot be empty.";

export const newMessage = z
  .object({
    clientId: id,
    text: text.default(""),
    parentId: id.nullish().describe("The message that this one replies to"),
    attachments: z
      .array(id)
      .max(
        MAX_ATTACHMENTS,
        `A message can have at most ${MAX_ATTACHMENTS} files.`,
      )
      .optional()
      .describe("Media ids"),
  })
  .refine(
    ({ text, attachments }) => text !== "" || attachments?.length > 0,
    EMPTY_MESSAGE,
  );

export const sendEvent = newMessage.safeExtend({ channelId: id });

export const messageEdit = z.object({ text });

export const typingEvent = z.object({ channelId: id });

export const markEvent = z.object({ channelId: id, messageId: id });

export const resumeEvent = z.object({
  cursors: z
    .array(
      z.object({
        channelId: id,
        messageId: id.nullish(),
        revision: z.int().min(0).default(0),
      }),
    )
    .max(MAX_RESUME_CURSORS)
    .default([]),
});

export const pageQuery = z
  .object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
    before: id.optional(),
    after: id.optional(),
    around: id.optional(),
    at: z.coerce
      .number()
      .int()
      .min(1)
      .optional()
      .describe("Like `around`, by position"),
  })
  .refine(
    ({ before, after, around, at }) =>
      [before, after, around, at].filter(Boolean).length <= 1,
    "Give only one of before, after, around and at.",
  );

export const changesQuery = z.object({
  since: z.coerce.number().int().min(0).describe("A revision"),
});

export const ticksQuery = z.object({
  from: z.coerce
    .number()
    .int()
    .min(1)
    .optional()
    .describe(
      "The first position to count readers for; by default, recent ones",
    ),
});

export const peopleLookup = z.object({
  ids: z.array(id).max(MAX_PEOPLE_PER_LOOKUP),
});

export const newEmoji = z.object({
  shortcode: z
    .string("The name is required.")
    .overwrite((typed) =>
      typed
        .replace(/[\s:]+/g, " ")
        .trim()
        .replace(/ /g, "_"),
    )
    .toLowerCase()
    .regex(
      new RegExp(`^${SHORTCODE}$`),
      "Use 2 to 32 letters (a to z), digits or underscores.",
    ),
  mediaId: id,
});

export const customEmoji = z
  .object({ id, groupId: id, shortcode: z.string(), imageUrl: z.string() })
  .meta({ id: "CustomEmoji" });

const quotable = {
  id,
  position: z.int(),
  revision: z.int(),
  authorId: id,
  author: person,
  text: z.string(),
  mentioned: z
    .array(person)
    .describe("Those in `mentions`, as they are named now"),
  deletedAt: time.nullable(),
};

const quote = z
  .object({ ...quotable, attachmentType: z.string().nullable() })
  .meta({ id: "Quote" });

export const message = z
  .object({
    ...quotable,
    clientId: id,
    groupId: id,
    channelId: id,
    kind: z.enum(["user", "system"]),
    parentId: id.nullable(),
    parent: quote.nullable(),
    mentions: z.array(id),
    attachments: z.array(media),
    reactions: z.record(z.string(), z.array(id)),
    createdAt: time,
    editedAt: time.nullable(),
  })
  .meta({ id: "Message" });

export const reactors = z.object({
  emoji: z.string(),
  people: z.array(person),
});

export const ticks = z.object({
  deliveredPosition: z.int().describe("My messages up to here are delivered"),
  readPosition: z.int().describe("My messages up to here are read by everyone"),
  readCounts: z
    .record(z.string(), z.int())
    .describe("In a large group, the readers of my messages by position"),
});

const revision = z
  .int()
  .describe("The channel's revision that this answer is complete up to");

export const page = z.object({
  items: z.array(message),
  hasOlder: z.boolean(),
  hasNewer: z.boolean(),
  revision,
});

export const changes = z.object({
  items: z.array(message),
  isTooFarBehind: z.boolean(),
  revision,
});
