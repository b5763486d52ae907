/**
 * What a device missed while it had no socket. Nothing is stored for this: unread messages are put to
 * the same decision, each at the time that it was sent, so quiet hours save nothing up for the morning.
 */
import { DAY, SECOND } from "#protocol/limits";
import { toIso } from "../infra/clock.js";
import { distinct } from "../infra/collections.js";
import { shouldPush } from "./decision.js";
import { newsOfMessages } from "./news.js";
import * as queries from "./pushQueries.js";

const BOUNDS = { perChannel: 20, limit: 500 };

/** A message is stamped before its commit, so answers overlap by more than a commit can take. */
const OVERLAP = 30 * SECOND;

export const createMissedPushes =
  ({ db, clock, messages, settings }) =>
  async (userId, since) => {
    const now = clock.now();
    const after = Math.max(since ? Date.parse(since) : 0, now - DAY);
    const [chosen, recent, mentioning] = await Promise.all([
      settings.of(userId),
      queries.listRecentUnread(db, userId, { ...BOUNDS, after }),
      queries.listUnreadMentions(db, userId, { ...BOUNDS, after }),
    ]);
    const ids = distinct([...recent, ...mentioning].map(({ id }) => id));
    // A mention that an edit added has no item, and notifies nobody.
    const notifiedIds = new Set(mentioning.map(({ id }) => id));
    const asSent = (message) =>
      message.editedAt && !notifiedIds.has(message.id)
        ? { ...message, mentions: [] }
        : message;
    const allNews = await newsOfMessages(
      db,
      (await messages.listByIds(ids)).map(asSent),
    );

    const items = allNews
      .filter((one) => shouldPush(one, { userId, settings: chosen }))
      .sort((a, b) => a.at - b.at || a.push.position - b.push.position)
      .map(({ push }) => push);
    return { items, until: toIso(now - OVERLAP) };
  };
