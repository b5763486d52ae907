/** Messages: sending, history and marks. Emits "sent" (message, groupAccess) on the node that stored it. */
import { EventEmitter } from "node:events";
import { addEvents } from "./events.js";
import { createHistory } from "./history.js";
import { createMarks } from "./marks.js";
import { createPresent } from "./present.js";
import { addRoutes } from "./routes.js";
import { createSending } from "./sending.js";

export function setUp(parts) {
  const events = new EventEmitter();
  const present = createPresent(parts);
  const sending = createSending({ ...parts, present, events });
  const history = createHistory({ ...parts, present });
  const marks = createMarks(parts);

  addRoutes({ ...parts, sending, history });
  addEvents({ ...parts, sending, history, marks });
  return {
    events,
    send: sending.send,
    unreadCounts: marks.unreadCounts,
    close: () => Promise.all([sending.settled(), marks.settled()]),
  };
}
