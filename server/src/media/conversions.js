/**
 * The queue of slow conversions: the rows whose state is `processing`. Each node converts one at a
 * time under a claim that it keeps renewing, so the work of a node that died passes to another.
 */
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { SECOND } from "#protocol/limits";
import * as queries from "./queries.js";
import { keyOf } from "./records.js";
import { isOutOfRoom, queueFull } from "./refusals.js";

const MAX_WAITING = 500;
const MAX_WAITING_PER_PERSON = 50;
const CLAIM_LIFE = 30 * SECOND;
const TICK = 5 * SECOND;

/** One failure proves little: the signal that stops a server also reaches its ffmpeg. */
const MAX_ATTEMPTS = 3;

export function createConversions({
  db,
  files,
  clock,
  jobs,
  log,
  events,
  storage,
  converter,
}) {
  let current = null;
  let draining = Promise.resolve();
  let isClosed = false;

  const claimEnd = () => clock.now() + CLAIM_LIFE;
  const renew = (row) =>
    queries.updateClaimed(db, row, { claimedUntil: claimEnd() });

  async function claimNext() {
    const now = clock.now();
    for (const { id, claimedUntil } of await queries.listWaiting(db)) {
      if (claimedUntil > now) continue;
      const row = await queries.claim(db, id, { now, until: claimEnd() });
      if (row) return row;
    }
    return null;
  }

  async function settle(row, changes) {
    const settled = await queries.updateClaimed(db, row, changes);
    if (settled) {
      if (settled.messageId) events.emit("settled", settled.messageId);
      await files.remove(keyOf(row.id, "original"));
    } else if (!(await queries.find(db, row.id))) await storage.erase([row.id]);
  }

  const convert = (row, signal) =>
    storage.withRoomFor(row.sizeBytes, async (scratch) => {
      if (row.attempts > MAX_ATTEMPTS) throw new Error("Too many attempts.");
      const [source, target] = [join(scratch, "source"), join(scratch, "file")];
      await files.copyOut(keyOf(row.id, "original"), source);
      await converter.finish(row.type, { source, target, signal });
      const { size } = await stat(target);
      if (await renew(row)) await files.keep(keyOf(row.id, "file"), target);
      return { state: "ready", sizeBytes: size };
    });

  async function work(row) {
    const stopper = new AbortController();
    current = { row, stopper };
    if (isClosed) stopper.abort();
    try {
      await settle(row, await convert(row, stopper.signal));
    } catch (error) {
      if (stopper.signal.aborted || isOutOfRoom(error)) {
        // Not the file's fault: it goes back into the queue with its attempts as they were.
        await queries.updateClaimed(db, row, {
          attempts: row.attempts - 1,
          claimedUntil: isClosed ? 0 : claimEnd(),
        });
      } else if (row.attempts < MAX_ATTEMPTS) {
        await queries.updateClaimed(db, row, {
          claimedUntil: clock.now() + TICK,
        });
      } else {
        log.warn({ err: error, mediaId: row.id }, "a conversion failed");
        await settle(row, { state: "failed", sizeBytes: 0 });
      }
    } finally {
      current = null;
    }
  }

  async function drain() {
    while (!isClosed) {
      const row = await claimNext();
      if (!row) return;
      await work(row);
    }
  }

  function wake() {
    draining = draining
      .then(drain)
      .catch((error) => log.error({ err: error }, "conversions stopped"));
  }

  jobs.every(TICK, async function tendConversions() {
    if (!current) return wake();
    const { row, stopper } = current;
    if (!(await renew(row))) stopper.abort();
  });

  return {
    wake,

    async demandPlaceFor(userId) {
      const waiting = await queries.listWaiting(db);
      const own = waiting.filter(({ ownerId }) => ownerId === userId);
      if (waiting.length >= MAX_WAITING || own.length >= MAX_WAITING_PER_PERSON)
        throw queueFull();
    },

    async close() {
      isClosed = true;
      current?.stopper.abort();
      await draining;
    },
  };
}
