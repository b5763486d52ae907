import { MAX_OPEN_TICKETS, MAX_TICKET_MESSAGES } from "#protocol/places";
import { toIso } from "../infra/clock.js";
import { conflict, notFound } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import { pageAcross } from "../infra/paging.js";
import * as queries from "./queries.js";

const present = (row) => ({ ...row, updatedAt: toIso(row.updatedAt) });

export function createTickets({ db, clock, access }) {
  const announce = (userId, ticketId) =>
    access.audience.toUser(userId, { type: "ticket.updated", ticketId });

  const addMessage = (tx, ticketId, author, text) =>
    queries.insertMessage(tx, {
      id: newId(),
      ticketId,
      author,
      text,
      at: clock.now(),
    });

  async function find(ticketId) {
    const row = await queries.findTicket(db, ticketId);
    if (!row) throw notFound();
    const messages = await queries.listMessages(db, ticketId);
    return {
      ...present(row),
      messages: messages.map((message) => ({
        ...message,
        at: toIso(message.at),
      })),
    };
  }

  async function findOwn(userId, ticketId) {
    const ticket = await find(ticketId);
    if (ticket.userId !== userId) throw notFound();
    return ticket;
  }

  async function open(userId, { subject, body, groupId }) {
    const id = newId();
    await db.transaction().execute(async (tx) => {
      await queries.insertTicket(tx, {
        id,
        userId,
        groupId,
        subject,
        status: "open",
        updatedAt: clock.now(),
      });
      await addMessage(tx, id, "user", body);
    });
    announce(userId, id);
    return find(id);
  }

  /** Gives a ticket a new status, and a message if there is `text`. */
  async function advance(ticketId, { status, author, text }) {
    const { userId } = await db.transaction().execute(async (tx) => {
      const updated = await queries.updateTicket(tx, ticketId, {
        status,
        updatedAt: clock.now(),
      });
      if (!updated) throw notFound();
      if (text) await addMessage(tx, ticketId, author, text);
      return updated;
    });
    announce(userId, ticketId);
    return find(ticketId);
  }

  const listOf = async (userId) =>
    (await queries.listTicketsOf(db, userId)).map(present);

  return {
    find,
    findOwn,
    listOf,
    open,

    async ask(userId, fields) {
      const waiting = (await listOf(userId)).filter(
        ({ status }) => status === "open",
      );
      if (waiting.length >= MAX_OPEN_TICKETS)
        throw conflict(
          `You have ${MAX_OPEN_TICKETS} tickets waiting. Add to one of those instead.`,
        );
      return open(userId, fields);
    },

    /** Writing to a closed ticket opens it again. */
    async reply(userId, ticketId, text) {
      const { messages } = await findOwn(userId, ticketId);
      if (messages.length >= MAX_TICKET_MESSAGES)
        throw conflict("This ticket is full. Please open a new one.");
      return advance(ticketId, { status: "open", author: "user", text });
    },

    answer: (ticketId, text) =>
      advance(ticketId, { status: "answered", author: "support", text }),
    close: (ticketId, text) =>
      advance(ticketId, { status: "closed", author: "support", text }),

    queue: ({ status, offset }) =>
      pageAcross([(limit) => queries.listByStatus(db, status, limit)], offset),

    /** The requests to verify a group that are not closed yet. */
    requestsFor: (groupId) => queries.listUnclosedFor(db, groupId),

    forget: (userId) => queries.deleteTicketsOf(db, userId),
  };
}
