/** The order of a person's cards, which the app works out ahead of the server's answer. */

export const MAX_CARDS_ORDERED = 5000;

const bySortIndex = (a, b) =>
  a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1);

export const inHomeOrder = (cards) =>
  [...cards].sort((a, b) => b.pinned - a.pinned || bySortIndex(a, b));

/**
 * All the cards, numbered afresh, once those in `groupIds` have taken each other's places in that order.
 * The rest stay where they are, so a card returns to its place when it is unpinned or unarchived.
 */
export function reordered(cards, groupIds) {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  const movedIds = new Set(groupIds.filter((id) => cardsById.has(id)));
  const arriving = movedIds.values();

  return [...cards].sort(bySortIndex).map((old, index) => {
    const card = movedIds.has(old.id)
      ? cardsById.get(arriving.next().value)
      : old;
    const sortIndex = index + 1;
    return card.sortIndex === sortIndex ? card : { ...card, sortIndex };
  });
}
