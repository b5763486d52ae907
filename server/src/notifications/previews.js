/** Messages as plain text, for the list, pushes and bubbles. It names no channel, so anyone may read it. */
import { graphemeSegments } from "unicode-segmenter/grapheme";
import { toPlainText } from "#protocol/markup";

const PREVIEW_LENGTH = 200;

const FILE_WORDS = {
  image: "📷 Photo",
  video: "🎬 Video",
  gif: "🎞️ GIF",
  audio: "🎤 Voice note",
};

function plainTextOf(message) {
  const [first, ...others] = message.attachments;
  const more = others.length > 0 && `+${others.length}`;
  const files = [FILE_WORDS[first?.type], more].filter(Boolean).join(" ");
  return [files, toPlainText(message)].filter(Boolean).join(" · ");
}

/** One line, cut between characters. */
function shorten(text) {
  const line = text.replace(/\s+/g, " ");
  if (line.length <= PREVIEW_LENGTH) return line;
  for (const { index, segment } of graphemeSegments(line))
    if (index + segment.length > PREVIEW_LENGTH)
      return `${line.slice(0, index)}…`;
}

/** Those that are not deleted, each with its `plainText` and a short `preview`. */
export const withPreviews = (messages) =>
  messages
    .filter(({ deletedAt }) => !deletedAt)
    .map((message) => {
      const plainText = plainTextOf(message);
      return { ...message, plainText, preview: shorten(plainText) };
    });
