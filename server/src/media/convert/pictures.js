/** What a picture worker can do. sharp writes sRGB, and no metadata, unless it is asked to. */
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { MAX_BYTES, MAX_IMAGE_EDGE, MAX_IMAGE_PIXELS } from "#protocol/media";
import { allFinished } from "../allFinished.js";
import {
  damaged,
  tooLarge,
  tooManyFrames,
  tooManyPixels,
} from "../refusals.js";
import { gifIsCutOff } from "./cutOff.js";
import { heicToPng } from "./heic.js";

// No file is read twice under the same name, so a cache would only hold memory.
sharp.cache(false);
// On Linux sharp keeps to one thread, lest a long-lived process fragment its memory. A worker is short-lived.
sharp.concurrency(2);

const THUMBNAIL_EDGE = 720;
const PLACEHOLDER_EDGE = 32;

/** An animation with more pixels than this over all its frames waits in the queue. */
const QUICK_ANIMATION_PIXELS = 8_000_000;

/** A small file can describe hours of work. */
const MAX_ANIMATION_PIXELS = 2_000_000_000;

/** They loop for ever, since one that plays once would be over before anyone looked. */
const ANIMATION_ENCODINGS = {
  gif: { loop: 0, effort: 1, keepDuplicateFrames: true },
  webp: { loop: 0, effort: 1, quality: 80 },
};

/** Cameras write small faults that every viewer forgives, so only warnings are let through. */
const read = (source, options) =>
  sharp(source, {
    limitInputPixels: false,
    failOn: "error",
    autoOrient: true,
    ...options,
  });

const within = (edge) => ({
  width: edge,
  height: edge,
  fit: "inside",
  withoutEnlargement: true,
});

/** Runs a pipeline once, and resolves to a function that starts further ones from its pixels. */
async function decoded(picture) {
  const { data, info } = await picture
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return () => sharp(data, { raw: { width, height, channels } });
}

async function previewOf(picture, scratch) {
  const small = await decoded(
    picture.resize({ ...within(THUMBNAIL_EDGE), kernel: "cubic" }),
  );
  const thumbnail = join(scratch, "thumbnail");
  const [tiny] = await Promise.all([
    small()
      .resize(within(PLACEHOLDER_EDGE))
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true }),
    small().webp({ quality: 75, effort: 0 }).toFile(thumbnail),
  ]);
  const hash = rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data);
  return { thumbnail, placeholder: Buffer.from(hash).toString("base64") };
}

/** The thumbnail and the placeholder of a picture, or of an animation's first frame. */
export const preview = ({ source, scratch }) =>
  previewOf(read(source), scratch);

export async function animate({ source, target }) {
  const frames = read(source, { animated: true });
  const { format } = await frames.metadata();
  await frames
    .resize(within(MAX_IMAGE_EDGE))
    .toFormat(format, ANIMATION_ENCODINGS[format])
    .toFile(target);
}

async function prepareAnimation({ source, scratch }, metadata) {
  const { format, width, height, pages, delay } = metadata;
  const file = join(scratch, "file");
  if (width * height * pages > MAX_ANIMATION_PIXELS) throw tooManyFrames();
  const isQuick = width * height * pages <= QUICK_ANIMATION_PIXELS;
  if (isQuick) await animate({ source, target: file });

  const { thumbnail, placeholder } = await preview({ source, scratch });
  const scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  return {
    type: "gif",
    mime: `image/${format}`,
    durationMs: delay.reduce((sum, ms) => sum + ms, 0),
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
    placeholder,
    paths: { thumbnail, ...(isQuick ? { file } : { original: source }) },
  };
}

/** Resolves to a function that starts a pipeline from the picture at its final size. */
async function shrink(source, metadata) {
  const { format, compression, isProgressive } = metadata;
  const input =
    compression === "hevc" ? await heicToPng(source, metadata) : source;
  const fromSource = () => read(input).resize(within(MAX_IMAGE_EDGE));
  // A camera's JPEG streams, and decodes small for a thumbnail, so nothing need wait for all its pixels.
  return format === "jpeg" && !isProgressive
    ? fromSource
    : decoded(fromSource());
}

async function prepareStill({ source, scratch }, metadata) {
  const shrunk = await shrink(source, metadata);

  // A JPEG has no transparency, and blurs the text of screenshots and drawings.
  const encoded =
    metadata.hasAlpha || ["png", "gif"].includes(metadata.format)
      ? shrunk().webp({ quality: 90, effort: 2, smartSubsample: true })
      : shrunk().jpeg({ quality: 82 });

  const file = join(scratch, "file");
  const [info, { thumbnail, placeholder }] = await allFinished([
    encoded.toFile(file),
    previewOf(shrunk(), scratch),
  ]);
  return {
    type: "image",
    mime: `image/${info.format}`,
    width: info.width,
    height: info.height,
    placeholder,
    paths: { file, thumbnail },
  };
}

export async function prepare(upload) {
  const metadata = await read(upload.source).metadata();
  const { format, pages, width, height } = metadata;
  const type = pages > 1 && format in ANIMATION_ENCODINGS ? "gif" : "image";
  if (upload.size > MAX_BYTES[type]) throw tooLarge(type);
  if (width * height > MAX_IMAGE_PIXELS) throw tooManyPixels();
  if (format === "gif" && gifIsCutOff(await readFile(upload.source)))
    throw damaged();
  return (type === "gif" ? prepareAnimation : prepareStill)(upload, metadata);
}

export async function icon({ source, scratch, edge, fit, animated }) {
  const file = join(scratch, "file");
  const { width, height, pageHeight, pages } = await read(source, { animated })
    .resize({ width: edge, height: edge, fit })
    .webp({ quality: 85, effort: 2 })
    .toFile(file);
  return {
    type: pages > 1 ? "gif" : "image",
    mime: "image/webp",
    width,
    height: pageHeight ?? height,
    paths: { file },
  };
}
