/** The sound of drafts, out of the cache that the system may empty. Each server has its own folder. */
import { Directory, File, Paths } from "expo-file-system";
import { sessionStore } from "@/store/session";
import { discardFile } from "../media/deviceFiles";

const folder = () =>
  new Directory(
    Paths.document,
    "voice-notes",
    sessionStore.getState().serverUrl.replace(/\W/g, "_"),
  );
const fileOf = (key) => new File(folder(), `${key}.m4a`);

export const RECORDED_MIME = "audio/mp4";

/** Resolves to the file's new URI. */
export async function keepDraftFile({ key, uri }) {
  folder().create({ intermediates: true, idempotent: true });
  await new File(uri).move(fileOf(key));
  return fileOf(key).uri;
}

/** Asked anew after each start, because iOS moves an app's folders when it is updated. */
export const findDraftFile = async ({ key }) =>
  fileOf(key).exists ? fileOf(key).uri : null;

export const dropDraftFile = async ({ uri }) => discardFile(uri);

export async function dropDraftFilesExcept(drafts) {
  const wanted = drafts.map(({ key }) => fileOf(key).name);
  const files = folder().exists ? folder().list() : [];
  for (const file of files) if (!wanted.includes(file.name)) file.delete();
}
