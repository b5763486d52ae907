/** Tells the server what this device has stored, a second's worth at a time. */
import { SECOND } from "#protocol/limits";
import { myId } from "@/store/session";
import { getCards } from "../groups/cards";
import { whileSignedIn } from "../lifecycle";
import { saveOfflineCache } from "../offlineCache";
import { queryClient } from "../queryClient";
import { socket } from "../socket/socket";
import { getHistory, historyQuery } from "./history";

/** The rest wait until they are opened, so that coming online stays light. */
const MAX_CHANNELS_FETCHED = 20;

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

export function confirmDelivery(channelId) {
  waiting.add(channelId);
  timer ??= setTimeout(confirmWaiting, SECOND);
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
    clearTimeout(timer);
    timer = null;
    waiting.clear();
  },
});
