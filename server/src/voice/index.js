/**
 * Voice rooms. Emits "count" (groupId, count) on every node, "seated" (seat) and "vacated"
 * (seat, reason) on the node that has the seat, and "nudge" ({ userId, groupId, person }) on one node.
 */
import { EventEmitter } from "node:events";
import { createDirectory } from "./directory.js";
import { addEvents } from "./events.js";
import { createLamps } from "./lamps.js";
import { createSeats } from "./localSeats.js";
import { addRoutes } from "./routes.js";
import { createVisits } from "./visits.js";

export async function setUp(parts) {
  const events = new EventEmitter();
  const byUser = new Map();

  function seatOf(connection) {
    const seat = byUser.get(connection.userId);
    return seat?.connection === connection ? seat : undefined;
  }

  const shared = { ...parts, events, byUser, seatOf };
  const directory = await createDirectory({
    ...shared,
    isSeatedIn: (connection, groupId) =>
      seatOf(connection)?.room.groupId === groupId,
  });
  const seats = createSeats({ ...shared, directory });
  const visits = await createVisits({ ...shared, directory, seats });
  const lamps = createLamps({ ...shared, directory });

  addRoutes({ ...parts, lamps });
  addEvents({ ...parts, visits });
  return {
    events,
    countIn: (groupId) => directory.seatsIn(groupId).length,
    close: () => Promise.all([seats.close(), lamps.settled()]),
  };
}
