/** A message's way in, from a socket or a route: wait for a commit, then go out to the channel. */
import { createBatches } from "../infra/batches.js";
import { createCommit } from "./commit.js";

const MAX_BATCH = 500;

export function createSending({ db, clock, access, media, present, events }) {
  const commit = createCommit({ db, clock, access, media });

  async function commitAndPublish(sends) {
    const outcomes = await commit(sends);
    const stored = outcomes.filter(({ row }) => row);
    const messages = await present(stored.map(({ row }) => row));

    stored.forEach((outcome, index) => {
      const message = (outcome.message = messages[index]);
      if (!outcome.isNew) return;
      access.audience.toGroup(
        outcome.groupAccess,
        { type: "message.new", message },
        { channelId: message.channelId },
      );
      events.emit("sent", message, outcome.groupAccess);
    });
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
    send: (authorId, fields, kind = "user") =>
      batches.add({ ...fields, authorId, kind }),
    settled: batches.settled,
  };
}
