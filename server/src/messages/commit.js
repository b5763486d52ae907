/** Stores a batch of sends in one commit. */
import { mentionsIn } from "#protocol/markup";
import { distinct, groupBy } from "../infra/collections.js";
import { isUniqueViolation } from "../infra/database/index.js";
import { conflict, invalid } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import * as queries from "./queries.js";

const MAX_ATTEMPTS = 8;

/** Access changed between the permission check and the commit. */
class StaleAccess extends Error {}

const keyOf = ({ authorId, clientId }) => `${authorId} ${clientId}`;

export function createCommit({ db, clock, access, media }) {
  /** Memory is enough to allow a send, since the commit checks the version; a refusal asks the database. */
  async function authorise({ authorId, channelId }, { trustMemory }) {
    const groupId = await access.groupIdOf(channelId);
    const assumed = trustMemory && (await access.assumed(groupId));
    if (assumed && assumed.allows(authorId, "message.send", { channelId }))
      return assumed;
    return access.ofGroup(groupId);
  }

  async function checkReferences({
    authorId,
    channelId,
    parentId,
    attachments,
  }) {
    if (parentId) {
      const [parent] = await queries.listPositions(db, [parentId]);
      if (parent?.channelId !== channelId)
        throw invalid("A reply must be to a message in the same channel.");
    }
    if (attachments?.length)
      await media.checkAttachable(authorId, distinct(attachments));
  }

  async function numberAndInsert(tx, accepted) {
    // Channels are locked in id order, so that two nodes never wait for each other.
    const byChannel = [...groupBy(accepted, ({ row }) => row.channelId)].sort(
      ([a], [b]) => (a < b ? -1 : 1),
    );
    const heads = await Promise.all(
      byChannel.map(([channelId, sends]) =>
        queries.reserveNumbers(tx, channelId, sends.length),
      ),
    );

    byChannel.forEach(([, sends], index) => {
      const head = heads[index];
      sends.forEach(({ row, groupAccess }, offset) => {
        if (head?.accessVersion !== groupAccess.version)
          throw new StaleAccess();
        row.position = head.lastPosition - sends.length + offset + 1;
        row.revision = head.lastRevision - sends.length + offset + 1;
      });
    });
    await queries.insertMessages(
      tx,
      accepted.map(({ row }) => row),
    );
    for (const { row, mediaIds } of accepted) {
      if (mediaIds.length === 0) continue;
      const { id: messageId, channelId, authorId } = row;
      await media.attach(tx, { messageId, channelId, authorId, mediaIds });
    }
  }

  async function commitTogether(sends, options) {
    const stored = await queries.listByClientIds(
      db,
      sends.map(({ clientId }) => clientId),
    );
    const known = new Map(stored.map((row) => [keyOf(row), row]));
    const createdAt = clock.now();

    async function decide(send) {
      const { authorId, clientId, channelId, kind, text } = send;
      const groupAccess = await authorise(send, options);
      const earlier = known.get(keyOf(send));
      if (earlier && groupAccess.shows(authorId, channelId)) {
        return earlier.channelId === channelId
          ? { row: earlier, groupAccess }
          : conflict("That client id was used in another channel.");
      }
      const refusal = groupAccess.refusalOf(authorId, "message.send", {
        channelId,
      });
      if (refusal) return refusal;
      if (send.parentId || send.attachments) {
        const fault = await checkReferences(send).catch((error) => error);
        if (fault) return fault;
      }

      const mediaIds = distinct(send.attachments);
      const row = {
        id: newId(),
        channelId,
        position: 0,
        revision: 0,
        kind,
        authorId,
        clientId,
        text,
        parentId: send.parentId ?? null,
        mentions: mentionsIn(text).filter((userId) =>
          groupAccess.shows(userId, channelId),
        ),
        attachmentCount: mediaIds.length,
        createdAt,
      };
      known.set(keyOf(send), row);
      return { row, groupAccess, mediaIds, isNew: true };
    }

    const outcomes = [];
    for (const send of sends) outcomes.push(await decide(send));
    const accepted = outcomes.filter(({ isNew }) => isNew);
    if (accepted.length > 0)
      await db.transaction().execute((tx) => numberAndInsert(tx, accepted));
    return outcomes;
  }

  async function commitAlone(send, attempt = 1) {
    try {
      return (await commitTogether([send], { trustMemory: false }))[0];
    } catch (error) {
      const lostRace = error instanceof StaleAccess || isUniqueViolation(error);
      return lostRace && attempt < MAX_ATTEMPTS
        ? commitAlone(send, attempt + 1)
        : error;
    }
  }

  /** Resolves to `{ row, groupAccess, isNew }` or an error for each send: a bad one never fails the others. */
  return async function commit(sends) {
    try {
      return await commitTogether(sends, { trustMemory: true });
    } catch {
      const outcomes = [];
      for (const send of sends) outcomes.push(await commitAlone(send));
      return outcomes;
    }
  };
}
