/** Messages: sending, history, changes, marks and typing. Emits "sent" (message, groupAccess) on the node that stored it. */
import { EventEmitter } from "node:events";
import { createCustomEmoji } from "./customEmoji.js";
import { addEmojiRoutes } from "./emojiRoutes.js";
import { addEvents } from "./events.js";
import { createHistory } from "./history.js";
import { createLocator } from "./locator.js";
import { createMarks } from "./marks.js";
import { createPresent } from "./present.js";
import { createReactions } from "./reactions.js";
import { createRevise } from "./revise.js";
import { createRevising } from "./revising.js";
import { addRoutes } from "./routes.js";
import { createSending } from "./sending.js";
import { startSweeping } from "./sweep.js";
import { createTicks } from "./ticks.js";
import { createTyping } from "./typing.js";

export function setUp(parts) {
  const events = new EventEmitter();
  const present = createPresent(parts);
  const sending = createSending({ ...parts, present, events });
  const history = createHistory({ ...parts, present });
  const revise = createRevise({ ...parts, present });
  const revising = createRevising({ ...parts, revise });
  const customEmoji = createCustomEmoji(parts);
  const reactions = createReactions({ ...parts, history, revise, customEmoji });
  const ticks = createTicks(parts);
  const locator = createLocator(parts);
  const marks = createMarks({ ...parts, locator, ticks });
  const typing = createTyping(parts);

  events.on("sent", ({ authorId, channelId }) =>
    typing.stop(authorId, channelId),
  );
  parts.media.events.on("settled", (messageId) =>
    revising
      .renew(messageId)
      .catch((error) =>
        parts.log.error({ err: error }, "could not announce a converted file"),
      ),
  );

  startSweeping(parts);
  addRoutes({ ...parts, sending, history, revising, reactions, ticks });
  addEmojiRoutes({ ...parts, customEmoji });
  addEvents({ ...parts, sending, history, marks, typing });
  return {
    events,
    send: sending.send,
    page: history.page,
    listByIds: history.listByIds,
    findForReport: history.findForReport,
    mark: marks.record,
    removeAsModerator: revising.removeAsModerator,
    deleteAllBy: revising.deleteAllBy,
    unreadCounts: marks.unreadCounts,

    async close() {
      await sending.settled();
      await marks.close();
      await Promise.all([ticks.close(), typing.close()]);
    },
  };
}
