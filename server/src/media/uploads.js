/** The ways in which a person gets an upload of their own to attach. */
import { join } from "node:path";
import { notFound } from "../infra/errors.js";
import { keyOf, toRecord } from "./records.js";

export const createUploads = ({
  files,
  storage,
  converter,
  conversions,
  library,
}) => ({
  /** `receive(path)` writes the file, which is `expectedBytes` long at most, or 0 if unknown. */
  async take(userId, { expectedBytes, receive }) {
    await storage.demandQuota(userId, 1);
    const row = await storage.withRoomFor(expectedBytes, async (scratch) => {
      const source = join(scratch, "source");
      await receive(source);
      const prepared = await converter.prepare(source, scratch);
      if (!prepared.paths.file) await conversions.demandPlaceFor(userId);
      return storage.add(userId, prepared);
    });
    if (row.state === "processing") conversions.wake();
    return toRecord(row);
  },

  /** A copy of a GIF that the person can see. It has files of its own, so it outlives the first message. */
  async copyGif(userId, mediaId) {
    const gif = await library.findVisible(userId, mediaId);
    if (gif.type !== "gif" || gif.state !== "ready") throw notFound();
    const { type, mime, durationMs, width, height, placeholder } = gif;
    const facts = { type, mime, durationMs, width, height, placeholder };

    return storage.withRoomFor(gif.sizeBytes, async (scratch) => {
      const paths = {};
      for (const kind of ["file", "thumbnail"]) {
        paths[kind] = join(scratch, kind);
        await files.copyOut(keyOf(mediaId, kind), paths[kind]);
      }
      return toRecord(await storage.add(userId, { ...facts, paths }));
    });
  },
});
