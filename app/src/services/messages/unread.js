/** Keeps the cards' unread counts right between fetches. */
import { UNREAD_CAP } from "#protocol/limits";
import { myId } from "@/store/session";
import { refreshCards, updateChannel } from "../groups/cards";
import { socket } from "../socket/socket";

export const countMessage = ({ groupId, channelId, position, authorId }) =>
  updateChannel(groupId, channelId, ({ lastPosition, unreadCount }) => {
    if (position <= lastPosition) return {};
    return {
      lastPosition: position,
      unreadCount: Math.min(
        UNREAD_CAP,
        unreadCount + Number(authorId !== myId()),
      ),
    };
  });

export function applyReadMark({ groupId, channelId, position }) {
  let isPartlyRead = false;
  updateChannel(groupId, channelId, ({ readPosition, lastPosition }) => {
    if (position <= readPosition) return {};
    isPartlyRead = position < lastPosition;
    return isPartlyRead
      ? { readPosition: position }
      : { readPosition: position, unreadCount: 0 };
  });
  if (isPartlyRead) refreshCards();
}

export function markRead({ id: messageId, groupId, channelId, position }) {
  if (socket.send("read", { channelId, messageId }))
    applyReadMark({ groupId, channelId, position });
}
