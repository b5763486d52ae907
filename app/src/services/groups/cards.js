/** The cards in the query cache: every group of mine, with its channels and unread counts. */
import { UNREAD_CAP } from "#protocol/limits";
import { api } from "../api";
import { keepOffline } from "../offlineCache";
import { queryClient } from "../queryClient";

const queryKey = ["cards"];

keepOffline("cards", { isEssential: true });

/** My own changes that the server has yet to confirm, which a fetch must not take back. */
const unconfirmed = new Set();

export const cardsQuery = {
  queryKey,
  async queryFn() {
    const atStart = [...unconfirmed];
    const { items } = await api.get("/groups");
    const changes = new Set([...atStart, ...unconfirmed]);
    return [...changes].reduce((cards, change) => change(cards), items);
  },
};

export const getCards = () => queryClient.getQueryData(queryKey) ?? [];

/** Calls `onChange` whenever the cards are set, and returns the function that stops it. */
export const watchCards = (onChange) =>
  queryClient
    .getQueryCache()
    .subscribe(
      ({ query, action }) =>
        query.queryKey[0] === queryKey[0] &&
        action?.type === "success" &&
        onChange(),
    );

let lastFetch = Promise.resolve();
let nextFetch = null;

/** Resolves once the cards are as new as this call. Calls made during a fetch share one more after it. */
export function refreshCards() {
  nextFetch ??= lastFetch = lastFetch.then(async () => {
    await queryClient.cancelQueries({ queryKey });
    nextFetch = null;
    await queryClient.prefetchQuery({ ...cardsQuery, staleTime: 0 });
  });
  return nextFetch;
}

/** Changes the cached cards in place. A fetch under way may predate the change, so it is repeated. */
export function updateCards(change) {
  queryClient.setQueryData(queryKey, (cards) => cards && change(cards));
  if (queryClient.isFetching({ queryKey })) refreshCards();
}

/** Shows `change` at once, and keeps it showing until `saving` has settled. It must be safe to repeat. */
export function updateCardsAhead(change, saving) {
  unconfirmed.add(change);
  updateCards(change);
  return saving.finally(() => unconfirmed.delete(change));
}

export const updateCard = (groupId, change) =>
  updateCards((cards) =>
    cards.map((card) =>
      card.id === groupId ? { ...card, ...change(card) } : card,
    ),
  );

export const updateChannel = (groupId, channelId, change) =>
  updateCard(groupId, (card) => {
    const channels = card.channels.map((channel) =>
      channel.id === channelId ? { ...channel, ...change(channel) } : channel,
    );
    const unreadCount = channels.reduce(
      (sum, channel) => sum + channel.unreadCount,
      0,
    );
    return { channels, unreadCount: Math.min(UNREAD_CAP, unreadCount) };
  });
