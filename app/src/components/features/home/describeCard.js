import { strings } from "@/locales";
import { formatDate } from "@/locales/dates";

const { groups, home, presence } = strings;

const campfireOf = ({ state, endsAt }) =>
  state === "ended"
    ? groups.campfire.ended
    : groups.campfire.ends(formatDate(endsAt));

/** What a screen reader says for a card, the most useful first: "Trip, 3 here, 5 unread". */
export const describeCard = (card, { hereCount, voiceCount, lampWords }) =>
  [
    card.name,
    hereCount > 0 && presence.here(hereCount),
    voiceCount > 0 && presence.inVoice(voiceCount),
    card.unreadCount > 0 && home.unread(card.unreadCount),
    lampWords,
    card.pinned && !card.archived && home.pinned,
    card.verified && groups.verified,
    card.endsAt && campfireOf(card),
  ]
    .filter(Boolean)
    .join(", ");
