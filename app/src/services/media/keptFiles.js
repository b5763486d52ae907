/** Copies of queued files, out of the cache that the system may empty. Each server has its own folder. */
import { Directory, File, Paths } from "expo-file-system";
import { sessionStore } from "@/store/session";
import { discardFile } from "./deviceFiles";

const folder = () =>
  new Directory(
    Paths.document,
    "outbox",
    sessionStore.getState().serverUrl.replace(/\W/g, "_"),
  );

/** iOS chooses a player by the ending of the name. */
const copyOf = ({ key, mime }) =>
  new File(folder(), `${key}.${mime.match(/(\w+)(;|$)/)[1]}`);

export async function keepFiles(files) {
  folder().create({ intermediates: true, idempotent: true });
  for (const file of files) await new File(file.uri).copy(copyOf(file));
}

/** Asked anew after each start, because iOS moves an app's folders when it is updated. */
export const findKeptFile = async (file) => copyOf(file).uri;

export const dropKeptFile = async (file) => discardFile(copyOf(file).uri);

export async function dropKeptFilesExcept(files) {
  if (!folder().exists) return;
  const wanted = new Set(files.map((file) => copyOf(file).name));
  for (const copy of folder().list()) if (!wanted.has(copy.name)) copy.delete();
}
