/** Some of a desktop's text fonts have black outlines for emoji, which would otherwise come first. */
export const emojiFont = {
  fontFamily: '"Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji"',
};
