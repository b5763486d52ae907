/** Keeps the cards' unread counts right between fetches. */
import { UNREAD_CAP } from "#protocol/limits";
import { myId } from "@/store/session";
import { getCards, refreshCards, updateChannel } from "../groups/cards";
import { keepOffline } from "../offlineCache";
import { queryClient } from "../queryClient";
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

/** By channel id: the furthest message that is read. A link can die unnoticed, so it stays until confirmed. */
const MARKS_KEY = ["readMarks"];

keepOffline(MARKS_KEY[0], { isEssential: true });

const unconfirmedMarks = () => queryClient.getQueryData(MARKS_KEY) ?? {};

export function forgetReadMark(channelId) {
  const { [channelId]: mark, ...others } = unconfirmedMarks();
  if (mark) queryClient.setQueryData(MARKS_KEY, others);
}

export function resendReadMarks() {
  for (const [channelId, { messageId }] of Object.entries(unconfirmedMarks()))
    socket.send("read", { channelId, messageId });
}

export function applyReadMark(mark) {
  const { channelId, position } = mark;
  const channel = findChannel(mark);
  if (position >= unconfirmedMarks()[channelId]?.position)
    forgetReadMark(channelId);
  // Also for a mark that is known here, since a fetch of the cards under way may predate it.
  if (position >= channel?.readPosition && !recount(channel, position))
    refreshCards();
}

/** A count that only the server can give follows with its `read.updated`. */
export function markRead(message) {
  const { id: messageId, channelId, position } = message;
  const channel = findChannel(message);
  const marks = unconfirmedMarks();
  if (
    !channel ||
    position <= Math.max(channel.readPosition, marks[channelId]?.position ?? 0)
  )
    return;
  queryClient.setQueryData(MARKS_KEY, {
    ...marks,
    [channelId]: { messageId, position },
  });
  socket.send("read", { channelId, messageId });
  recount(channel, position);
}
