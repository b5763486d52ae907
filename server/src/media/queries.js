import { inChunks } from "../infra/collections.js";
import { toJson } from "../infra/database/index.js";

const everything = (db) => db.selectFrom("media").selectAll();

export const find = (db, id) =>
  everything(db).where("id", "=", id).executeTakeFirst();

export const insert = (db, { waveform, ...row }) =>
  db
    .insertInto("media")
    .values({ ...row, waveform: waveform && toJson(waveform) })
    .returningAll()
    .executeTakeFirst();

export async function bytesOwnedBy(db, ownerId) {
  const { total } = await db
    .selectFrom("media")
    .select((eb) => eb.fn.sum("sizeBytes").as("total"))
    .where("ownerId", "=", ownerId)
    .executeTakeFirst();
  return Number(total);
}

export const listUploads = (db, ownerId, ids) =>
  everything(db)
    .where("id", "in", ids)
    .where("ownerId", "=", ownerId)
    .where("role", "=", "upload")
    .execute();

/** Resolves to nothing when it is not an unattached upload of this owner. */
export const attach = (tx, { id, ownerId }, place) =>
  tx
    .updateTable("media")
    .set({ role: "attachment", ...place })
    .where("id", "=", id)
    .where("ownerId", "=", ownerId)
    .where("role", "=", "upload")
    .returning("id")
    .executeTakeFirst();

export const listOfMessages = (db, messageIds) =>
  inChunks(messageIds, (ids) =>
    everything(db)
      .where("messageId", "in", ids)
      .orderBy("albumIndex")
      .execute(),
  );

const GALLERY_ORDER = ["attachedAt", "messageId", "albumIndex"];

/** Newest first, from just past the row `before`. */
export const listGallery = (db, channelId, { before, limit }) =>
  GALLERY_ORDER.reduce(
    (query, column) => query.orderBy(column, "desc"),
    everything(db),
  )
    .where("channelId", "=", channelId)
    .where("role", "=", "attachment")
    .where("type", "!=", "audio")
    .where("state", "!=", "failed")
    .$if(Boolean(before), (query) =>
      query.where((eb) =>
        eb(
          eb.refTuple(...GALLERY_ORDER),
          "<",
          eb.tuple(...GALLERY_ORDER.map((column) => before[column])),
        ),
      ),
    )
    .limit(limit)
    .execute();

export const listRecentGifs = (db, channelIds, limit) =>
  everything(db)
    .where("channelId", "in", channelIds)
    .where("role", "=", "attachment")
    .where("type", "=", "gif")
    // Asked for "ready", SQLite would walk that state's index, which holds nearly every file.
    .where("state", "not in", ["processing", "failed"])
    .orderBy("attachedAt", "desc")
    .limit(limit)
    .execute();

/** Hides the matching rows from everyone at once, and resolves to their ids. */
export const discard = (db, matches) =>
  db
    .updateTable("media")
    .set({ role: "discarded", messageId: null })
    .where(matches)
    .returning("id")
    .execute();

export const isAbandoned = (uploadedBefore) => (eb) =>
  eb.or([
    eb("role", "=", "discarded"),
    eb("role", "=", "upload").and("createdAt", "<", uploadedBefore),
    eb("role", "=", "emoji").and("groupId", "is", null),
  ]);

export const deleteRows = (db, mediaIds) =>
  inChunks(mediaIds, (ids) =>
    db.deleteFrom("media").where("id", "in", ids).execute(),
  );

export const listWaiting = (db) =>
  db
    .selectFrom("media")
    .select(["id", "ownerId", "claimedUntil"])
    .where("state", "=", "processing")
    .orderBy("sizeBytes")
    .execute();

/** Of all the nodes that try, one gets the row. Its `attempts` then marks the claim as that node's. */
export const claim = (db, id, { now, until }) =>
  db
    .updateTable("media")
    .set((eb) => ({ claimedUntil: until, attempts: eb("attempts", "+", 1) }))
    .where("id", "=", id)
    .where("state", "=", "processing")
    .where("claimedUntil", "<=", now)
    .returningAll()
    .executeTakeFirst();

/** Resolves to the changed row, or to nothing when it is gone or another node has claimed it since. */
export const updateClaimed = (db, { id, attempts }, changes) =>
  db
    .updateTable("media")
    .set(changes)
    .where("id", "=", id)
    .where("state", "=", "processing")
    .where("attempts", "=", attempts)
    .returningAll()
    .executeTakeFirst();
