/** Answers with a stored file, or with the range of it that a player asks for. */
import { Refusal } from "../infra/errors.js";

/** A file never changes under its address. `private` keeps it out of shared caches. */
const CACHING = {
  "cache-control": "private, max-age=31536000, immutable",
  vary: "authorization, cookie",
  "accept-ranges": "bytes",
};

/** Players ask for one range at a time. Any other header may be ignored, and is. */
function rangeOf(header, size) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (!first && !last) return null;
  if (!first) return { start: Math.max(0, size - last), end: size - 1 };
  return { start: Number(first), end: Math.min(last || size, size - 1) };
}

export async function sendFile(reply, { key, mime, size, read, close }) {
  const { headers } = reply.request;
  const etag = `"${key}"`;
  const range = rangeOf(headers.range, size);

  if (headers["if-none-match"] === etag) {
    await close();
    return reply
      .code(304)
      .headers({ ...CACHING, etag })
      .send();
  }
  if (range && range.start > range.end) {
    await close();
    reply.header("content-range", `bytes */${size}`);
    throw new Refusal(416, "invalid", "That range is outside the file.");
  }

  const { start, end } = range ?? { start: 0, end: size - 1 };
  if (range)
    reply.code(206).header("content-range", `bytes ${start}-${end}/${size}`);
  return reply
    .headers({ ...CACHING, etag, "content-length": end - start + 1 })
    .type(mime)
    .send(read({ start, end }));
}
