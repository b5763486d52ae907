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

  /** The link's own stay, and what the same app left behind on an earlier link that may not have closed yet. */
  function staysReplacedBy(connection, runId) {
    const isLeftover = (stay) =>
      stay.sessionId === connection.sessionId &&
      (stay.state === "cut" || (runId && stay.runId === runId));
    return roster
      .ofUser(connection.userId)
      .filter(
        (stay) => stay.id === visits.get(connection)?.id || isLeftover(stay),
      );
  }

  function leave(connection, runId) {
    publish({ ended: staysReplacedBy(connection, runId) });
    forget(connection);
  }

  function enter(connection, place) {
    const ended = staysReplacedBy(connection, place.runId);
    const visit = { ...place, id: newId(), state: "looking" };
    forget(connection);
    visits.set(connection, visit);
    connectionsByStayId.set(visit.id, connection);
    publish({ stays: [stayOf(connection, visit)], ended });
  }

  /** Starts the last 30 seconds, or keeps those that have begun. */
  function windDown(connection, state, lastSignAt) {
    const visit = visits.get(connection);
    visit.state = state;
    visit.lapsesAt ??= lastSignAt + PRESENCE_LAPSE;
    if (visit.lapsesAt > clock.now())
      publish({ stays: [stayOf(connection, visit)] });
  }

  /** Extends the stays of links that have shown life since they were last published. */
  function renew() {
    const isDue = ([{ heardAt }, { id, state }]) =>
      state === "looking" && roster.get(id)?.until !== heardAt + PRESENCE_LAPSE;
    const stays = [...visits]
      .filter(isDue)
      .map(([connection, visit]) => stayOf(connection, visit));
    publish({ stays: stays.filter(({ until }) => until > clock.now()) });
  }

  /** A stay from a newer version than this node knows may belong to someone who has only just joined. */
  function endStaysOfOutsiders({ groupId, access: groupAccess }) {
    const ended = roster
      .inGroup(groupId)
      .filter(({ accessVersion }) => accessVersion < groupAccess.version)
      .filter(({ person }) => !groupAccess.shows(person.id));
    publish({ ended });
  }

  access.audience.events.on("access", endStaysOfOutsiders);
  replication.events.on("ended", (id) => forget(connectionsByStayId.get(id)));

  return {
    renew,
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
  };
}
