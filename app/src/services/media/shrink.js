/** Makes a large photo small before it travels. */
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { MAX_IMAGE_EDGE } from "#protocol/media";

const QUALITY = 0.9;

/** Decoding more than this could exhaust a phone's memory, so the server shrinks it. */
const MOST_PIXELS = 51_000_000;

const OPAQUE = ["image/jpeg", "image/heic"];

async function resize({ uri, mime, width, height }) {
  const format = OPAQUE.includes(mime) ? SaveFormat.JPEG : SaveFormat.PNG;
  const context = ImageManipulator.manipulate(uri).resize(
    width > height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE },
  );
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: QUALITY });
  context.release();
  image.release();
  return { uri: saved.uri, mime: `image/${format}` };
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
  turn = turn.then(() => resize(file)).catch(() => null);
  return turn;
}
