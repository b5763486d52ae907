/** Copies of queued files in IndexedDB, since a `blob:` URL dies with its tab. */
import { createStore, del, delMany, get, keys, setMany } from "idb-keyval";
import { blobAt, discardFile } from "./deviceFiles.web";

const store = createStore("outbox", "files");

export async function keepFiles(files) {
  const pairs = files.map(async ({ key, uri }) => [key, await blobAt(uri)]);
  await setMany(await Promise.all(pairs), store);
}

export async function findKeptFile({ key, uri }) {
  const blob = await get(key, store);
  return blob ? URL.createObjectURL(blob) : uri;
}

export async function dropKeptFile({ key, uri }) {
  discardFile(uri);
  await del(key, store);
}

export async function dropKeptFilesExcept(files) {
  const wanted = new Set(files.map(({ key }) => key));
  const strays = (await keys(store)).filter((key) => !wanted.has(key));
  await delMany(strays, store);
}
