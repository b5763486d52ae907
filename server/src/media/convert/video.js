/** Videos: 8-bit H.264 and AAC in MP4. Tracks that are that already are copied, not encoded again. */
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { damaged } from "../refusals.js";
import { copyPicture, roomForIndex } from "./copying.js";
import {
  ffmpeg,
  isPlainAac,
  measuringPass,
  probe,
  readFrom,
  writeMp4,
} from "./ffmpeg.js";

const LARGEST_COPIED_EDGE = 4096;
const CONVERTED_EDGE = 1920;
const POSTER_EDGE = 720;

const TO_SDR = [
  "zscale=transfer=linear:npl=100",
  "format=gbrpf32le",
  "zscale=primaries=bt709",
  "tonemap=hable:desat=0",
  "zscale=transfer=bt709:matrix=bt709:range=tv",
];
const MARK_AS_SDR = "-color_trc bt709 -color_primaries bt709 -colorspace bt709";
const ENCODE_PICTURE =
  "-c:v libx264 -preset veryfast -crf 23 -maxrate 6M -bufsize 12M -fps_mode vfr";
const ENCODE_SOUND = "-c:a aac -b:a 128k -ac 2 -ar 48000";

const isHdr = (video) =>
  ["smpte2084", "arib-std-b67"].includes(video.color_transfer);

const playsEverywhere = (video) =>
  video.codec_name === "h264" &&
  /^yuvj?420p$/.test(video.pix_fmt) &&
  Math.max(video.width, video.height) <= LARGEST_COPIED_EDGE &&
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

function filtersFor(edge, video, pixelFormat) {
  const { width, height } = sizeWithin(edge, video);
  const filters = [
    `scale=${width}:${height}`,
    "setsar=1",
    ...(isHdr(video) ? TO_SDR : []),
    `format=${pixelFormat}`,
  ];
  return ["-vf", filters.join(",")];
}

const encodePicture = (video) => [
  filtersFor(CONVERTED_EDGE, video, "yuv420p"),
  ENCODE_PICTURE.split(" "),
  isHdr(video) ? MARK_AS_SDR.split(" ") : [],
];

const soundArguments = (audio) =>
  !audio || isPlainAac(audio) ? ["-c:a", "copy"] : ENCODE_SOUND.split(" ");

const onlyTracks = ({ video, audio }) =>
  [video, audio].filter(Boolean).map(({ index }) => ["-map", `0:${index}`]);

const codecsFor = async (source, { video, audio }) => [
  playsEverywhere(video) ? await copyPicture(source) : encodePicture(video),
  soundArguments(audio),
];

async function makePoster({ source, scratch, tracks: { video }, pictures }) {
  const frame = join(scratch, "frame");
  await ffmpeg([
    ["-threads", 1, readFrom(source), onlyTracks({ video }), "-frames:v", 1],
    filtersFor(POSTER_EDGE, video, "rgb24"),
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
  const reading = measuringPass([readFrom(source), onlyTracks(tracks), output]);
  const poster = makePoster(upload);
  await Promise.allSettled([reading, poster]);
  const measuredMs = await reading;
  const { placeholder, thumbnail } = await poster;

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
