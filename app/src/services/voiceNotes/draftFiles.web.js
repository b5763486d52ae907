/** The sound of drafts in IndexedDB, since a `blob:` URL dies with its tab. */
import { createStore, del, delMany, get, keys, set } from "idb-keyval";
import { blobAt, discardFile } from "../media/deviceFiles.web";

const store = createStore("voice-notes", "drafts");

export const RECORDED_MIME = "audio/webm";

export async function keepDraftFile({ key, uri }) {
  await set(key, await blobAt(uri), store);
  return uri;
}

export async function findDraftFile({ key }) {
  const blob = await get(key, store);
  return blob ? URL.createObjectURL(blob) : null;
}

export async function dropDraftFile({ key, uri }) {
  discardFile(uri);
  await del(key, store);
}

export async function dropDraftFilesExcept(drafts) {
  const isStray = (key) => !drafts.some((draft) => draft.key === key);
  await delMany((await keys(store)).filter(isStray), store);
}
