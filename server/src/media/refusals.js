/** Each way in which a file is turned down, with its cause in words. */
import { MINUTE } from "#protocol/limits";
import {
  MAX_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_VOICE_NOTE,
  MEGABYTE,
} from "#protocol/media";
import { Refusal } from "../infra/errors.js";

const NOUNS = {
  image: "picture",
  gif: "animation",
  video: "video",
  audio: "recording",
};

const inMegabytes = (bytes) =>
  `${Math.round(bytes / MEGABYTE).toLocaleString("en")} MB`;

const refusal = (status, code, message) => () =>
  new Refusal(status, code, message);

export const noFile = refusal(
  400,
  "invalid",
  'Send the file as multipart form data, in a field named "file".',
);
export const empty = refusal(400, "empty_file", "That file is empty.");
export const damaged = refusal(
  422,
  "damaged_file",
  "That file is cut off or damaged.",
);
export const notMedia = refusal(
  415,
  "not_media",
  "That file is not a photo, GIF, video or sound recording that can be sent.",
);
export const notPicture = refusal(415, "not_media", "Choose a photo or a GIF.");

export const tooLarge = (type) =>
  new Refusal(
    413,
    "too_large",
    `That ${NOUNS[type]} is too large. The limit is ${inMegabytes(MAX_BYTES[type])}.`,
  );
export const tooLargeForAnyType = refusal(
  413,
  "too_large",
  `That file is too large. The limit is ${inMegabytes(MAX_BYTES.video)} for a video and ${inMegabytes(MAX_BYTES.image)} for a picture.`,
);
export const tooManyPixels = refusal(
  413,
  "too_large",
  `That picture is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
);
export const tooManyFrames = refusal(
  413,
  "too_large",
  "That animation has too many large frames. Send it as a video.",
);
export const tooLong = refusal(
  413,
  "too_long",
  `That recording is too long. The limit is ${MAX_VOICE_NOTE / MINUTE} minutes.`,
);
export const tooSlow = refusal(
  422,
  "too_slow",
  "That file took too long to read. Try again, or send a smaller one.",
);

export const overQuota = (quotaBytes) =>
  new Refusal(
    413,
    "over_quota",
    `Your storage of ${inMegabytes(quotaBytes)} is full. Delete some photos or videos that you sent.`,
  );
export const queueFull = refusal(
  429,
  "too_fast",
  "Too many videos are waiting to be converted. Try again in a few minutes.",
);
export const diskFull = refusal(
  507,
  "disk_full",
  "The server has run out of storage space. Tell whoever runs it, and try again later.",
);
export const noFfmpeg = refusal(
  501,
  "no_ffmpeg",
  "This server cannot convert that file until a recent, full ffmpeg is installed on it. Tell whoever runs it.",
);
export const missing = refusal(
  404,
  "media_missing",
  "That upload is no longer there. Send the file again.",
);

const NO_ROOM =
  /ENOSPC|EDQUOT|EFBIG|SIGXFSZ|no space left|quota exceeded|file too large/i;

/** Node, libvips and ffmpeg each report it in their own way. */
export const isOutOfRoom = ({ code, signal, message }) =>
  code === "disk_full" || NO_ROOM.test(`${code} ${signal} ${message}`);
