const TEXT_STYLE_BY_DEFAULT =
  /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** The one spelling of a reaction: a lower-case `:shortcode:`, or an emoji with just the selectors that it needs. */
export const canonicalReaction = (reaction) =>
  reaction.startsWith(":")
    ? reaction.toLowerCase()
    : reaction
        .replace(/[\ufe0e\ufe0f]/g, "")
        .replace(TEXT_STYLE_BY_DEFAULT, "$&\ufe0f");
