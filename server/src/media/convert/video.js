/** Videos: 8-bit H.264 and AAC in MP4. Tracks that are that already are copied, not encoded again. */
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { allFinished } from "../allFinished.js";
import { damaged } from "../refusals.js";
import { copyPicture, roomForIndex } from "./copying.js";
import {
  ffmpeg,
  frameRate,
  isPlainAac,
  measuringPass,
  onlyTracks,
  probe,
  readFrom,
  writeMp4,
} from "./ffmpeg.js";
import { filtersToSdr, isHdr, MARK_AS_SDR } from "./hdr.js";

const LARGEST_COPIED_EDGE = 4096;
const CONVERTED_EDGE = 1920;
const POSTER_EDGE = 720;

/** Slow motion is filmed at 120 frames a second or more, which many phones cannot play. */
const SLOW_MOTION_RATE = 100;

const ENCODE_PICTURE =
  "-c:v libx264 -preset veryfast -crf 23 -maxrate 6M -bufsize 12M -fps_mode vfr";
const ENCODE_SOUND = "-c:a aac -b:a 128k -ac 2 -ar 48000";

/** As camcorders film. Browsers would show it with combed edges. */
const isInterlaced = (video) => /^[tb]{2}$/.test(video.field_order);

const playsEverywhere = (video) =>
  video.codec_name === "h264" &&
  /^yuvj?420p$/.test(video.pix_fmt) &&
  Math.max(video.width, video.height) <= LARGEST_COPIED_EDGE &&
  !isInterlaced(video) &&
  !isHdr(video);

/** With its pixels made square and its rotation applied. */
function displayedSize(video) {
  const [across, down] = (video.sample_aspect_ratio ?? "").split(":");
  const width = Math.round(video.width * (across / down || 1));
  const turn = video.side_data_list?.find((data) => "rotation" in data);
  return Math.abs(turn?.rotation) % 180 === 90
    ? { width: video.height, height: width }
    : { width, height: video.height };
}

/** H.264 needs even sides. */
function sizeWithin(edge, video) {
  const { width, height } = displayedSize(video);
  const scale = Math.min(1, edge / Math.max(width, height));
  const even = (side) => Math.max(2, 2 * Math.round((side * scale) / 2));
  return { width: even(width), height: even(height) };
}

async function filtersFor(edge, video, pixelFormat) {
  const { width, height } = sizeWithin(edge, video);
  const filters = [
    isInterlaced(video) && "yadif",
    frameRate(video) > SLOW_MOTION_RATE && "fps=60:eof_action=pass",
    `scale=${width}:${height}`,
    "setsar=1",
    ...(isHdr(video) ? await filtersToSdr() : []),
    `format=${pixelFormat}`,
  ];
  return ["-vf", filters.filter(Boolean).join(",")];
}

const encodePicture = async (video) => [
  await filtersFor(CONVERTED_EDGE, video, "yuv420p"),
  ENCODE_PICTURE.split(" "),
  isHdr(video) ? MARK_AS_SDR : [],
];

const soundArguments = (audio) =>
  !audio || isPlainAac(audio) ? ["-c:a", "copy"] : ENCODE_SOUND.split(" ");

const codecsFor = async (source, { video, audio }) => [
  await (playsEverywhere(video) ? copyPicture(source) : encodePicture(video)),
  soundArguments(audio),
];

async function makePoster({ source, scratch, tracks: { video }, pictures }) {
  const frame = join(scratch, "frame");
  await ffmpeg([
    ["-threads", 1, readFrom(source), onlyTracks({ video }), "-frames:v", 1],
    await filtersFor(POSTER_EDGE, video, "rgb24"),
    ["-c:v", "png", "-compression_level", 0, "-f", "image2pipe", frame],
  ]);
  return pictures.run("preview", { source: frame, scratch });
}

export async function prepareVideo(upload) {
  const { source, scratch, size, tracks } = upload;
  const { video, audio, claimedMs } = tracks;
  if (!video.width || !video.height) throw damaged();
  const isCopied = playsEverywhere(video);
  const isQuick = isCopied && (!audio || isPlainAac(audio));
  const file = join(scratch, "file");

  // A video that must wait is still read to its end now, so that a broken one is refused at once.
  const output = isQuick
    ? [
        await codecsFor(source, tracks),
        writeMp4(file, roomForIndex(tracks, size)),
      ]
    : "-c copy -f null -".split(" ");
  const [measuredMs, { placeholder, thumbnail }] = await allFinished([
    measuringPass([readFrom(source), onlyTracks(tracks), output]),
    makePoster(upload),
  ]);

  return {
    type: "video",
    mime: "video/mp4",
    durationMs: claimedMs ?? measuredMs,
    ...(isCopied ? displayedSize(video) : sizeWithin(CONVERTED_EDGE, video)),
    placeholder,
    paths: { thumbnail, ...(isQuick ? { file } : { original: source }) },
  };
}

export async function convertVideo(source, target, signal) {
  const options = { isQueued: true, signal };
  const tracks = await probe(source, options);
  const threads = ["-threads", Math.ceil(availableParallelism() / 2)];
  await ffmpeg(
    [
      threads,
      readFrom(source),
      onlyTracks(tracks),
      threads,
      await codecsFor(source, tracks),
      writeMp4(target),
    ],
    options,
  );
}
