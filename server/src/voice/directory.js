/** Who sits in every room, known to every node and told to the members who are outside. */
import { isDeepStrictEqual } from "node:util";
import { SECOND } from "#protocol/limits";
import { textFrame } from "../infra/socket/connection.js";
import { participantsEvent } from "./seating.js";
import { DIRECTORY_TOPIC } from "./topics.js";

/** Hosts repeat their rooms every few seconds. This outlasts a lease, so a takeover does not show. */
const ENTRY_LIFE = 12 * SECOND;

/** `isSeatedIn(connection, groupId)` says who hears from the room itself. */
export async function createDirectory({
  bus,
  clock,
  jobs,
  sockets,
  access,
  events,
  isSeatedIn,
}) {
  const entries = new Map();
  const seatsIn = (groupId) => entries.get(groupId)?.seats ?? [];
  const eventOf = (groupId) => participantsEvent(groupId, seatsIn(groupId));

  function note({ groupId, seats }) {
    const before = seatsIn(groupId);
    if (seats.length > 0) entries.set(groupId, { seats, at: clock.now() });
    else entries.delete(groupId);
    if (isDeepStrictEqual(seats, before)) return;

    const frame = textFrame(eventOf(groupId));
    const connections = access.audience.inGroup(groupId)?.connections ?? [];
    for (const connection of connections)
      if (!isSeatedIn(connection, groupId)) connection.write(frame);
    if (seats.length !== before.length)
      events.emit("count", groupId, seats.length);
  }
  await bus.subscribe(DIRECTORY_TOPIC, note);

  jobs.every(SECOND, function forgetDeadRooms() {
    for (const [groupId, { at }] of entries)
      if (clock.now() - at > ENTRY_LIFE) note({ groupId, seats: [] });
  });

  sockets.events.on("open", (connection) => {
    for (const groupId of entries.keys())
      if (access.audience.inGroup(groupId)?.connections.has(connection))
        connection.send(eventOf(groupId));
  });

  access.audience.events.on("enter", (connection, { groupId }) => {
    if (connection.socket && entries.has(groupId))
      connection.send(eventOf(groupId));
  });

  return {
    seatsIn,
    post: (groupId, seats) => bus.publish(DIRECTORY_TOPIC, { groupId, seats }),
    seatOf: (userId) =>
      [...entries.values()]
        .flatMap(({ seats }) => seats)
        .find(({ person }) => person.id === userId),
  };
}
