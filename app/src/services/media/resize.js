import { ImageManipulator } from "expo-image-manipulator";

/** Resolves to the URI of an upright copy at that size. `format` is "jpeg" or "png". */
export async function resize(uri, size, { format, quality }) {
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: quality });
  context.release();
  image.release();
  return saved.uri;
}
