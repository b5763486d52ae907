/** Streams the file of a multipart request to disk. */
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { MINUTE } from "#protocol/limits";
import { MAX_BYTES, MEGABYTE } from "#protocol/media";
import { Refusal } from "../infra/errors.js";
import { damaged, noFile, tooLargeForAnyType } from "./refusals.js";

const LARGEST_FILE = Math.max(...Object.values(MAX_BYTES));
const FORM_OVERHEAD = 64 * 1024;
const LONGEST_STALL = 2 * MINUTE;

/** The size that the request announces. One that cannot hold an allowed file is refused unread. */
export function announcedBytes(request) {
  if (!request.isMultipart()) throw noFile();
  const bytes = Number(request.headers["content-length"] ?? 0);
  if (bytes > LARGEST_FILE + FORM_OVERHEAD) throw tooLargeForAnyType();
  return bytes;
}

export async function receiveFile(request, path) {
  const { raw } = request;
  raw.setTimeout(LONGEST_STALL);
  try {
    const part = await request.file({
      limits: { fileSize: LARGEST_FILE, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (part?.fieldname !== "file") throw noFile();
    part.file.once("limit", () => part.file.destroy(tooLargeForAnyType()));
    await pipeline(
      part.file,
      createWriteStream(path, { highWaterMark: MEGABYTE }),
    );
    if (part.file.truncated) throw tooLargeForAnyType();
  } catch (error) {
    const isOurs = error instanceof Refusal || error.path === path;
    throw isOurs || error.syscall === "write" ? error : damaged();
  } finally {
    // A browser reads our answer only once it has sent all it has.
    raw.setTimeout(0).unpipe().resume();
  }
}
