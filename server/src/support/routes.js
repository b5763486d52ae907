import { z } from "zod";
import { HOUR } from "#protocol/limits";
import { id, listOf } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/support";

const ofTicket = z.object({ ticketId: id });
const WRITES = { max: 100, per: HOUR };

export function addRoutes({ http, tickets }) {
  http.route({
    method: "GET",
    url: "/tickets",
    summary: "My support tickets, the latest to change first",
    answer: listOf(schemas.ticketSummary),
    handle: async ({ userId }) => ({ items: await tickets.listOf(userId) }),
  });

  http.route({
    method: "POST",
    url: "/tickets",
    summary: "Open a support ticket",
    limit: WRITES,
    body: schemas.newTicket,
    answer: schemas.ticket,
    handle: ({ userId, body }) => tickets.ask(userId, body),
  });

  http.route({
    method: "GET",
    url: "/tickets/:ticketId",
    summary: "One of my tickets, with its thread",
    params: ofTicket,
    answer: schemas.ticket,
    handle: ({ userId, params }) => tickets.findOwn(userId, params.ticketId),
  });

  http.route({
    method: "POST",
    url: "/tickets/:ticketId/messages",
    summary: "Add to one of my tickets, which opens it again",
    limit: WRITES,
    params: ofTicket,
    body: schemas.ticketReply,
    answer: schemas.ticket,
    handle: ({ userId, params, body }) =>
      tickets.reply(userId, params.ticketId, body.text),
  });
}
