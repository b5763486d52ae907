/** What people do with seats: join, mute, leave and moderate. A seat may be on any node. */
import { LRUCache } from "lru-cache";
import { WebSocket } from "ws";
import { Allowance } from "../infra/allowance.js";
import { tooFast } from "../infra/errors.js";
import { supersedes } from "./seating.js";
import { SEAT_TOPIC } from "./topics.js";

/** Every arrival is told to the whole group. */
const JOIN_LIMIT = { burst: 60, perSecond: 1 };
const MAX_REMEMBERED = 10_000;

export async function createVisits({
  config,
  bus,
  clock,
  access,
  accounts,
  directory,
  seats,
  byUser,
  seatOf,
  events,
}) {
  const mutedWhenDropped = new LRUCache({ max: MAX_REMEMBERED });
  const joinAllowances = new LRUCache({
    max: MAX_REMEMBERED,
    memoMethod: () => new Allowance(JOIN_LIMIT, config.rateLimitScale),
  });

  events.on("vacated", ({ person, muted }, reason) => {
    if (reason === "disconnected") mutedWhenDropped.set(person.id, muted);
    else mutedWhenDropped.delete(person.id);
  });

  const ORDERS = {
    yield(seat, { to }) {
      if (supersedes(to, seat)) seats.vacate(seat, "replaced");
    },
    mute(seat) {
      seats.change(seat, { muted: true });
      seat.tell("voice.muted");
    },
    remove: (seat) => seats.vacate(seat, "removed"),
    rename: (seat, { displayName, avatarUrl }) =>
      seats.change(seat, {
        person: { ...seat.person, displayName, avatarUrl },
      }),
  };

  await bus.subscribe(SEAT_TOPIC, ({ action, userId, groupId, ...details }) => {
    const seat = byUser.get(userId);
    if (seat && (!groupId || groupId === seat.room.groupId))
      ORDERS[action](seat, details);
  });
  const order = (fields) => bus.publish(SEAT_TOPIC, fields);

  accounts.events.on("profile.updated", ({ id, displayName, avatarUrl }) =>
    order({ action: "rename", userId: id, displayName, avatarUrl }),
  );

  return {
    async join(connection, { groupId, visitId, isRejoin, muted, deafened }) {
      const { userId } = connection;
      if (!joinAllowances.memo(userId).take(clock.now())) throw tooFast();
      const [{ roles }, people] = await Promise.all([
        access.demand(userId, "voice.join", { groupId }),
        accounts.profiles.peopleById([userId]),
      ]);
      if (connection.socket.readyState !== WebSocket.OPEN) return;

      const former = byUser.get(userId) ?? directory.seatOf(userId);
      if (isRejoin && former && former.visitId !== visitId) {
        const reason = "replaced";
        return connection.send({
          type: "voice.left",
          groupId,
          visitId,
          reason,
        });
      }
      const seat = seats.take({
        connection,
        groupId,
        visitId,
        deafened,
        person: { ...people.get(userId), role: roles.get(userId) },
        muted: muted ?? former?.muted ?? mutedWhenDropped.get(userId) ?? false,
      });
      const { id, joinedAt } = seat;
      order({ action: "yield", userId, to: { id, joinedAt } });
      // The person may have been removed while their profile was being read.
      seats.checkAccess(seat);
    },

    mute(connection, { muted, deafened }) {
      const seat = seatOf(connection);
      if (seat) seats.change(seat, { muted, deafened });
    },

    leave(connection) {
      const seat = seatOf(connection);
      if (seat) seats.vacate(seat);
    },

    async moderate({ userId: adminId }, { groupId, userId, action }) {
      await access.demand(adminId, "voice.moderate", {
        groupId,
        targetId: userId,
      });
      order({ action, userId, groupId });
    },
  };
}
