/** The files that wait above a channel's composer. */
import { v7 as newKey } from "uuid";
import { MAX_ATTACHMENTS } from "#protocol/limits";
import { strings } from "@/locales";
import { trayStore } from "@/store/tray";
import { whileSignedIn } from "../lifecycle";
import { showToast } from "../toast";
import { inspectFile } from "./inspect";

const EMPTY = [];

export const trayOf = (channelId) => trayStore.getState()[channelId] ?? EMPTY;

export const roomInTray = (channelId) =>
  MAX_ATTACHMENTS - trayOf(channelId).length;

const setTray = (channelId, files) =>
  trayStore.setState({ [channelId]: files });

function putInTray(channelId, file) {
  if (roomInTray(channelId) === 0) throw new Error(strings.media.refused.full);
  setTray(channelId, [...trayOf(channelId), file]);
}

/** Each of `picked` is `{ uri, mime }`. They keep their order, and one that is refused stops no other. */
export async function addToTray(channelId, picked) {
  const reasons = new Set();
  for (const candidate of picked) {
    try {
      putInTray(channelId, await inspectFile(candidate));
    } catch (error) {
      reasons.add(error.message);
      if (roomInTray(channelId) === 0) break;
    }
  }
  for (const reason of reasons) showToast(reason);
}

/** An attachment that the server already has is copied there, and not uploaded again. */
export function reuseInTray(channelId, { id, url, state, ...looks }) {
  if (roomInTray(channelId) === 0) showToast(strings.media.refused.full);
  else putInTray(channelId, { ...looks, key: newKey(), uri: url, copyOf: id });
}

export const removeFromTray = (channelId, key) =>
  setTray(
    channelId,
    trayOf(channelId).filter((file) => file.key !== key),
  );

/** Empties the tray into the caller's hands. */
export function takeTray(channelId) {
  const files = trayOf(channelId);
  setTray(channelId, EMPTY);
  return files;
}

whileSignedIn({ stop: () => trayStore.setState({}, true) });
