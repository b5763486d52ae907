import { z } from "zod";
import { MAX_PAGE_SIZE } from "../limits.js";
import { person } from "./accounts.js";
import { id, time } from "./fields.js";

export const media = z
  .object({
    id,
    type: z.enum(["image", "gif", "video", "audio"]),
    state: z.enum(["ready", "processing", "failed"]),
    url: z.string().describe("Answers once the state is ready"),
    mime: z.string(),
    sizeBytes: z.int(),
    durationMs: z.int().nullable(),
    width: z.int().nullable().describe("As displayed"),
    height: z.int().nullable(),
    thumbnailUrl: z.string().nullable().describe("A still; a video's poster"),
    placeholder: z.string().nullable().describe("A thumbhash, in base64"),
    waveform: z.array(z.int()).nullable().describe("Levels from 0 to 100"),
  })
  .meta({ id: "Media" });

export const galleryQuery = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(60),
  before: id.optional().describe("The last item of the page before"),
});

export const galleryPage = z.object({
  items: z.array(
    media.extend({ messageId: id, authorId: id, author: person, sentAt: time }),
  ),
  hasOlder: z.boolean(),
});

export const avatarChoice = z.object({ mediaId: id });
