/** What our Android module needs to turn a notification into a conversation that can bubble. */
import { BUBBLE_TICKET_LIFE, bubbleApiPath } from "#protocol/notifications";
import { sessionStore } from "@/store/session";
import { api } from "../api";
import { getCards } from "../groups/cards";
import { whileSignedIn } from "../lifecycle";
import { Conversations } from "./conversations";
import { openChatsIn } from "./openChats";
import { toConversation } from "./shortcuts";

/** By channel id. One ticket serves many notifications: once it is used, the bubble has its pass. */
const tickets = new Map();

async function ticketFor(channelId) {
  if (!(tickets.get(channelId)?.renewAt > Date.now())) {
    const { ticket } = await api.post(`/channels/${channelId}/bubble-ticket`);
    const renewAt = Date.now() + BUBBLE_TICKET_LIFE / 2;
    tickets.set(channelId, { ticket, renewAt });
  }
  return tickets.get(channelId).ticket;
}

/** Resolves to nothing where the notification must stay a plain one. */
export async function conversationFor({ channelId }) {
  const chat =
    Conversations &&
    openChatsIn(getCards()).find(({ channel }) => channel.id === channelId);
  const ticket = chat && (await ticketFor(channelId).catch(() => null));
  if (!ticket) return undefined;
  const { serverUrl, profile } = sessionStore.getState();
  return {
    ...toConversation(chat.card, chat.channel),
    myName: profile.displayName,
    bubbleUrl: serverUrl + bubbleApiPath(channelId),
    ticket,
  };
}

/** Removing such a notification would close the bubble that someone is reading in. */
export const isBubbling = (notificationId) =>
  Boolean(Conversations?.isBubbling(notificationId));

whileSignedIn({ stop: () => tickets.clear() });
