/** The sound of drafts, out of the cache that the system may empty. */
import { Directory, File, Paths } from "expo-file-system";
import { discardFile } from "../media/deviceFiles";

const folder = () => new Directory(Paths.document, "voice-notes");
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
