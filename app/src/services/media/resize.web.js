/** In a browser expo-image-manipulator resamples in JavaScript, which freezes the page for each photo. */
import { blobAt } from "./deviceFiles.web";

export async function resize(uri, { width, height }, { format, quality }) {
  const bitmap = await createImageBitmap(await blobAt(uri));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const type = `image/${format}`;
  return URL.createObjectURL(await canvas.convertToBlob({ type, quality }));
}
