/** Tells authors, at most once a second, how far their messages have been delivered and read. */
import { setImmediate as nextTurn } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { SECOND } from "#protocol/limits";
import { MAX_MEMBERS_FOR_READ_TICK } from "#protocol/messages";
import { distinct, groupBy } from "../infra/collections.js";
import { listMarks } from "./markQueries.js";
import { createPace } from "./pace.js";
import { countReaders, progressOf } from "./progress.js";
import * as queries from "./queries.js";

/** How many messages one look covers. An author of older ones asks for their ticks on opening the chat. */
const REACH = 500;
const NOTHING_TOLD = { progress: progressOf([]), readCounts: new Map() };

const isLarge = ({ roles }) => roles.size > MAX_MEMBERS_FOR_READ_TICK;

export function createTicks({ db, clock, log, access }) {
  /** What this node last announced for each channel. Forgetting it only repeats a tick. */
  const told = new LRUCache({
    maxSize: 500_000,
    sizeCalculation: ({ readCounts }) => readCounts.size + 10,
  });

  /** For each author, their newest message that has gained the status. */
  async function newestGaining(status, channelId, before, now) {
    const movedIds = [null, ...before.exceptionIds, ...now.exceptionIds].filter(
      (id) => now[status](id) > before[status](id),
    );
    if (movedIds.length === 0) return [];
    const last = Math.max(...movedIds.map(now[status]));
    const after = Math.min(...movedIds.map(before[status]));
    const first = Math.max(after, last - REACH) + 1;

    const newest = new Map();
    for (const message of await queries.listAuthorship(db, {
      channelId,
      first,
      last,
    })) {
      const { authorId, position } = message;
      if (
        position > before[status](authorId) &&
        position <= now[status](authorId)
      )
        newest.set(authorId, message);
    }
    return newest.values();
  }

  async function readersFrom(channelId, marks, from) {
    const furthest = marks.reduce(
      (max, mark) => Math.max(max, mark.readPosition),
      0,
    );
    const first = from ?? furthest - REACH + 1;
    const messages = await queries.listAuthorship(db, {
      channelId,
      first,
      last: first + REACH - 1,
    });
    return { messages, counts: countReaders(marks, messages) };
  }

  const countsOf = (messages, counts) =>
    Object.fromEntries(
      messages.map(({ position }) => [position, counts.get(position)]),
    );

  async function announceReaders(channelId, marks, before, tell) {
    const { messages, counts } = await readersFrom(channelId, marks);
    const changed = messages.filter(
      ({ position }) => counts.get(position) !== (before.get(position) ?? 0),
    );
    for (const [authorId, theirs] of groupBy(changed, (one) => one.authorId))
      tell(authorId, {
        type: "message.readers",
        readCounts: countsOf(theirs, counts),
      });
    return counts;
  }

  async function announce(channelId) {
    const marks = await listMarks(db, { channelId });
    const memberIds = new Set(marks.map(({ userId }) => userId));
    const tell = (authorId, event) =>
      memberIds.has(authorId) &&
      access.audience.toUser(authorId, { ...event, channelId });
    const before = told.get(channelId) ?? NOTHING_TOLD;
    const progress = progressOf(marks);

    for (const status of ["delivered", "read"]) {
      const gaining = await newestGaining(
        status,
        channelId,
        before.progress,
        progress,
      );
      for (const { id: messageId, authorId, position } of gaining)
        tell(authorId, { type: "message.status", status, messageId, position });
    }
    const groupAccess = await access.assumed(await access.groupIdOf(channelId));
    const readCounts = isLarge(groupAccess)
      ? await announceReaders(channelId, marks, before.readCounts, tell)
      : NOTHING_TOLD.readCounts;
    told.set(channelId, { progress, readCounts });
  }

  async function announceTicks(channelIds) {
    for (const channelId of distinct(channelIds)) {
      // A channel at a time, so that no message waits behind all of them.
      await nextTurn();
      await announce(channelId);
    }
  }

  const pace = createPace({ clock, log, restMs: SECOND, work: announceTicks });

  // The member who has just left may be the last one that a tick was waiting for.
  access.audience.events.on("access", (group) => {
    for (const channelId of group.access.channels.keys())
      if (told.has(channelId)) pace.add(channelId);
  });

  return {
    /** Call when a mark has moved. Delivery of what two others already have is news to nobody. */
    review({ channelId, position, isRead }) {
      if (
        isRead ||
        position > (told.peek(channelId)?.progress.deliveredForAll ?? 0)
      )
        pace.add(channelId);
    },

    async of(userId, channelId, from) {
      const groupAccess = await access.demand(userId, "channel.view", {
        channelId,
      });
      const marks = await listMarks(db, { channelId });
      const { delivered, read } = progressOf(marks);
      const { messages = [], counts } = isLarge(groupAccess)
        ? await readersFrom(channelId, marks, from)
        : {};
      return {
        deliveredPosition: delivered(userId),
        readPosition: read(userId),
        readCounts: countsOf(
          messages.filter(({ authorId }) => authorId === userId),
          counts,
        ),
      };
    },

    close: pace.close,
  };
}
