/** Files on this phone, by their `file:` or `content:` URI. */
import { File, FileMode } from "expo-file-system";

export async function peekAtFile(uri, length) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    const sizeBytes = file.size;
    return { sizeBytes, head: handle.readBytes(Math.min(length, sizeBytes)) };
  } finally {
    handle.close();
  }
}

/** React Native reads a part of this shape from disk, outside JavaScript. Null if the file is gone. */
export const toFormPart = async ({ uri, mime }) =>
  new File(uri).exists ? { uri, type: mime, name: "upload" } : null;

export function discardFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
