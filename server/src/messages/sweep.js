/** Work on more messages than one query should touch, in steps that let everything else go on between them. */
import { setImmediate as nextTurn } from "node:timers/promises";
import { MINUTE, SECOND } from "#protocol/limits";

const ROWS_PER_STEP = 1000;
/** A stopping server waits for a run to end. */
const LONGEST_RUN = 5 * SECOND;

/** Resolves to whether there was anything to do. */
async function sweepSome({ db, media }) {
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
  await media.removeOf((await some.execute()).map(({ id }) => id));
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

export const startSweeping = ({ clock, jobs, ...parts }) =>
  jobs.everyOnOneNode(MINUTE, async function sweepDeletedChannels() {
    const deadline = clock.now() + LONGEST_RUN;
    while (await sweepSome(parts)) if (clock.now() > deadline) return;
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
