/** A phone draws every emoji in colour by itself. */
export const emojiFont = {};
