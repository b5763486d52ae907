/** Takes an attachment out of the app. */
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { strings } from "@/locales";
import { fileNameOf } from "./fileName";
import { mediaSource } from "./source";

async function download(item) {
  const { uri, headers } = mediaSource(item.url);
  const target = new File(Paths.cache, fileNameOf(item));
  return File.downloadFileAsync(uri, target, {
    headers,
    idempotent: true,
  }).catch(() => {
    throw new Error(strings.media.viewer.couldNotFetch);
  });
}

export const canShare = true;

export async function shareAttachment(item) {
  await shareAsync((await download(item)).uri, { mimeType: item.mime });
}

/** Resolves to whether the person should be told that it is done. */
export async function saveAttachment(item) {
  // The picker rejects when the person backs out.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (!folder) return false;
  await (await download(item)).copy(folder, { overwrite: true });
  return true;
}
