/** Makes a large photo small before it travels. */
import { MAX_IMAGE_EDGE } from "#protocol/media";
import { resize } from "./resize";

const QUALITY = 0.9;

/** Decoding more than this could exhaust a phone's memory, so the server shrinks it. */
const MOST_PIXELS = 51_000_000;

const OPAQUE = ["image/jpeg", "image/heic"];

async function makeSmaller({ uri, mime, width, height }) {
  const format = OPAQUE.includes(mime) ? "jpeg" : "png";
  const scaled = (edge) =>
    Math.ceil((edge * MAX_IMAGE_EDGE) / Math.max(width, height));
  const size = { width: scaled(width), height: scaled(height) };
  return {
    uri: await resize(uri, size, { format, quality: QUALITY }),
    mime: `image/${format}`,
  };
}

let turn = Promise.resolve();

/** A smaller copy, made one at a time to spare memory; or null where the file goes as it is. */
export async function shrink(file) {
  const { type, width, height } = file;
  const isWorthIt =
    type === "image" &&
    Math.max(width, height) > MAX_IMAGE_EDGE &&
    width * height <= MOST_PIXELS;
  if (!isWorthIt) return null;
  turn = turn.then(() => makeSmaller(file)).catch(() => null);
  return turn;
}
