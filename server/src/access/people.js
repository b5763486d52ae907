/** The connections on this node, by person, with each person's own topic on the bus. */
export function createPeople({ bus, onEnvelope }) {
  const people = new Map();

  return {
    connectionsOf: (userId) => people.get(userId)?.connections ?? [],

    async add(connection) {
      const { userId } = connection;
      if (!people.has(userId)) {
        const subscription = bus.subscribe(`user:${userId}`, (envelope) =>
          onEnvelope(userId, envelope),
        );
        people.set(userId, { connections: [], subscription });
      }
      const person = people.get(userId);
      person.connections = [...person.connections, connection];
      await person.subscription;
    },

    remove(connection) {
      const person = people.get(connection.userId);
      if (!person) return;
      person.connections = person.connections.filter(
        (other) => other !== connection,
      );
      if (person.connections.length > 0) return;
      people.delete(connection.userId);
      person.subscription.then((unsubscribe) => unsubscribe()).catch(() => {});
    },

    publish: (userId, envelope) => bus.publish(`user:${userId}`, envelope),
  };
}
