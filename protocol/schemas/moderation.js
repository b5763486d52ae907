import { z } from "zod";
import { PLACE_LENGTH, REPORT_REASONS } from "../places.js";
import { id, prose } from "./fields.js";

export const reportGrounds = z.object({
  reason: z.enum(REPORT_REASONS, "Choose a reason."),
  note: prose("The note", PLACE_LENGTH.reportNote).default(""),
});

export const newReport = reportGrounds.extend({
  kind: z.enum(["message", "member", "group"]),
  targetId: id,
  groupId: id.optional().describe("Where a reported member was met"),
});
