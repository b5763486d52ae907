/** Where cards stand. All are one size, so that places are worked out and not measured. */

const GAP = 10;
const NARROWEST_CARD = 165;
/** From this text size, half of a phone's width holds only a few letters of a name. */
const LARGE_TEXT = 1.4;
/** A card's height is its emoji's share, and its words' share at the person's text size. */
const PICTURE_HEIGHT = 70;
const WORDS_HEIGHT = 120;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export function gridOf(width, fontScale) {
  const textScale = Math.max(1, fontScale);
  const columns = Math.max(
    textScale < LARGE_TEXT ? 2 : 1,
    Math.floor(width / (NARROWEST_CARD * textScale)),
  );
  const cardWidth = (width + GAP) / columns - GAP;
  const cardHeight = PICTURE_HEIGHT + WORDS_HEIGHT * textScale;
  const [across, down] = [cardWidth + GAP, cardHeight + GAP];

  return {
    cardWidth,
    cardHeight,
    heightOf: (count) => Math.ceil(count / columns) * down - GAP,

    pointOf: (index) => ({
      x: (index % columns) * across,
      y: Math.floor(index / columns) * down,
    }),

    /** The place nearest to a card's top left corner, among those from `first` to `last`. */
    indexAt({ x, y }, { first, last }) {
      const column = clamp(Math.round(x / across), 0, columns - 1);
      return clamp(Math.round(y / down) * columns + column, first, last);
    },
  };
}

/** The places that a card can move among. Pinned cards keep to the top, and the others below them. */
export function rangeOf(cards, { pinned }) {
  const pinnedCount = cards.filter((card) => card.pinned).length;
  return pinned
    ? { first: 0, last: pinnedCount - 1 }
    : { first: pinnedCount, last: cards.length - 1 };
}

/** Where the card at `index` stands while another, from `from`, is held over `to`. */
export function makingRoom(index, { from, to }) {
  if (index > from && index <= to) return index - 1;
  if (index < from && index >= to) return index + 1;
  return index;
}
