/** Ties uploads to messages. Each can be attached once, and only by the person who uploaded it. */
import { groupBy } from "../infra/collections.js";
import * as queries from "./queries.js";
import { toRecord } from "./records.js";
import { missing } from "./refusals.js";

export const createAttachments = ({ db, clock }) => ({
  async checkAttachable(authorId, mediaIds) {
    if (mediaIds.length === 0) return;
    const uploads = await queries.listUploads(db, authorId, mediaIds);
    if (uploads.length !== mediaIds.length) throw missing();
  },

  async attach(tx, { messageId, channelId, authorId, mediaIds }) {
    const attachedAt = clock.now();
    for (const [albumIndex, id] of mediaIds.entries()) {
      const place = { messageId, channelId, attachedAt, albumIndex };
      if (!(await queries.attach(tx, { id, ownerId: authorId }, place)))
        throw missing();
    }
  },

  /** A map from message id to its records in album order. A message with none has no entry. */
  async attachmentsOf(messageIds) {
    const rows = await queries.listOfMessages(db, messageIds);
    const albums = [...groupBy(rows, (row) => row.messageId)];
    return new Map(albums.map(([id, album]) => [id, album.map(toRecord)]));
  },
});
