import { useCards } from "@/hooks/groups/useCards";

const namesOf = (cards) =>
  cards.flatMap(({ channels }) =>
    channels.map(({ id, groupId, name }) => ({ id, groupId, name })),
  );

/** Every channel that I can see, in any group. Unread counts are left out, so that they redraw nothing. */
export const useKnownChannels = () => useCards(namesOf).data ?? [];
