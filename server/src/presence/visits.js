/** Where this node's links say that they are, and the stays that follow from it. */
import { PING_INTERVAL } from "#protocol/limits";
import { PRESENCE_LAPSE } from "#protocol/presence";
import { newId } from "../infra/ids.js";

export function createVisits({ bus, clock, access, replication, profiles }) {
  const { roster, publish } = replication;
  /** By connection: `{ id, runId, groupId, channelId, accessVersion, state, lapsesAt }`. */
  const visits = new Map();
  const connectionsByStayId = new Map();

  function stayOf(connection, { lapsesAt, ...visit }) {
    const { sessionId, userId, heardAt } = connection;
    const earlier = roster
      .ofUser(userId)
      .filter((stay) => stay.groupId === visit.groupId && !stay.isHidden);
    return {
      ...visit,
      ...profiles.appearanceOf(userId),
      nodeId: bus.nodeId,
      sessionId,
      since: Math.min(clock.now(), ...earlier.map(({ since }) => since)),
      until: lapsesAt ?? heardAt + PRESENCE_LAPSE,
    };
  }

  function forget(connection) {
    connectionsByStayId.delete(visits.get(connection)?.id);
    visits.delete(connection);
  }

  /** What the same app left behind on an earlier link, which may not have closed yet. */
  const leftoversOf = ({ userId, sessionId }, runId) =>
    roster
      .ofUser(userId)
      .filter((stay) => stay.sessionId === sessionId)
      .filter((stay) => stay.state === "cut" || (runId && stay.runId === runId))
      .map(({ id }) => id);

  function leave(connection, runId) {
    const endedIds = leftoversOf(connection, runId);
    if (visits.has(connection)) endedIds.push(visits.get(connection).id);
    publish({ endedIds });
  }

  function enter(connection, place) {
    const id = visits.get(connection)?.id ?? newId();
    const visit = { ...place, id, state: "looking" };
    visits.set(connection, visit);
    connectionsByStayId.set(id, connection);
    publish({
      stays: [stayOf(connection, visit)],
      endedIds: leftoversOf(connection, place.runId).filter(
        (other) => other !== id,
      ),
    });
  }

  /** Starts the last 30 seconds, or keeps those that have begun. */
  function windDown(connection, state, lastSignAt) {
    const visit = visits.get(connection);
    visit.state = state;
    visit.lapsesAt ??= lastSignAt + PRESENCE_LAPSE;
    if (visit.lapsesAt > clock.now())
      publish({ stays: [stayOf(connection, visit)] });
  }

  const liveStays = (isWanted = () => true) =>
    [...visits]
      .filter(([connection, visit]) => isWanted(connection, visit))
      .map(([connection, visit]) => stayOf(connection, visit))
      .filter(({ until }) => until > clock.now());

  const needsRenewal = ({ heardAt }, { id, state }) =>
    state === "looking" && roster.get(id)?.until !== heardAt + PRESENCE_LAPSE;

  /** A stay from a newer version than this node knows may belong to someone who has only just joined. */
  function endStaysOfOutsiders({ groupId, access: groupAccess }) {
    const endedIds = roster
      .inGroup(groupId)
      .filter(({ accessVersion }) => accessVersion < groupAccess.version)
      .filter(({ person }) => !groupAccess.shows(person.id))
      .map(({ id }) => id);
    publish({ endedIds });
  }

  access.audience.events.on("access", endStaysOfOutsiders);
  replication.events.on("ended", (id) => forget(connectionsByStayId.get(id)));
  replication.events.on("rollCall", () =>
    replication.answerRollCall(liveStays()),
  );

  return {
    groupIdOf: (connection) => visits.get(connection)?.groupId,

    set(connection, { groupId, channelId, background, runId }) {
      if (!groupId) return leave(connection, runId);
      const group = access.audience.inGroup(groupId);
      if (!group?.access.shows(connection.userId, channelId)) return;

      const accessVersion = group.access.version;
      const visit = visits.get(connection);
      if (!background)
        enter(connection, { groupId, channelId, runId, accessVersion });
      else if (visit?.groupId === groupId)
        windDown(connection, "background", clock.now());
      // Nobody arrives anywhere in the background.
      else if (visit) leave(connection, runId);
    },

    /** A link that still answered pings was alive until it closed. */
    cut(connection) {
      if (!visits.has(connection)) return;
      const [now, { heardAt }] = [clock.now(), connection];
      windDown(
        connection,
        "cut",
        now - heardAt <= PING_INTERVAL ? now : heardAt,
      );
      forget(connection);
    },

    /** Extends the stays of links that have shown life since they were last announced. */
    renew: () => publish({ stays: liveStays(needsRenewal) }),
  };
}
