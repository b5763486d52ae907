/** Messages on their way out. Each is saved on the device first, and stays until the server has it. */
import { isOnline } from "@/store/connection";
import { api, ApiError } from "../api";
import { whileSignedIn } from "../lifecycle";
import { socket } from "../socket/socket";
import {
  addEntry,
  changeEntry,
  dropStrayFiles,
  entries,
  findEntry,
  isSaved,
  loadEntries,
  removeEntry,
  removeFile,
  unloadEntries,
} from "./outboxEntries";
import {
  nextToUpload,
  pursueUploads,
  stopUploading,
  uploadEvents,
} from "./outboxUploads";

export { OUTBOX_STORAGE } from "./outboxEntries";

/** Sent on the current link and not yet answered. */
const inFlight = new Set();

/** Failed for want of a connection before the link was known to be down. The next link resumes them. */
const cutOff = new Set();

const wasNeverAnswered = (error) => error instanceof ApiError && !error.status;

const toSend = ({ clientId, fields, files }) => ({
  ...fields,
  clientId,
  ...(files.length > 0 && { attachments: files.map((file) => file.mediaId) }),
});

/** Each channel's messages go in order, except that they pass a slow upload and a failure. */
function flush() {
  if (!isOnline()) return;
  const heldChannels = new Set();
  for (const entry of entries()) {
    const { clientId, channelId, status } = entry;
    if (status !== "sending" || inFlight.has(clientId)) continue;
    if (nextToUpload(entry)) {
      if (!pursueUploads(entry)) heldChannels.add(channelId);
    } else if (!isSaved(entry)) {
      heldChannels.add(channelId);
    } else if (!heldChannels.has(channelId)) {
      inFlight.add(clientId);
      socket.send("message.send", { ...toSend(entry), channelId });
    }
  }
}

/** `fields` are those of `message.send`; each of `files` is at least `{ uri, type, mime }`. */
export async function queueMessage(channelId, fields, files) {
  const saving = addEntry({ channelId, fields, files });
  flush();
  await saving;
  flush();
}

/** Sends what is ready by REST, for background tasks, which may be stopped before a socket opens. */
export async function postOutbox(isMeant = () => true) {
  const isReady = (entry) =>
    isMeant(entry) && entry.status === "sending" && !nextToUpload(entry);

  for (const entry of entries().filter(isReady)) {
    try {
      await api.post(`/channels/${entry.channelId}/messages`, toSend(entry));
      await removeEntry(entry);
    } catch (error) {
      if (wasNeverAnswered(error) || error.status === 401) break;
      await markFailed(entry.clientId, error);
    }
  }
  flush();
}

/**
 * For a reply from a notification, when there may be no screen and no socket. Earlier messages that are
 * ready go first. Resolves to "sent", "failed", or "sending" if it waits on the device for a connection.
 */
export async function sendWithoutSocket(channelId, fields, clientId) {
  await loadEntries();
  if (!findEntry(clientId)) await addEntry({ clientId, channelId, fields });
  await postOutbox((entry) => entry.channelId === channelId);
  return findEntry(clientId)?.status ?? "sent";
}

export function markFailed(clientId, { code, message }) {
  inFlight.delete(clientId);
  // The server removes uploads that have waited too long for their message.
  const forgotten = code === "media_missing" && {
    files: findEntry(clientId)?.files.map(({ mediaId, ...file }) => file),
  };
  return changeEntry(clientId, {
    status: "failed",
    error: message,
    ...forgotten,
  });
}

function revive(clientId) {
  cutOff.delete(clientId);
  changeEntry(clientId, { status: "sending", error: null });
}

/** Files that are already on the server are not sent again. */
export function retryMessage(clientId) {
  revive(clientId);
  flush();
}

export function removeFromOutbox(clientId) {
  const entry = findEntry(clientId);
  if (!entry) return;
  removeEntry(entry);
  stopUploading(clientId);
  inFlight.delete(clientId);
  if (nextToUpload(entry)) flush();
}

/** Takes one file out of a queued message. The message goes with its last file. */
export function cancelFile(clientId, file) {
  if (!findEntry(clientId)) return;
  if (findEntry(clientId).files.length === 1) return removeFromOutbox(clientId);
  removeFile(clientId, file);
  stopUploading(clientId, file.key);
  flush();
}

/** Whatever went unanswered is sent again; its client id makes that harmless. */
export function resendOutbox() {
  inFlight.clear();
  cutOff.forEach(revive);
  flush();
}

uploadEvents.on("changed", flush);

uploadEvents.on("failed", ({ clientId, error }) => {
  if (wasNeverAnswered(error)) cutOff.add(clientId);
  if (isOnline() || !wasNeverAnswered(error)) markFailed(clientId, error);
  flush();
});

socket.on("down", () => cutOff.forEach(revive));

whileSignedIn({
  async start() {
    await loadEntries();
    // Tidying must not keep anyone from their chats; the next start tries again.
    dropStrayFiles().catch(() => {});
  },
  async stop({ isLeaving }) {
    const abandoned = entries();
    unloadEntries();
    for (const { clientId } of abandoned) stopUploading(clientId);
    if (isLeaving) await dropStrayFiles();
  },
});
