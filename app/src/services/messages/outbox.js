/** Messages on their way out. Each is saved on the device first, and stays until the server has it. */
import { v7 as newClientId } from "uuid";
import { serverNow } from "@/store/connection";
import { outboxStore } from "@/store/outbox";
import { accountStorage } from "../accountStorage";
import { whileSignedIn } from "../lifecycle";
import { socket } from "../socket/socket";
import { showError } from "../toast";

/** One key per message, so that two tabs never overwrite each other's. */
export const OUTBOX_STORAGE = "outbox|";

/** Sent on the current link and not yet answered. */
const inFlight = new Set();

const entries = () => outboxStore.getState().entries;
const find = (clientId) =>
  entries().find((entry) => entry.clientId === clientId);
const save = (entry) =>
  accountStorage.set(OUTBOX_STORAGE + entry.clientId, entry).catch(showError);

function flush() {
  for (const { clientId, channelId, fields, status } of entries()) {
    if (status !== "sending" || inFlight.has(clientId)) continue;
    if (socket.send("message.send", { ...fields, clientId, channelId }))
      inFlight.add(clientId);
  }
}

function change(clientId, changes) {
  if (!find(clientId)) return;
  outboxStore.setState({
    entries: entries().map((entry) =>
      entry.clientId === clientId ? { ...entry, ...changes } : entry,
    ),
  });
  inFlight.delete(clientId);
  save(find(clientId));
}

/** `fields` are those of `message.send`. */
export async function queueMessage(channelId, fields) {
  const entry = {
    clientId: newClientId(),
    channelId,
    fields,
    createdAt: new Date(serverNow()).toISOString(),
    status: "sending",
  };
  outboxStore.setState({ entries: [...entries(), entry] });
  await save(entry);
  flush();
}

export const markFailed = (clientId, error) =>
  change(clientId, { status: "failed", error: error.message });

export function retryMessage(clientId) {
  change(clientId, { status: "sending", error: null });
  flush();
}

export function removeFromOutbox(clientId) {
  if (!find(clientId)) return;
  outboxStore.setState({
    entries: entries().filter((entry) => entry.clientId !== clientId),
  });
  inFlight.delete(clientId);
  accountStorage.remove(OUTBOX_STORAGE + clientId);
}

/** Whatever went unanswered is sent again; its client id makes that harmless. */
export function resendOutbox() {
  inFlight.clear();
  flush();
}

whileSignedIn({
  async start() {
    outboxStore.setState({
      entries: (await accountStorage.list(OUTBOX_STORAGE)).map(
        ([, entry]) => entry,
      ),
    });
  },
  stop: () => outboxStore.setState({ entries: [] }),
});
