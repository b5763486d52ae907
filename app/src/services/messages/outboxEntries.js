/** The outbox's entries, in the store and on the device alike. */
import { v7 as newId } from "uuid";
import { strings } from "@/locales";
import { serverNow } from "@/store/connection";
import { outboxStore } from "@/store/outbox";
import { accountStorage } from "../accountStorage";
import {
  dropKeptFile,
  dropKeptFilesExcept,
  findKeptFile,
  keepFiles,
} from "../media/keptFiles";
import { showToast } from "../toast";

/** One key per message, so that two tabs never overwrite each other's. */
export const OUTBOX_STORAGE = "outbox|";

/** On screen already, but still being written to the device. */
const unsaved = new Set();

export const entries = () => outboxStore.getState().entries;
export const findEntry = (clientId) =>
  entries().find((entry) => entry.clientId === clientId);
export const isSaved = ({ clientId }) => !unsaved.has(clientId);

const setEntries = (list) => outboxStore.setState({ entries: list });
const isLocal = (file) => !file.copyOf;

/** A full device stops nothing from being sent, but the person should keep the app open. */
const warnNotKept = () => void showToast(strings.media.notKept);

const save = (entry) =>
  accountStorage.set(OUTBOX_STORAGE + entry.clientId, entry).catch(warnNotKept);

const pointAtKept = async (file) =>
  isLocal(file) ? { ...file, uri: await findKeptFile(file) } : file;

export async function changeEntry(clientId, changes) {
  if (!findEntry(clientId)) return;
  setEntries(
    entries().map((entry) =>
      entry.clientId === clientId ? { ...entry, ...changes } : entry,
    ),
  );
  await save(findEntry(clientId));
}

export const changeFile = (clientId, key, changes) =>
  changeEntry(clientId, {
    files: findEntry(clientId)?.files.map((file) =>
      file.key === key ? { ...file, ...changes } : file,
    ),
  });

async function keep({ clientId, files }) {
  await keepFiles(files.filter(isLocal));
  for (const { key, uri } of await Promise.all(files.map(pointAtKept)))
    changeFile(clientId, key, { uri });
}

/** Shows the message at once, and resolves when it would survive a restart. */
export async function addEntry({ clientId = newId(), files = [], ...rest }) {
  const entry = {
    ...rest,
    clientId,
    files: files.map((file) => ({ ...file, key: newId() })),
    // A client id may come from elsewhere, and the server's time may step back.
    order: newId(),
    createdAt: new Date(serverNow()).toISOString(),
    status: "sending",
  };
  unsaved.add(clientId);
  setEntries([...entries(), entry]);
  if (files.length > 0) await keep(entry).catch(warnNotKept);
  if (findEntry(clientId)) await save(findEntry(clientId));
  unsaved.delete(clientId);
}

export function removeFile(clientId, file) {
  const { files } = findEntry(clientId);
  changeEntry(clientId, { files: files.filter(({ key }) => key !== file.key) });
  if (isLocal(file)) dropKeptFile(file);
}

export async function removeEntry(entry) {
  setEntries(entries().filter(({ clientId }) => clientId !== entry.clientId));
  await accountStorage.remove(OUTBOX_STORAGE + entry.clientId);
  await Promise.all(entry.files.filter(isLocal).map(dropKeptFile));
}

/** Adds what the device holds to what is in the store. */
export async function loadEntries() {
  const stored = await Promise.all(
    (await accountStorage.list(OUTBOX_STORAGE)).map(async ([, entry]) => ({
      ...entry,
      files: await Promise.all(entry.files.map(pointAtKept)),
    })),
  );
  const unknown = stored.filter(({ clientId }) => !findEntry(clientId));
  setEntries(
    [...unknown, ...entries()].sort((a, b) => (a.order < b.order ? -1 : 1)),
  );
}

export const unloadEntries = () => setEntries([]);

/** Such as those of an account that has since left this device. */
export const dropStrayFiles = () =>
  dropKeptFilesExcept(entries().flatMap(({ files }) => files.filter(isLocal)));
