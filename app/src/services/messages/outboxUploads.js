/** Uploads the files of queued messages: each message's in order, and a few messages at a time. */
import mitt from "mitt";
import { SECOND } from "#protocol/limits";
import { uploadProgressStore } from "@/store/outbox";
import { uploadFile } from "../media/upload";
import { changeFile, findEntry, isSaved } from "./outboxEntries";

/** A browser has six connections to a server, and the rest of the app needs some. */
const MESSAGES_AT_ONCE = 3;

/** How long later messages wait for an upload before they pass it. */
const PATIENCE = 3 * SECOND;

/** Emits "changed" when more may be sent, and "failed" with `{ clientId, error }`. */
export const uploadEvents = mitt();

/** By client id: `{ isSlow, isRunning, key, controller }`, the last two of the file on its way. */
const jobs = new Map();

export const nextToUpload = (entry) =>
  entry?.files.find(({ mediaId }) => !mediaId);

function setProgress(key, progress) {
  const { [key]: before, ...others } = uploadProgressStore.getState();
  uploadProgressStore.setState(
    progress === null ? others : { ...others, [key]: progress },
    true,
  );
}

async function uploadOne(clientId, file, job) {
  const controller = new AbortController();
  Object.assign(job, { key: file.key, controller });
  try {
    const { id } = await uploadFile(file, {
      signal: controller.signal,
      onProgress: (progress) => setProgress(file.key, progress),
    });
    await changeFile(clientId, file.key, { mediaId: id });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  } finally {
    setProgress(file.key, null);
  }
}

async function run(clientId, job) {
  job.isRunning = true;
  try {
    let file;
    while ((file = nextToUpload(findEntry(clientId))))
      await uploadOne(clientId, file, job);
    endJob(clientId);
    uploadEvents.emit("changed");
  } catch (error) {
    endJob(clientId);
    uploadEvents.emit("failed", { clientId, error });
  }
}

function beginJob(clientId) {
  const job = {};
  job.timer = setTimeout(() => {
    job.isSlow = true;
    uploadEvents.emit("changed");
  }, PATIENCE);
  jobs.set(clientId, job);
  return job;
}

function endJob(clientId) {
  clearTimeout(jobs.get(clientId)?.timer);
  jobs.delete(clientId);
}

/** Starts a message's uploads if their turn has come, and says whether later messages may pass it. */
export function pursueUploads(entry) {
  const job = jobs.get(entry.clientId) ?? beginJob(entry.clientId);
  const running = [...jobs.values()].filter(({ isRunning }) => isRunning);
  if (!job.isRunning && isSaved(entry) && running.length < MESSAGES_AT_ONCE)
    run(entry.clientId, job);
  return Boolean(job.isSlow);
}

/** For a message that has left the outbox, or with a `key`, for a file that has left its message. */
export function stopUploading(clientId, key) {
  const job = jobs.get(clientId);
  if (!key || job?.key === key) job?.controller?.abort();
  if (!job?.isRunning) endJob(clientId);
}
