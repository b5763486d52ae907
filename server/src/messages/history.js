/** Reading a channel: its pages, and what changed in it since a revision. */
import { MAX_CATCH_UP } from "#protocol/limits";
import { toPlainText } from "#protocol/markup";
import { notFound } from "../infra/errors.js";
import * as queries from "./queries.js";

/** Positions have no gaps, so every page is a range of them. */
function rangeOf({ limit, before, after }, anchor, head) {
  if (before) return [anchor - limit, anchor - 1];
  if (after) return [anchor + 1, anchor + limit];
  const last = anchor
    ? Math.min(head, Math.max(limit, anchor + Math.floor(limit / 2)))
    : head;
  return [last - limit + 1, last];
}

export function createHistory({ db, access, present }) {
  /** Read before the messages: whatever lands in between is then at worst fetched twice. */
  async function headFor(userId, channelId) {
    await access.demand(userId, "channel.view", { channelId });
    const [head] = await queries.listHeads(db, [channelId]);
    if (!head) throw notFound();
    return head;
  }

  async function positionOf(channelId, messageId) {
    const [found] = await queries.listPositions(db, [messageId]);
    if (found?.channelId !== channelId) throw notFound();
    return found.position;
  }

  const listByIds = async (messageIds) =>
    present(await queries.listMessages(db, messageIds));

  async function find(userId, messageId) {
    const [message] = await listByIds([messageId]);
    if (!message) throw notFound();
    await access.demand(userId, "channel.view", {
      channelId: message.channelId,
    });
    return message;
  }

  return {
    /** Checks no access, and keeps no order. */
    listByIds,
    find,

    async findForReport(userId, messageId) {
      const message = await find(userId, messageId);
      const { id, groupId, authorId, attachments, deletedAt } = message;
      if (deletedAt) throw notFound();
      const text = toPlainText(message);
      return {
        id,
        groupId,
        authorId,
        text,
        attachmentCount: attachments.length,
      };
    },

    async page(userId, channelId, query) {
      const head = await headFor(userId, channelId);
      const anchorId = query.before ?? query.after ?? query.around;
      const [first, last] = rangeOf(
        query,
        anchorId ? await positionOf(channelId, anchorId) : query.at,
        head.position,
      );
      const rows = await queries.listBetween(
        db,
        channelId,
        first,
        Math.min(last, head.position),
      );
      return {
        items: await present(rows),
        hasOlder: first > 1,
        hasNewer: last < head.position,
        revision: head.revision,
      };
    },

    async changes(userId, channelId, since) {
      const { revision } = await headFor(userId, channelId);
      const rows = await queries.listChangedSince(
        db,
        channelId,
        since,
        MAX_CATCH_UP + 1,
      );
      // A client that is ahead has seen data that a restored backup lacks.
      const isTooFarBehind = rows.length > MAX_CATCH_UP || since > revision;
      return {
        items: isTooFarBehind ? [] : await present(rows),
        isTooFarBehind,
        revision,
      };
    },

    /** The channels in which a client holds what this server does not, as after a restore from a backup. */
    async findDiverged(cursors, heads) {
      const revisions = new Map(
        heads.map(({ channelId, revision }) => [channelId, revision]),
      );
      const shown = cursors.filter(({ channelId }) => revisions.has(channelId));
      const stored = await queries.listPositions(
        db,
        shown.map(({ messageId }) => messageId).filter(Boolean),
      );
      const storedIds = new Set(stored.map(({ id }) => id));
      return shown
        .filter(
          ({ channelId, messageId, revision }) =>
            revision > revisions.get(channelId) ||
            (messageId && !storedIds.has(messageId)),
        )
        .map(({ channelId }) => channelId);
    },

    /** Where each of a client's cached channels stands. One that it may no longer see is left out. */
    heads: (userId, cursors) =>
      queries.listVisibleHeads(
        db,
        userId,
        cursors.map(({ channelId }) => channelId),
      ),
  };
}
