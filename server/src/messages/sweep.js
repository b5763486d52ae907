/** Work on more messages than one query should touch, in steps that let everything else go on between them. */
import { setImmediate as nextTurn } from "node:timers/promises";
import { MINUTE } from "#protocol/limits";

const ROWS_PER_STEP = 1000;
/** Keeps a run to a few seconds, since a stopping server waits for it. */
const STEPS_PER_RUN = 200;

/** Resolves to whether there was anything to do. */
async function sweepSome(db) {
  const channel = await db
    .selectFrom("deletedChannels")
    .select("id")
    .limit(1)
    .executeTakeFirst();
  if (!channel) return false;
  const some = db
    .selectFrom("messages")
    .select("id")
    .where("channelId", "=", channel.id)
    .orderBy("position")
    .limit(ROWS_PER_STEP);
  const { numDeletedRows } = await db
    .deleteFrom("messages")
    .where("id", "in", some)
    .executeTakeFirst();
  if (numDeletedRows < ROWS_PER_STEP)
    await db
      .deleteFrom("deletedChannels")
      .where("id", "=", channel.id)
      .execute();
  return true;
}

export const startSweeping = ({ db, jobs }) =>
  jobs.everyOnOneNode(MINUTE, async function sweepDeletedChannels() {
    for (let step = 0; step < STEPS_PER_RUN; step++)
      if (!(await sweepSome(db))) return;
  });

/** Yields lists of a person's messages. It walks them all, since an index by author would slow every send. */
export async function* findWrittenBy(db, authorId) {
  for (let first = ""; first !== undefined; await nextTurn()) {
    const onward = db
      .selectFrom("messages")
      .select("id")
      .where("id", ">=", first);
    const next = await onward
      .orderBy("id")
      .limit(1)
      .offset(5 * ROWS_PER_STEP)
      .executeTakeFirst();
    yield (next ? onward.where("id", "<", next.id) : onward)
      .where("authorId", "=", authorId)
      .where("deletedAt", "is", null)
      .execute();
    first = next?.id;
  }
}
