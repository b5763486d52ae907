/**
 * Messages: sending, history, changes, marks and typing. Its `events` fire on the node that stored the change:
 * "sent" and "deleted" (message, groupAccess), and "read" ({ userId, groupId, channelId, position }).
 */
import { EventEmitter } from "node:events";
import { addEvents } from "./events.js";
import { createHistory } from "./history.js";
import { createMarks } from "./marks.js";
import { createPresent } from "./present.js";
import { createReactions } from "./reactions.js";
import { createRevise } from "./revise.js";
import { createRevising } from "./revising.js";
import { addRoutes } from "./routes.js";
import { createSending } from "./sending.js";
import { createTicks } from "./ticks.js";
import { createTyping } from "./typing.js";

export async function setUp(parts) {
  const events = new EventEmitter();
  const present = createPresent(parts);
  const sending = createSending({ ...parts, present, events });
  const history = createHistory({ ...parts, present });
  const revise = createRevise({ ...parts, present });
  const revising = createRevising({ ...parts, revise, events });
  const customEmoji = { list: async () => [] };
  const reactions = createReactions({ ...parts, history, revise, customEmoji });
  const ticks = createTicks(parts);
  const marks = createMarks({ ...parts, ticks, events });
  const typing = await createTyping(parts);

  events.on("sent", ({ authorId, channelId }) =>
    typing.stop(authorId, channelId),
  );

  addRoutes({ ...parts, sending, history, revising, reactions, ticks });
  addEvents({ ...parts, sending, history, marks, typing });
  return {
    events,
    send: sending.send,
    find: history.find,
    deleteAllBy: revising.deleteAllBy,
    unreadCounts: marks.unreadCounts,

    async close() {
      await sending.settled();
      await marks.close();
      await Promise.all([ticks.close(), typing.close()]);
    },
  };
}
