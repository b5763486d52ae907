/** Removing media. A row is hidden first and deleted last, so the sweep finishes what a crash interrupts. */
import { DAY, MINUTE } from "#protocol/limits";
import { UNATTACHED_LIFE } from "#protocol/media";
import { inChunks } from "../infra/collections.js";
import { notFound } from "../infra/errors.js";
import * as queries from "./queries.js";

export function createRemoval({ db, files, clock, jobs, storage }) {
  const erase = (rows) => storage.erase(rows.map(({ id }) => id));
  const removeWhere = async (matches) =>
    erase(await queries.discard(db, matches));

  const removeBy = (column) => async (values) =>
    erase(
      await inChunks(values, (chunk) =>
        queries.discard(db, (eb) => eb(column, "in", chunk)),
      ),
    );

  const removeOwn = (roles) => (userId) =>
    removeWhere((eb) => eb("ownerId", "=", userId).and("role", "in", roles));

  jobs.everyOnOneNode(MINUTE, async function sweepMedia() {
    await removeWhere(queries.isAbandoned(clock.now() - UNATTACHED_LIFE));
    await files.clearScratchBefore(clock.now() - DAY);
  });

  return {
    remove: removeBy("id"),
    removeOf: removeBy("messageId"),

    /** Custom emoji stay, since they belong to their group. */
    removeAllOf: removeOwn(["upload", "attachment", "avatar"]),
    removeAvatarOf: removeOwn(["upload", "avatar"]),

    removeUploads: (ids) =>
      removeWhere((eb) => eb("id", "in", ids).and("role", "=", "upload")),

    async withdraw(ownerId, id) {
      const rows = await queries.discard(db, (eb) =>
        eb.and({ id, ownerId, role: "upload" }),
      );
      if (rows.length === 0) throw notFound();
      await erase(rows);
    },

    /** Ids are in time order, so of two avatars set at once the later one stays. */
    removeAvatarsBefore: (ownerId, id) =>
      removeWhere((eb) =>
        eb.and({ ownerId, role: "avatar" }).and("id", "<", id),
      ),
  };
}
