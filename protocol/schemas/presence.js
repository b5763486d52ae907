import { z } from "zod";
import { person } from "./accounts.js";
import { id, time } from "./fields.js";

export const whereabouts = z.object({
  groupId: id.nullable().describe("Null when in no group"),
  channelId: id.nullish(),
  background: z.boolean().optional(),
  runId: id.optional().describe("The same on every link of one run of the app"),
});

export const personHere = person
  .extend({
    channelId: id.nullable().describe("Null outside the channels that I see"),
    since: time,
  })
  .meta({ id: "PersonHere" });
