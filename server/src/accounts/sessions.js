import { SECOND } from "#protocol/limits";
import { CLOSE_SIGNED_OUT } from "#protocol/links";
import { Refusal } from "../infra/errors.js";
import { digest, newId, newSecret } from "../infra/ids.js";
import * as queries from "./queries.js";

const RECHECK_INTERVAL = 5 * SECOND;

export const authenticate = (db, token) =>
  queries.findSession(db, digest(token));

export async function createSessions({
  db,
  bus,
  clock,
  jobs,
  log,
  sockets,
  access,
}) {
  async function closeSignedOut(connections) {
    const rows = await queries.listLiveSessions(
      db,
      connections.map(({ sessionId }) => sessionId),
    );
    const live = new Set(rows.map(({ id }) => id));
    for (const connection of connections) {
      if (!live.has(connection.sessionId))
        connection.close(CLOSE_SIGNED_OUT, "Signed out.");
    }
  }

  const recheckPerson = (userId) =>
    closeSignedOut(access.audience.connectionsOf(userId));

  async function announceEnded(userId) {
    await recheckPerson(userId);
    bus.publish("sessions.ended", { userId });
  }

  await bus.subscribe("sessions.ended", ({ userId }) =>
    recheckPerson(userId).catch((error) =>
      log.error({ err: error }, "could not recheck sessions"),
    ),
  );
  jobs.every(RECHECK_INTERVAL, function recheckSessions() {
    return closeSignedOut([...sockets.connections]);
  });

  return {
    /** Signs an identity in, creating its profile the first time. */
    async open({ issuer, subject, displayName }) {
      const sessionToken = newSecret();
      const createdAt = clock.now();
      const profile = await db.transaction().execute(async (tx) => {
        const { id: userId, suspendedAt } = await queries.ensureUser(tx, {
          id: newId(),
          issuer,
          subject,
          displayName,
          createdAt,
        });
        if (suspendedAt !== null)
          throw new Refusal(403, "suspended", "This account is suspended.");
        await queries.insertSession(tx, {
          id: newId(),
          tokenHash: digest(sessionToken),
          userId,
          createdAt,
        });
        return queries.findProfile(tx, userId);
      });
      return { sessionToken, profile };
    },

    async end({ id, userId }) {
      await queries.deleteSession(db, id);
      await announceEnded(userId);
    },

    async endAllOf(userId, keptSessionId) {
      await queries.deleteSessionsOf(db, userId, keptSessionId);
      await announceEnded(userId);
    },
  };
}
