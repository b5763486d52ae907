/** Takes an attachment out of the app. */
import { File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { strings } from "@/locales";
import { fileNameOf } from "./fileName";
import { mediaSource } from "./source";

const WRITE_ONLY = true;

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

/** Into the phone's gallery. */
async function saveFile(uri) {
  const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
  if (!granted) throw new Error(strings.media.viewer.mayNotSave);
  await Asset.create(uri);
}

/** For a file that is nowhere else. If the gallery will not take it, the error offers to `share` it. */
export const rescueFile = (uri) =>
  saveFile(uri).catch(() => {
    const error = new Error(strings.media.unsaved.help);
    throw Object.assign(error, { share: () => shareAsync(uri) });
  });

/** Resolves to whether the person should be told that it is done. */
export async function saveAttachment(item) {
  const file = await download(item);
  await saveFile(file.uri).finally(() => file.delete());
  return true;
}
