/** The standard emoji, for the picker. The list is large, so only code that loads on demand imports this. */
import catalog from "emojibase-data/en/data.json";
import { foldForSearch } from "#protocol/text";

/** Skin tones and hair styles, which are parts of other emoji. */
const COMPONENTS = 2;

/** Later ones are still empty boxes on many devices. */
const NEWEST_VERSION = 15;

const EMOJI = catalog
  .filter(({ version }) => version <= NEWEST_VERSION)
  .filter(({ group }) => group !== undefined && group !== COMPONENTS)
  .sort((a, b) => a.order - b.order)
  .map(({ emoji, label, tags = [] }) => ({
    emoji,
    label,
    words: foldForSearch([label, ...tags, emoji].join(" ")),
  }));

/** A group's own emoji come first. */
export function findEmoji(typed, customEmoji) {
  const own = customEmoji.map(({ shortcode }) => ({
    emoji: `:${shortcode}:`,
    label: shortcode,
    words: `:${shortcode}:`,
  }));
  const wanted = foldForSearch(typed).split(/\s+/);
  return [...own, ...EMOJI].filter(({ words }) =>
    wanted.every((word) => words.includes(word)),
  );
}
