/** Tells what a file is from its first bytes, since names and declared types are often wrong. */

/** Enough to pass a PNG's colour profile and reach its animation chunk. */
export const HEAD_LENGTH = 16 * 1024;

/** The first match wins. Each pattern reads the bytes as Latin-1. */
const SIGNATURES = [
  [/^\xff\xd8\xff/, "image", "image/jpeg"],
  [/^\x89PNG[^]*acTL/, "gif", "image/png"],
  [/^\x89PNG/, "image", "image/png"],
  [/^GIF8/, "gif", "image/gif"],
  [/^RIFF[^]{4}WEBPVP8X[^]*ANIM[^]*ANMF/, "gif", "image/webp"],
  [/^RIFF[^]{4}WEBP/, "image", "image/webp"],
  [/^[^]{4}ftypavis/, "gif", "image/avif"],
  [/^[^]{4}ftypavif/, "image", "image/avif"],
  [/^[^]{4}ftyp(hei[cxms]|hevc|m[is]f1)/, "image", "image/heic"],
  [/^[^]{4}ftyp(?!M4A)/, "video", "video/mp4"],
  [/^.E\xdf\xa3/, "video", "video/webm"],
];

/** `{ type, mime }`, or null for what is no picture or video. A rarer format is left for the server to judge. */
export function kindOf(head, declaredMime) {
  const text = String.fromCharCode(...head);
  const known = SIGNATURES.find(([pattern]) => pattern.test(text));
  if (known) return { type: known[1], mime: known[2] };
  const type = /^(image|video)\/(?!svg)/.exec(declaredMime)?.[1];
  return type ? { type, mime: declaredMime } : null;
}
