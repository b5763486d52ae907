import { z } from "zod";
import { id } from "#protocol/schemas/fields";
import { listSearch } from "#protocol/schemas/groups";
import { ticketReply, ticketStatus } from "#protocol/schemas/support";
import { render } from "./site.js";

const ofTicket = z.object({ ticketId: id });

export function addTicketPages({ site, groups, support: { tickets } }) {
  async function loadTicket(ticketId) {
    const ticket = await tickets.find(ticketId);
    return {
      ticket,
      group: ticket.groupId && (await groups.find(ticket.groupId)),
    };
  }

  site.page({
    url: "",
    summary: "The tickets of one status",
    view: "tickets",
    query: listSearch
      .omit({ q: true })
      .extend({ status: ticketStatus.default("open") }),
    load: ({ query }) => tickets.queue(query),
  });

  site.page({
    url: "/tickets/:ticketId",
    summary: "A ticket's thread",
    view: "ticket",
    params: ofTicket,
    load: ({ params }) => loadTicket(params.ticketId),
  });

  site.form({
    url: "/tickets/:ticketId",
    summary: "Answer a ticket, or close it with or without a last word",
    params: ofTicket,
    body: z.object({
      text: z.string().default(""),
      action: z.enum(["answer", "close"]),
    }),
    async act({ params: { ticketId }, body: { text, action } }, reply) {
      const isWordless = action === "close" && text.trim() === "";
      const { data, error } = isWordless ? {} : ticketReply.safeParse({ text });
      if (error) {
        const draft = { text, error: error.issues[0].message };
        return render(reply.code(400), "ticket", {
          ...(await loadTicket(ticketId)),
          draft,
        });
      }
      await tickets[action](ticketId, data?.text);
      return `/tickets/${ticketId}`;
    },
  });
}
