/** Keeps the cards' unread counts right between fetches. */
import { UNREAD_CAP } from "#protocol/limits";
import { myId } from "@/store/session";
import { getCards, refreshCards, updateChannel } from "../groups/cards";
import { whileSignedIn } from "../lifecycle";
import { socket } from "../socket/socket";
import { getHistory } from "./history";

export const isUnread = (message, readPosition) =>
  message.position > readPosition &&
  message.authorId !== myId() &&
  !message.deletedAt;

const findChannel = ({ groupId, channelId }) =>
  getCards()
    .find(({ id }) => id === groupId)
    ?.channels.find(({ id }) => id === channelId);

/** Null when the cache does not hold everything past the mark. */
function countCached({ id, lastPosition }, readPosition) {
  if (readPosition >= lastPosition) return 0;
  const items = getHistory(id)?.items ?? [];
  if (!(
    items[0]?.position <= readPosition + 1 &&
    items.at(-1).position >= lastPosition
  ))
    return null;
  const unread = items.filter(
    (message) =>
      message.position <= lastPosition && isUnread(message, readPosition),
  );
  return Math.min(UNREAD_CAP, unread.length);
}

/** Says whether the count could be worked out on this device. */
function recount(channel, readPosition) {
  const unreadCount = countCached(channel, readPosition);
  if (unreadCount === null) return false;
  updateChannel(channel.groupId, channel.id, () => ({
    readPosition,
    unreadCount,
  }));
  return true;
}

export const countMessage = (message) =>
  updateChannel(message.groupId, message.channelId, (channel) => {
    if (message.position <= channel.lastPosition) return {};
    return {
      lastPosition: message.position,
      unreadCount: Math.min(
        UNREAD_CAP,
        channel.unreadCount + Number(isUnread(message, channel.readPosition)),
      ),
    };
  });

export function countDeletion(message) {
  const channel = findChannel(message);
  if (
    message.position > channel?.readPosition &&
    !recount(channel, channel.readPosition)
  )
    refreshCards();
}

export function applyReadMark(mark) {
  const channel = findChannel(mark);
  if (mark.position > channel?.readPosition && !recount(channel, mark.position))
    refreshCards();
}

/** By channel id: the furthest message that is read, until there is a link to say so on. */
const unsent = new Map();

whileSignedIn({ stop: () => unsent.clear() });

export function sendReadMarks() {
  for (const [channelId, { id: messageId }] of unsent)
    if (socket.send("read", { channelId, messageId })) unsent.delete(channelId);
}

/** A count that only the server can give follows with its `read.updated`. */
export function markRead(message) {
  const { channelId, position } = message;
  const channel = findChannel(message);
  if (
    !channel ||
    position <=
      Math.max(channel.readPosition, unsent.get(channelId)?.position ?? 0)
  )
    return;
  unsent.set(channelId, message);
  sendReadMarks();
  recount(channel, position);
}
