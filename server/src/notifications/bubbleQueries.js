export const saveTicket = (db, { sessionId, channelId, ...ticket }) =>
  db
    .insertInto("bubbles")
    .values({ sessionId, channelId, ...ticket })
    .onConflict((conflict) =>
      conflict.columns(["sessionId", "channelId"]).doUpdateSet(ticket),
    )
    .execute();

/** One statement, so that of two who bring the same ticket only one gets a row back. */
export const tradeTicket = (db, { channelId, ticketHash, passHash, now }) =>
  db
    .updateTable("bubbles")
    .set({ ticketHash: null, passHash })
    .where("ticketHash", "=", ticketHash)
    .where("channelId", "=", channelId)
    .where("ticketExpiresAt", ">", now)
    .returning("channelId")
    .executeTakeFirst();

export const findPassHolder = (db, channelId, passHash) =>
  db
    .selectFrom("bubbles")
    .innerJoin("sessions", "sessions.id", "bubbles.sessionId")
    .select("sessions.userId")
    .where("passHash", "=", passHash)
    .where("channelId", "=", channelId)
    .executeTakeFirst();
