import { notFound } from "../infra/errors.js";
import * as queries from "./queries.js";

/**
 * Makes the one way to change a stored message. `decide(row, groupAccess)` runs under the channel's lock
 * and returns the fields to change, or nothing. A change takes a new revision and goes out to the channel.
 */
export function createRevise({ db, access, present }) {
  /** Resolves to nothing when access changed after it was read. */
  const commit = ({ id, channelId }, groupAccess, decide) =>
    db.transaction().execute(async (tx) => {
      const reserve = (revisions) =>
        queries.reserveNumbers(tx, { channelId, positions: 0, revisions });
      const [head] = await reserve(0);
      if (!head) throw notFound();
      const version = await queries.findAccessVersion(tx, groupAccess.groupId);
      if (version !== groupAccess.version) return null;
      const [stored] = await queries.listMessages(tx, [id]);
      const changes = decide(stored, groupAccess);
      if (!changes) return { row: stored, isChanged: false };

      const row = { ...stored, ...changes, revision: head.lastRevision + 1 };
      await Promise.all([reserve(1), queries.updateMessage(tx, row)]);
      return { row, isChanged: true };
    });

  return async function revise(messageId, decide) {
    const [place] = await queries.listPositions(db, [messageId]);
    if (!place) throw notFound();
    const { channelId } = place;
    const groupAccess = await access.ofChannel(channelId);
    const outcome = await commit(place, groupAccess, decide);
    if (!outcome) return revise(messageId, decide);

    const [message] = await present([outcome.row]);
    if (outcome.isChanged)
      access.audience.toGroup(
        groupAccess,
        { type: "message.updated", message },
        { channelId },
      );
    return message;
  };
}
