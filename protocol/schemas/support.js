import { z } from "zod";
import { PLACE_LENGTH } from "../places.js";
import { looksBlank } from "../text.js";
import { id, name, prose, time } from "./fields.js";

const text = prose("The message", PLACE_LENGTH.ticketText).refine(
  (typed) => !looksBlank(typed),
  "The message is required.",
);

export const ticketReply = z.object({ text });

export const newTicket = z.object({
  subject: name("The subject", PLACE_LENGTH.ticketSubject),
  body: text,
});

export const ticketStatus = z.enum(["open", "answered", "closed"]);

export const ticketSummary = z
  .object({
    id,
    userId: id,
    subject: z.string(),
    status: ticketStatus,
    groupId: id.nullable().describe("Set when it asks to verify that group"),
    updatedAt: time,
  })
  .meta({ id: "TicketSummary" });

export const ticket = ticketSummary
  .extend({
    messages: z.array(
      z.object({
        id,
        author: z.enum(["user", "support"]),
        text: z.string(),
        at: time,
      }),
    ),
  })
  .meta({ id: "Ticket" });
