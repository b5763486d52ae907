/** Turns whatever was picked, pasted, dropped or shared into a file fit to queue, or says why it is not. */
import { v7 as newKey } from "uuid";
import { MAX_BYTES, MAX_IMAGE_PIXELS } from "#protocol/media";
import { strings } from "@/locales";
import { peekAtFile } from "./deviceFiles";
import { HEAD_LENGTH, kindOf } from "./fileKinds";
import { measureImage, measureVideo } from "./measure";

const { refused } = strings.media;

export async function inspectFile({ uri, mime }) {
  const { head, sizeBytes } = await peekAtFile(uri, HEAD_LENGTH).catch(() => {
    throw new Error(refused.unreadable);
  });
  if (sizeBytes === 0) throw new Error(refused.empty);
  const kind = kindOf(head, mime);
  if (!kind) throw new Error(refused.notMedia);
  if (sizeBytes > MAX_BYTES[kind.type])
    throw new Error(refused.tooLarge(kind.type, sizeBytes));

  // What this device cannot decode, such as HEIC in a browser, the server still can.
  const measure = kind.type === "video" ? measureVideo : measureImage;
  const measures = await measure(uri).catch(() => ({}));
  if (
    kind.type !== "video" &&
    measures.width * measures.height > MAX_IMAGE_PIXELS
  )
    throw new Error(refused.tooManyPixels);

  return { key: newKey(), uri, sizeBytes, ...kind, ...measures };
}
