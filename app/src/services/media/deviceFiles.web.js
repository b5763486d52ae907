/** Files in this tab, by their `blob:` URL. */
export const blobAt = async (uri) => (await fetch(uri)).blob();

export async function peekAtFile(uri, length) {
  const blob = await blobAt(uri);
  const head = new Uint8Array(await blob.slice(0, length).arrayBuffer());
  return { sizeBytes: blob.size, head };
}

/** Null if the file is gone. */
export const toFormPart = ({ uri }) => blobAt(uri).catch(() => null);

export const discardFile = (uri) => URL.revokeObjectURL(uri);
