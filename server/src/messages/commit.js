/**
 * Stores a batch of sends in one commit. The first try is hasty: it reads nothing, and leaves a resend or a
 * change of access for the database's constraints to catch. Any trouble sends the batch the careful way.
 */
import { mentionsIn } from "#protocol/markup";
import { distinct, groupBy } from "../infra/collections.js";
import { commitTogether } from "../infra/database/prepared.js";
import { conflict, invalid, Refusal } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import * as queries from "./queries.js";

const MAX_ATTEMPTS = 8;

const keyOf = ({ authorId, clientId }) => `${authorId} ${clientId}`;

export function createCommit({ db, clock, access, media }) {
  /** Resolves to what is to be stored, or refuses. */
  async function accept(send, groupAccess) {
    const { authorId, clientId, channelId, kind, text, parentId = null } = send;
    groupAccess.demand(authorId, "message.send", { channelId });
    if (parentId) {
      const [parent] = await queries.listPositions(db, [parentId]);
      if (parent?.channelId !== channelId)
        throw invalid("A reply must be to a message in the same channel.");
    }
    const mediaIds = distinct(send.attachments);
    if (mediaIds.length > 0) await media.checkAttachable(authorId, mediaIds);

    const row = {
      id: newId(),
      channelId,
      position: 0,
      revision: 0,
      kind,
      authorId,
      clientId,
      text,
      parentId,
      mentions: mentionsIn(text).filter((id) =>
        groupAccess.shows(id, channelId),
      ),
      attachmentCount: mediaIds.length,
      createdAt: clock.now(),
    };
    return { row, groupAccess, mediaIds, isNew: true };
  }

  async function numberAndInsert(target, accepted) {
    // Channels are locked in id order, so that two nodes never wait for each other.
    const byChannel = [...groupBy(accepted, ({ row }) => row.channelId)].sort(
      ([a], [b]) => (a < b ? -1 : 1),
    );
    const statements = [];
    for (const [channelId, sends] of byChannel) {
      let left = sends.length;
      const counts = { channelId, positions: left, revisions: left };
      statements.push(queries.reserveNumbers.bind(db, counts));
      for (const { row, groupAccess } of sends)
        statements.push(
          queries.bindInsert(db, row, --left, groupAccess.version),
        );
    }
    const results = await commitTogether(target, statements);

    let at = 0;
    for (const [, sends] of byChannel) {
      const [head] = results[at];
      sends.forEach(({ row }, index) => {
        row.position = head.lastPosition - sends.length + index + 1;
        row.revision = head.lastRevision - sends.length + index + 1;
      });
      at += sends.length + 1;
    }
  }

  async function store(accepted) {
    if (accepted.length === 0) return;
    const withFiles = accepted.filter(({ mediaIds }) => mediaIds.length > 0);
    if (withFiles.length === 0) return numberAndInsert(db, accepted);
    await db.transaction().execute(async (tx) => {
      await numberAndInsert(tx, accepted);
      for (const { row, mediaIds } of withFiles) {
        const { id: messageId, channelId, authorId } = row;
        await media.attach(tx, { messageId, channelId, authorId, mediaIds });
      }
    });
  }

  async function commitHastily(sends) {
    const accepted = [];
    for (const send of sends) {
      const groupAccess =
        access.heldFor(send.channelId) ??
        (await access.ofChannel(send.channelId));
      accepted.push(await accept(send, groupAccess));
    }
    await store(accepted);
    return accepted;
  }

  async function commitCarefully(sends) {
    const stored = await queries.listByClientIds(
      db,
      sends.map(({ clientId }) => clientId),
    );
    const known = new Map(stored.map((row) => [keyOf(row), row]));

    async function decide(send) {
      const groupAccess = await access.ofChannel(send.channelId);
      const earlier = known.get(keyOf(send));
      if (earlier && groupAccess.shows(send.authorId, send.channelId)) {
        return earlier.channelId === send.channelId
          ? { row: earlier, groupAccess }
          : conflict("That client id was used in another channel.");
      }
      const accepted = await accept(send, groupAccess);
      known.set(keyOf(send), accepted.row);
      return accepted;
    }

    const outcomes = [];
    for (const send of sends)
      outcomes.push(await decide(send).catch((error) => error));
    await store(outcomes.filter(({ isNew }) => isNew));
    return outcomes;
  }

  /** A commit that fails here has most likely lost a race with another node, or with a change of access. */
  async function commitAlone(send, attempt = 1) {
    try {
      return (await commitCarefully([send]))[0];
    } catch (error) {
      return attempt < MAX_ATTEMPTS && !(error instanceof Refusal)
        ? commitAlone(send, attempt + 1)
        : error;
    }
  }

  async function commitOneByOne(sends) {
    const outcomes = [];
    for (const send of sends) outcomes.push(await commitAlone(send));
    return outcomes;
  }

  /** Resolves to `{ row, groupAccess, isNew }` or an error for each send: a bad one never fails the others. */
  return (sends) =>
    commitHastily(sends)
      .catch(() => commitCarefully(sends))
      .catch(() => commitOneByOne(sends));
}
