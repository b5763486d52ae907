import { z } from "zod";
import { MAX_LENGTH, MAX_PAGE_SIZE, MAX_RESUME_CURSORS } from "../limits.js";
import { person } from "./accounts.js";
import { id, prose, time } from "./fields.js";

export const newMessage = z.object({
  clientId: id,
  text: prose("A message", MAX_LENGTH.message).min(
    1,
    "A message cannot be empty.",
  ),
});

export const sendEvent = newMessage.extend({ channelId: id });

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
  })
  .refine(
    ({ before, after, around }) =>
      [before, after, around].filter(Boolean).length <= 1,
    "Give only one of before, after and around.",
  );

export const changesQuery = z.object({
  since: z.coerce.number().int().min(0).describe("A revision"),
});

export const message = z
  .object({
    id,
    clientId: id,
    groupId: id,
    channelId: id,
    position: z.int(),
    revision: z.int(),
    kind: z.enum(["user", "system"]),
    authorId: id,
    author: person,
    text: z.string(),
    createdAt: time,
  })
  .meta({ id: "Message" });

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
