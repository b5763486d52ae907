/** What a message's attachments are and how much room they take, known before anything loads. */
import { strings } from "@/locales";

const FRAME = { width: 240, height: 320 };
const SMALLEST = { width: 130, height: 90 };
const ALBUM = { width: 260, rowHeight: 150, columns: 2 };

export const asAttachment = (file) => ({
  ...file,
  id: file.key,
  url: file.uri,
});

/** Those of a stored message, or the files of a queued one in the same shape. */
export const attachmentsOf = ({ files, attachments }) =>
  files?.map(asAttachment) ?? attachments ?? [];

export const picturesOf = (message) =>
  attachmentsOf(message).filter(({ type }) => type !== "audio");

/** Whole and never enlarged where that leaves room for the controls; a sliver is cropped. */
function frameAlone({ width, height }, hasCaption) {
  if (!width || !height) return { width: FRAME.width, height: FRAME.width };
  const fitted = Math.min(1, FRAME.width / width, FRAME.height / height);
  const frameWidth = hasCaption
    ? FRAME.width
    : Math.max(SMALLEST.width, Math.round(width * fitted));
  const frameHeight = Math.round((frameWidth * height) / width);
  return {
    width: frameWidth,
    height: Math.min(FRAME.height, Math.max(SMALLEST.height, frameHeight)),
  };
}

/** `rows` hold the pictures in their order. In an odd album the first has a row to itself. */
export function layOutAlbum(message) {
  const pictures = picturesOf(message);
  if (pictures.length === 0) return { width: 0, rows: [] };
  if (pictures.length === 1) {
    const { width, height } = frameAlone(pictures[0], Boolean(message.text));
    return { width, rowHeight: height, rows: [pictures] };
  }

  const rows = [];
  for (let end = pictures.length; end > 0; end -= ALBUM.columns)
    rows.unshift(pictures.slice(Math.max(0, end - ALBUM.columns), end));
  return { width: ALBUM.width, rowHeight: ALBUM.rowHeight, rows };
}

export const pictureWidth = (message) => layOutAlbum(message).width;

/** "Photo", "3 photos" and the like, or nothing. */
export function describeAttachments(message) {
  const types = attachmentsOf(message).map(({ type }) => type);
  if (types.length === 0) return "";
  if (types.length === 1) return strings.media.one[types[0]];
  const isMixed = new Set(types).size > 1;
  return strings.media.many(isMixed ? "mixed" : types[0], types.length);
}
