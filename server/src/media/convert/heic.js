/** HEIC, which sharp can describe but not decode. */
import { readFile } from "node:fs/promises";
import { crc32, deflateSync } from "node:zlib";
import sharp from "sharp";
import { MAX_IMAGE_EDGE } from "#protocol/media";

const PNG_HEADER_BYTES = 33;

/** sharp cannot be told the colour profile of raw pixels, but it reads one from a PNG's iCCP chunk. */
function withProfile(png, profile) {
  const body = Buffer.concat([
    Buffer.from("iCCPicc\0\0"),
    deflateSync(profile),
  ]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    chunk,
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

/** Resolves to the picture as an upright PNG of the final size, with its colour profile. */
export async function heicToPng(path, { icc, hasAlpha }) {
  const { default: decode } = await import("heic-decode");
  const { data, width, height } = await decode({
    buffer: await readFile(path),
  });
  const picture = sharp(data, { raw: { width, height, channels: 4 } }).resize(
    MAX_IMAGE_EDGE,
    MAX_IMAGE_EDGE,
    { fit: "inside", withoutEnlargement: true },
  );
  if (!hasAlpha) picture.removeAlpha();
  const png = await picture.png({ compressionLevel: 0 }).toBuffer();
  return icc ? withProfile(png, icc) : png;
}
