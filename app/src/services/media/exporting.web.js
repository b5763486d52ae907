/** Takes an attachment out of the app. */
import { api } from "../api";
import { fileNameOf } from "./fileName";

export const canShare = "canShare" in navigator;

export async function shareAttachment(item) {
  const blob = await api.get(item.url, { responseType: "blob", timeout: 0 });
  const files = [new File([blob], fileNameOf(item), { type: item.mime })];
  await navigator.share({ files }).catch((error) => {
    if (error.name !== "AbortError") throw error;
  });
}

function saveFile(uri, name = "") {
  const link = document.createElement("a");
  Object.assign(link, { href: uri, download: name }).click();
}

export const rescueFile = saveFile;

/** Resolves to whether the person should be told that it is done; the browser shows its own downloads. */
export async function saveAttachment(item) {
  saveFile(item.url, fileNameOf(item));
  return false;
}
