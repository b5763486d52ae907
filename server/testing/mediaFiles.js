/** Files like those that phones and browsers make, generated on the spot. */
import { execFile } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";
import { temporaryFolder } from "./machine.js";

const folder = temporaryFolder();
let count = 0;

export const newPath = (ending) => join(folder, `${count++}.${ending}`);

export async function saved(bytes, ending = "bin") {
  const path = newPath(ending);
  await writeFile(path, bytes);
  return path;
}

export const output = async (program, args) =>
  (
    await promisify(execFile)(program, args, {
      encoding: "buffer",
      maxBuffer: 2 ** 28,
    })
  ).stdout;

/** The file that ffmpeg writes for these arguments, which are split at spaces. */
export async function encode(args, ending) {
  const path = newPath(ending);
  await output("ffmpeg", ["-v", "error", ...args.trim().split(/\s+/), path]);
  return readFile(path);
}

export const RED = [220, 30, 30];
export const BLUE = [30, 30, 220];

const plain = (width, height, [r, g, b], alpha) =>
  sharp({
    create: {
      width,
      height,
      channels: alpha === undefined ? 3 : 4,
      background: { r, g, b, alpha },
    },
  });

/** Blue with a red top left quarter, so that any turn or mirroring shows. `alpha` is that of the blue. */
export async function flag(width, height, alpha) {
  const input = await plain(width / 2, height / 2, RED)
    .png()
    .toBuffer();
  const picture = plain(width, height, BLUE, alpha).composite([
    { input, left: 0, top: 0 },
  ]);
  const drawn = sharp(await picture.png({ compressionLevel: 1 }).toBuffer());
  return alpha === undefined ? drawn.removeAlpha() : drawn;
}

export const GPS = {
  IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" },
};

export const photo = async (width = 80, height = 60) =>
  (await flag(width, height)).withExif(GPS).jpeg().toBuffer();

/** One frame for each of `delay`, in shades that start from `shade`. */
export async function animation(
  format,
  { delay = [100, 300, 600], width = 40, height = 30, shade = 0 } = {},
) {
  const frames = delay.map((_, index) =>
    plain(width, height, [shade, (index * 50) % 256, 99])
      .png()
      .toBuffer(),
  );
  return sharp(await Promise.all(frames), { join: { animated: true } })
    .toFormat(format, { delay, effort: 1 })
    .toBuffer();
}

/** Half a second of the flag, 128 × 64, with a tone and a location. `args` choose the encoding. */
export async function clip(args, ending = "mp4") {
  const picture = await saved(
    await (await flag(128, 64)).png().toBuffer(),
    "png",
  );
  return encode(
    `-loop 1 -framerate 10 -i ${picture} -f lavfi -i sine -t 0.5 -metadata location=+51.5090-000.1260/ ${args}`,
    ending,
  );
}

export const H264 = "-c:v libx264 -pix_fmt yuv420p";
export const HEVC =
  "-c:v libx265 -preset ultrafast -x265-params log-level=none:pools=none";

/** Marks an MP4's picture track as a phone held upright does: to be shown a quarter turn clockwise. */
export function heldUpright(mp4) {
  const matrixAt = mp4.indexOf("tkhd") + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    mp4.writeInt32BE(value, matrixAt + 4 * index),
  );
  return mp4;
}

const int = (bytes, ...values) =>
  Buffer.concat(
    values.map((value) =>
      Buffer.from(value.toString(16).padStart(2 * bytes, "0"), "hex"),
    ),
  );

function box(type, ...parts) {
  const body = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([int(4, body.length + 4), body]);
}

function contentOf(mp4, type) {
  const at = mp4.indexOf(type);
  return mp4.subarray(at + 4, at - 4 + mp4.readUInt32BE(at - 4));
}

/** The flag as an iPhone stores it: 128 × 64 in Display P3, to be shown a quarter turn clockwise. */
export async function heic() {
  const p3 = await (await flag(128, 64)).withIccProfile("p3").png().toBuffer();
  const { icc } = await sharp(p3).metadata();
  const mp4 = await encode(
    `-i ${await saved(p3, "png")} ${HEVC} -pix_fmt yuvj420p -crf 5`,
    "mp4",
  );
  const pixels = contentOf(mp4, "mdat");
  const VERSION_0 = int(4, 0);

  const headFor = (offset) =>
    Buffer.concat([
      box("ftyp", "heic", VERSION_0, "mif1heic"),
      box(
        "meta",
        VERSION_0,
        box("hdlr", int(4, 0, 0), "pict", Buffer.alloc(13)),
        box("pitm", VERSION_0, int(2, 1)),
        box(
          "iloc",
          VERSION_0,
          int(2, 0x4400, 1, 1, 0, 1),
          int(4, offset, pixels.length),
        ),
        box(
          "iinf",
          VERSION_0,
          int(2, 1),
          box("infe", int(2, 0x200, 0, 1, 0), "hvc1\0"),
        ),
        box(
          "iprp",
          box(
            "ipco",
            box("hvcC", contentOf(mp4, "hvcC")),
            box("ispe", int(4, 0, 128, 64)),
            box("colr", "prof", icc),
            box("irot", [3]),
          ),
          box("ipma", int(4, 0, 1), int(2, 1), [4, 0x81, 2, 3, 0x84]),
        ),
      ),
    ]);
  return Buffer.concat([headFor(headFor(0).length + 8), box("mdat", pixels)]);
}
