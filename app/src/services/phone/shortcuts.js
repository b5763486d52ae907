/** Conversations as Android shortcuts, which the share sheet offers and bubbles need. */
import { isDiscreet } from "@/store/lock";
import { myId } from "@/store/session";
import { getCards } from "../groups/cards";
import { chatLink } from "./appLinks";
import { Conversations } from "./conversations";
import { openChatsIn } from "./openChats";
import { keepOutsideView } from "./outsideViews";

const MAX_OFFERED = 8;

export const toConversation = (card, channel) => ({
  id: channel.id,
  label: `${card.name} · #${channel.name}`,
  emoji: card.emoji,
  color: card.colorA,
  url: chatLink({ groupId: card.id, channelId: channel.id }),
});

let published = null;

function publish() {
  const chats = myId() && !isDiscreet() ? openChatsIn(getCards()) : [];
  // Every group's first channel comes before any group's second.
  const rank = ({ card, channel }) => card.channels.indexOf(channel);
  const offered = chats
    .filter(({ card }) => !card.archived)
    .map((chat, order) => ({ ...chat, order }))
    .sort((a, b) => rank(a) - rank(b) || a.order - b.order)
    .slice(0, MAX_OFFERED)
    .map(({ card, channel }) => toConversation(card, channel));
  const allowedIds = chats.map(({ channel }) => channel.id);

  const wanted = JSON.stringify([offered, allowedIds]);
  if (wanted === published) return;
  published = wanted;
  // Android limits how often an app in the background may do this; the next change tries again.
  Conversations.publish(offered, allowedIds).catch(() => (published = null));
}

if (Conversations) keepOutsideView(publish);
