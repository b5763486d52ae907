/** The seats on this node: one per person, for as long as they may be there and their link lives. */
import { SECOND } from "#protocol/limits";
import { RECONNECTING_AFTER, SEAT_FREED_AFTER } from "#protocol/voice/limits";
import { conflict } from "../infra/errors.js";
import { createLoadMeter } from "./Downlink.js";
import { Room } from "./Room.js";
import { Seat } from "./Seat.js";

const ROOM_UPKEEP = 2 * SECOND;
const CLOSED_ABRUPTLY = 1006;

const roomFull = () => conflict("This voice room is full. Try again later.");

/** `byUser` maps user ids to seats. `events` hears "seated" (seat) and "vacated" (seat, reason). */
export function createSeats({
  config,
  bus,
  clock,
  jobs,
  sockets,
  access,
  directory,
  byUser,
  seatOf,
  events,
}) {
  const rooms = new Map();
  const load = createLoadMeter(clock);

  function onSeated(seat) {
    seat.tell("voice.joined", { slot: seat.slot, muted: seat.muted });
    events.emit("seated", seat);
  }

  function onRefused(seat) {
    vacate(seat);
    seat.tell("error", { about: "voice.join", error: roomFull() });
  }

  function roomOf(groupId) {
    if (!rooms.has(groupId)) {
      const parts = { bus, clock, directory, load, onSeated, onRefused };
      rooms.set(groupId, new Room({ groupId, ...parts }));
    }
    return rooms.get(groupId);
  }

  function change(seat, changes) {
    Object.assign(seat, changes).room.report();
  }

  /** The person is told the `reason`, when it was not their own doing. */
  function vacate(seat, reason) {
    byUser.delete(seat.person.id);
    seat.connection.socket.off("close", seat.onClose);
    seat.room.seats.delete(seat);
    seat.room.report();
    if (reason) seat.tell("voice.left", { reason });
    events.emit("vacated", seat, reason);
  }

  function take({ connection, groupId, person, visitId, muted, deafened }) {
    const former = byUser.get(person.id);
    if (former)
      vacate(former, former.connection === connection ? null : "replaced");

    const seat = new Seat({
      connection,
      person,
      visitId,
      room: roomOf(groupId),
      joinedAt: Math.max(clock.now(), (former?.joinedAt ?? 0) + 1),
      rateLimitScale: config.rateLimitScale,
    });
    // A goodbye frees the seat at once. A link that just broke is given time to return.
    seat.onClose = (code) =>
      code === CLOSED_ABRUPTLY
        ? change(seat, { reconnecting: true, isCutOff: true })
        : vacate(seat, "disconnected");
    connection.socket.once("close", seat.onClose);
    byUser.set(person.id, seat);
    seat.room.seats.add(seat);
    change(seat, { muted, deafened });
    return seat;
  }

  function checkAccess(
    seat,
    group = access.audience.inGroup(seat.room.groupId),
  ) {
    if (!group) return;
    const { person } = seat;
    const role = group.access.roles.get(person.id);
    if (!role) vacate(seat, "not_a_member");
    else if (!group.access.allows(person.id, "voice.join"))
      vacate(seat, "closed");
    else if (role !== person.role)
      change(seat, { person: { ...person, role } });
  }

  access.audience.events.on("access", (group) => {
    for (const seat of rooms.get(group.groupId)?.seats ?? [])
      checkAccess(seat, group);
  });

  sockets.events.on("binary", (connection, bytes) => {
    const seat = seatOf(connection);
    const slotted = seat?.accept(bytes, connection.heardAt);
    if (slotted) seat.room.sendUp(slotted);
  });

  sockets.events.on("pong", (connection, payload) =>
    seatOf(connection)?.hearPong(payload),
  );

  jobs.every(SECOND, function checkSeats() {
    const now = clock.now();
    load.sample();
    for (const seat of byUser.values()) {
      const silence = now - seat.connection.heardAt;
      if (silence >= SEAT_FREED_AFTER) {
        vacate(seat, "disconnected");
      } else if (!seat.isCutOff) {
        const reconnecting = silence >= RECONNECTING_AFTER;
        if (reconnecting !== seat.reconnecting) change(seat, { reconnecting });
        seat.checkLink(now);
        checkAccess(seat);
      }
    }
  });

  function closeRoom(room) {
    rooms.delete(room.groupId);
    return room.close();
  }

  jobs.every(ROOM_UPKEEP, function keepRoomsUp() {
    return Promise.all(
      [...rooms.values()].map((room) =>
        room.isIdle ? closeRoom(room) : room.keepUp(),
      ),
    );
  });

  return {
    take,
    change,
    vacate,
    checkAccess,

    async close() {
      for (const seat of byUser.values()) vacate(seat);
      await Promise.all([...rooms.values()].map(closeRoom));
    },
  };
}
