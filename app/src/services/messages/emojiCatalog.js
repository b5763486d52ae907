/** The standard emoji, for the picker. The list is large, so only code that loads on demand imports this. */
import catalog from "emojibase-data/en/compact.json";
import { foldForSearch } from "#protocol/text";

/** Skin tones and hair styles, which are parts of other emoji. */
const COMPONENTS = 2;

const EMOJI = catalog
  .filter(({ group }) => group !== undefined && group !== COMPONENTS)
  .sort((a, b) => a.order - b.order)
  .map(({ unicode, label, tags = [] }) => ({
    emoji: unicode,
    label,
    words: foldForSearch([label, ...tags, unicode].join(" ")),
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
