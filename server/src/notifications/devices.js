/** The devices that take pushes, and which of this node's connections are theirs. */
import * as queries from "./pushQueries.js";

export async function createDevices({ db, bus, sockets, access }) {
  const listening = new Set();

  function noteRegistered({ id, userId }) {
    for (const connection of access.audience.connectionsOf(userId))
      if (connection.sessionId === id) listening.add(connection);
  }

  sockets.beforeOpen(async (connection) => {
    if (await queries.findDevice(db, connection.sessionId))
      listening.add(connection);
  });
  sockets.events.on("close", (connection) => listening.delete(connection));
  // Should the bus lose this, the app registers again at the "ready" that follows the break.
  await bus.subscribe("devices.registered", noteRegistered);

  return {
    /** A device belongs to its sign-in, and goes with it. */
    async register({ id, userId }, device) {
      await queries.saveDevice(db, { sessionId: id, ...device });
      noteRegistered({ id, userId });
      bus.publish("devices.registered", { id, userId });
    },

    /** The connections of registered devices in this node's part of a group. */
    listeningIn: ({ connections }) =>
      listening.size === 0
        ? []
        : [...connections].filter((connection) => listening.has(connection)),
  };
}
