/** How to copy an H.264 track with as few passes over a large file as is safe. */
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { MEGABYTE } from "#protocol/media";
import { frameRate } from "./ffmpeg.js";

/** The start of a side message that holds a maker's own data, other than x264's list of its settings. */
// eslint-disable-next-line no-control-regex -- it matches bytes
const MAKER_DATA = /\0\0..\x06\x05(?!.{0,24}x264[ -~]*\0\x80)|MDPM/s;

const INDEX_BYTES_PER_FRAME = 48;
const INDEX_HEAD_BYTES = 8192;
const AAC_FRAME_SAMPLES = 1024;

/**
 * Camcorders and dashcams write their position into the picture track's side messages, from the first
 * frames on. Taking those out triples the cost of a copy, so a file that begins with none is spared it.
 */
export async function copyPicture(source) {
  const head = await buffer(createReadStream(source, { end: 2 * MEGABYTE }));
  const isClean =
    head.includes("mdat") && !MAKER_DATA.test(head.toString("latin1"));
  return [
    "-c:v",
    "copy",
    isClean ? [] : ["-bsf:v", "filter_units=remove_types=6"],
  ];
}

/**
 * Room to leave for the index, which saves moving the whole file to put it first. Nothing when the
 * number of frames is not known, or when the room would make the file noticeably larger.
 */
export function roomForIndex({ video, audio, claimedMs }, size) {
  const perSecond =
    frameRate(video) + (audio?.sample_rate ?? 0) / AAC_FRAME_SAMPLES;
  const bytes =
    INDEX_HEAD_BYTES +
    Math.ceil((INDEX_BYTES_PER_FRAME * perSecond * claimedMs) / 1000);
  return video.nb_frames && claimedMs && bytes < size / 200 ? bytes : null;
}
