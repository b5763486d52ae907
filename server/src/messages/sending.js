/** A message's way in, from a socket or a route: wait for a commit, then go out to the channel. */
import { createBatches } from "../infra/batches.js";
import { createCommit } from "./commit.js";
import { toMessage } from "./present.js";

const MAX_BATCH = 500;

export function createSending(parts) {
  const { access, presence, present, events } = parts;
  const { personOf } = presence;
  const commit = createCommit(parts);

  /** Most sends are plain text from someone who is connected here, and need no query to be shown. */
  const isPlain = (row) =>
    !row.parentId &&
    row.attachmentCount === 0 &&
    !row.mentions?.length &&
    personOf(row.authorId);

  async function addMessages(outcomes) {
    const others = [];
    for (const outcome of outcomes) {
      const { row, groupAccess } = outcome;
      if (!row) continue;
      const { groupId } = groupAccess;
      if (isPlain(row)) outcome.message = toMessage(row, { groupId, personOf });
      else others.push(outcome);
    }
    if (others.length === 0) return;
    const messages = await present(others.map(({ row }) => row));
    others.forEach((outcome, index) => (outcome.message = messages[index]));
  }

  async function commitAndPublish(sends) {
    const outcomes = await commit(sends);
    await addMessages(outcomes);
    for (const { isNew, message, groupAccess } of outcomes) {
      if (!isNew) continue;
      access.audience.toGroup(
        groupAccess,
        { type: "message.new", message },
        { channelId: message.channelId },
      );
      events.emit("sent", message, groupAccess);
    }
    return outcomes.map((outcome) =>
      outcome instanceof Error ? outcome : outcome.message,
    );
  }

  const batches = createBatches({
    maxSize: MAX_BATCH,
    process: commitAndPublish,
  });

  return {
    /** Resolves to the message once it is on disk. Sends are stored in the order of these calls. */
    send: (
      authorId,
      { clientId, channelId, text, parentId, attachments },
      kind = "user",
    ) =>
      batches.add({
        authorId,
        clientId,
        channelId,
        kind,
        text,
        parentId,
        attachments,
      }),
    settled: batches.settled,
  };
}
