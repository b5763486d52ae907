/** Keeps a row and its files together, within each person's quota and the room on the disk. */
import { stat } from "node:fs/promises";
import { MEGABYTE } from "#protocol/media";
import { newId } from "../infra/ids.js";
import { allFinished } from "./allFinished.js";
import * as queries from "./queries.js";
import { FILE_KINDS, keyOf } from "./records.js";
import { diskFull, isOutOfRoom, overQuota } from "./refusals.js";

/** Left free for the database, so that chat goes on when uploads no longer fit. */
const DISK_RESERVE = 200 * MEGABYTE;

export function createStorage({ db, files, clock, config, log }) {
  const removeFiles = (id) =>
    Promise.all(FILE_KINDS.map((kind) => files.remove(keyOf(id, kind))));

  async function erase(ids) {
    for (const id of ids) await removeFiles(id);
    await queries.deleteRows(db, ids);
  }

  async function demandQuota(ownerId, addedBytes) {
    const used = await queries.bytesOwnedBy(db, ownerId);
    if (used + addedBytes > config.mediaQuotaBytes)
      throw overQuota(config.mediaQuotaBytes);
  }

  return {
    erase,
    demandQuota,

    /** Runs `work` in a scratch folder, provided that a file of this size and its conversion fit. */
    async withRoomFor(bytes, work) {
      try {
        if ((await files.freeBytes()) < 2 * bytes + DISK_RESERVE)
          throw diskFull();
        return await files.withScratch(work);
      } catch (error) {
        if (!isOutOfRoom(error)) throw error;
        log.error("The disk that holds the media folder is full.");
        throw diskFull();
      }
    },

    /** Stores `paths`, by kind of file, and then their row. Without a `file`, it waits for conversion. */
    async add(ownerId, { paths, ...fields }) {
      const id = newId();
      try {
        const { size } = await stat(paths.file ?? paths.original);
        // Together, so that they share one wait for the disk.
        await allFinished(
          Object.entries(paths).map(([kind, path]) =>
            files.keep(keyOf(id, kind), path),
          ),
        );
        const row = await queries.insert(db, {
          role: "upload",
          ...fields,
          id,
          ownerId,
          createdAt: clock.now(),
          state: paths.file ? "ready" : "processing",
          sizeBytes: size,
        });
        // After the insert, so that uploads which arrive together count each other.
        await demandQuota(ownerId, 0);
        return row;
      } catch (error) {
        await erase([id]);
        throw error;
      }
    },
  };
}
