const tickets = (db) => db.selectFrom("tickets").selectAll("tickets");

const withAsker = (db) =>
  tickets(db)
    .innerJoin("users", "users.id", "tickets.userId")
    .select("displayName as askerName");

export const insertTicket = (tx, ticket) =>
  tx.insertInto("tickets").values(ticket).execute();

export const findTicket = (db, ticketId) =>
  withAsker(db).where("tickets.id", "=", ticketId).executeTakeFirst();

export const updateTicket = (tx, ticketId, changes) =>
  tx
    .updateTable("tickets")
    .set(changes)
    .where("id", "=", ticketId)
    .returning("userId")
    .executeTakeFirst();

export const listTicketsOf = (db, userId) =>
  tickets(db)
    .where("userId", "=", userId)
    .orderBy("updatedAt", "desc")
    .execute();

export const listUnclosedFor = (db, groupId) =>
  tickets(db)
    .where("groupId", "=", groupId)
    .where("status", "!=", "closed")
    .execute();

/** Whoever has waited longest comes first; what is done with is listed newest first. */
export const listByStatus = (db, status, limit) =>
  withAsker(db)
    .where("status", "=", status)
    .orderBy("updatedAt", status === "open" ? "asc" : "desc")
    .limit(limit)
    .execute();

export const deleteTicketsOf = (db, userId) =>
  db.deleteFrom("tickets").where("userId", "=", userId).execute();

export const insertMessage = (tx, message) =>
  tx.insertInto("ticketMessages").values(message).execute();

export const listMessages = (db, ticketId) =>
  db
    .selectFrom("ticketMessages")
    .selectAll()
    .where("ticketId", "=", ticketId)
    .orderBy("at")
    .orderBy("id")
    .execute();
