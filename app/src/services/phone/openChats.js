import { can } from "#protocol/permissions";

/** The chats that I can write in, as `{ card, channel }`, in the order of Home. */
export const openChatsIn = (cards) =>
  cards.flatMap((card) =>
    card.channels
      .filter((channel) => can("message.send", { ...card, channel }))
      .map((channel) => ({ card, channel })),
  );
