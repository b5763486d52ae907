/** Tells the server what this device has stored, a second's worth at a time. */
import { RECEIPT_DELAY, receiptScatter } from "#protocol/messages";
import { myId } from "@/store/session";
import { getCards } from "../groups/cards";
import { whileSignedIn } from "../lifecycle";
import { saveOfflineCache } from "../offlineCache";
import { queryClient } from "../queryClient";
import { socket } from "../socket/socket";
import { getHistory, historyQuery } from "./history";

/** The rest wait until they are opened, so that coming online stays light. */
const MAX_CHANNELS_FETCHED = 20;

/** By channel id, the timer after which it joins those waiting. */
const scattered = new Map();
const waiting = new Set();
const confirmed = new Map();
let timer = null;

async function confirmWaiting() {
  timer = null;
  const newest = [...waiting].map((channelId) =>
    getHistory(channelId)?.items.findLast(
      ({ authorId }) => authorId !== myId(),
    ),
  );
  waiting.clear();
  await saveOfflineCache();
  for (const { id: messageId, channelId } of newest.filter(Boolean)) {
    if (
      confirmed.get(channelId) !== messageId &&
      socket.send("delivered", { channelId, messageId })
    )
      confirmed.set(channelId, messageId);
  }
}

function joinWaiting(channelId) {
  scattered.delete(channelId);
  waiting.add(channelId);
  timer ??= setTimeout(confirmWaiting, RECEIPT_DELAY);
}

export function confirmDelivery(channelId) {
  if (waiting.has(channelId) || scattered.has(channelId)) return;
  const card = getCards().find(({ channels }) =>
    channels.some(({ id }) => id === channelId),
  );
  const wait = receiptScatter(card?.memberCount ?? 0);
  scattered.set(channelId, setTimeout(joinWaiting, wait, channelId));
}

/** Brings what was sent while this device was away, so that it is delivered and can be read offline. */
export async function fetchUnread() {
  const unread = getCards()
    .flatMap(({ channels }) => channels)
    .filter(({ id, unreadCount }) => unreadCount > 0 && !getHistory(id));
  for (const { id } of unread.slice(0, MAX_CHANNELS_FETCHED)) {
    if (!myId()) return;
    await queryClient.prefetchQuery(historyQuery(id));
    confirmDelivery(id);
  }
}

// A receipt may have been lost with the link.
socket.on("down", () => confirmed.clear());

whileSignedIn({
  stop() {
    for (const running of [timer, ...scattered.values()]) clearTimeout(running);
    timer = null;
    scattered.clear();
    waiting.clear();
  },
});
