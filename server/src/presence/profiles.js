/** The names, pictures and hiding of this node's people, kept in memory so that entering needs no query. */
const TOPIC = "presence:profiles";

const toAppearance = ({ id, displayName, avatarUrl, hidePresence }) => ({
  person: { id, displayName, avatarUrl },
  isHidden: hidePresence,
});

export async function createProfiles({
  bus,
  clock,
  sockets,
  access,
  accounts,
  replication,
}) {
  const appearances = new Map();
  const isConnected = (userId) =>
    access.audience.connectionsOf(userId).length > 0;

  /** Every node changes its own copy of the person's stays, as a lingering one has no node to speak for it. */
  function adopt(profile) {
    const appearance = toAppearance(profile);
    if (isConnected(profile.id)) appearances.set(profile.id, appearance);
    replication.apply({
      stays: replication.roster.ofUser(profile.id).map((stay) => ({
        ...stay,
        ...appearance,
        // Coming out of hiding must not tell how long it lasted.
        since: stay.isHidden ? clock.now() : stay.since,
      })),
    });
  }

  await bus.subscribe(TOPIC, adopt);
  accounts.events.on("profile.updated", (profile) =>
    bus.publish(TOPIC, profile),
  );
  bus.onBreak(async () => {
    for (const userId of [...appearances.keys()])
      adopt(await accounts.profiles.find(userId));
  });

  sockets.beforeOpen(async ({ userId }) => {
    const profile = await accounts.profiles.find(userId);
    // A change that came during the query is the newer.
    if (!appearances.has(userId)) adopt(profile);
  });

  return {
    appearanceOf: (userId) => appearances.get(userId),
    release: (userId) => isConnected(userId) || appearances.delete(userId),
  };
}
