/**
 * Turns whatever was uploaded into what every device can show, with no metadata in it.
 * All decoding happens in child processes, so that no file can stall or crash the server.
 */
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import PQueue from "p-queue";
import { MAX_BYTES } from "#protocol/media";
import { damaged, empty, notMedia, tooLarge } from "../refusals.js";
import { prepareAudio } from "./audio.js";
import { isCutOff } from "./cutOff.js";
import { ffmpeg, onlyTracks, probe, readFrom } from "./ffmpeg.js";
import { createPictureWorkers } from "./pictureWorkers.js";
import { convertVideo, prepareVideo } from "./video.js";

/** By the extension that file-type gives to the bytes. sharp would also read SVG, which we refuse. */
const PICTURES = ["jpg", "png", "gif", "webp", "avif", "heic", "tif"];

const TO_ANIMATED_WEBP =
  "-c:v libwebp_anim -lossless 1 -compression_level 0 -f webp";

/** What sharp cannot read, with the arguments by which ffmpeg rewrites it without loss. */
const REWRITTEN_PICTURES = {
  apng: { type: "gif", args: TO_ANIMATED_WEBP },
  avis: { type: "gif", args: TO_ANIMATED_WEBP },
  bmp: { type: "image", args: "-c:v png -f image2pipe" },
};

/** file-type has one name for still and moving AVIF, so a moving one is named by its brand. */
async function identify(source) {
  const { fileTypeFromFile } = await import("file-type");
  const kind = (await fileTypeFromFile(source)) ?? {};
  if (kind.ext !== "avif") return kind;
  const brand = await text(createReadStream(source, { start: 8, end: 11 }));
  return { ...kind, ext: brand };
}

export function createConverter() {
  const pictures = createPictureWorkers();
  const turns = new PQueue({
    concurrency: Math.max(2, Math.floor(availableParallelism() / 2)),
  });

  async function prepareRewritten({ source, scratch, size }, ext) {
    const { type, args } = REWRITTEN_PICTURES[ext];
    if (size > MAX_BYTES[type]) throw tooLarge(type);
    const rewritten = join(scratch, "rewritten");
    const { video } = await probe(source);
    await ffmpeg([
      readFrom(source),
      onlyTracks({ video }),
      args.split(" "),
      rewritten,
    ]);
    return pictures.run("prepare", { source: rewritten, scratch, size });
  }

  async function prepare(source, scratch) {
    const { size } = await stat(source);
    if (size === 0) throw empty();
    const { ext, mime } = await identify(source);
    const upload = { source, scratch, size };
    if (await isCutOff(upload, ext)) throw damaged();

    if (PICTURES.includes(ext)) return pictures.run("prepare", upload);
    if (ext in REWRITTEN_PICTURES) return prepareRewritten(upload, ext);
    if (!/^(audio|video)\/|^application\/ogg/.test(mime)) throw notMedia();

    const tracks = await probe(source);
    if (tracks.video) return prepareVideo({ ...upload, tracks, pictures });
    if (tracks.audio) return prepareAudio({ ...upload, tracks });
    throw damaged();
  }

  return {
    /**
     * Resolves to a record's facts and the `paths` of its files. When the conversion would be slow,
     * there is an `original` in place of the `file`, for `finish` to work on later.
     */
    prepare: (source, scratch) => turns.add(() => prepare(source, scratch)),

    finish: (type, { source, target, signal }) =>
      type === "video"
        ? convertVideo(source, target, signal)
        : pictures.run(
            "animate",
            { source, target },
            { isQueued: true, signal },
          ),

    toIcon: (source, scratch, shape) =>
      turns.add(() => pictures.run("icon", { source, scratch, ...shape })),

    close: pictures.close,
  };
}
