/** Tells a cut-off file in the formats whose decoders would take what there is and say nothing. */
import { open } from "node:fs/promises";

const LARGEST_OGG_PAGE = 65_307;
const OGG_PAGE_HEADER = 27;

async function lastOggPageIsShort({ peek, size }) {
  const tail = await peek(
    Math.max(0, size - LARGEST_OGG_PAGE),
    LARGEST_OGG_PAGE,
  );
  const page = tail.subarray(Math.max(0, tail.lastIndexOf("OggS")));
  const bodyAt = OGG_PAGE_HEADER + (page[OGG_PAGE_HEADER - 1] ?? 0);
  const segments = page.subarray(OGG_PAGE_HEADER, bodyAt);
  return segments.reduce((sum, bytes) => sum + bytes, bodyAt) > page.length;
}

/** A file that was written as a stream states the largest length there is. */
async function riffIsShort({ peek, size }) {
  const stated = (await peek(4, 4)).readInt32LE();
  return stated > size && stated < 0x7fff0000;
}

const pngLacksEnd = async ({ peek, size }) =>
  !(await peek(Math.max(0, size - 4096), 4096)).includes("IEND");

/** The picture is in the "mdat" box, which comes within the first few. */
async function pictureBoxIsShort({ peek, size }) {
  for (let at = 0, count = 0; count < 16; count++) {
    const head = await peek(at, 16);
    if (head.length < 16) return true;
    const stated = head.readUInt32BE();
    at += stated === 1 ? Number(head.readBigUInt64BE(8)) : stated;
    if (at > size) return true;
    if (head.toString("latin1", 4, 8) === "mdat") break;
  }
  return false;
}

const CHECKS = {
  opus: lastOggPageIsShort,
  ogg: lastOggPageIsShort,
  oga: lastOggPageIsShort,
  ogv: lastOggPageIsShort,
  wav: riffIsShort,
  avi: riffIsShort,
  apng: pngLacksEnd,
  heic: pictureBoxIsShort,
};

/** `ext` is file-type's name for the format. Reads only a little of the file. */
export async function isCutOff({ source, size }, ext) {
  if (!CHECKS[ext]) return false;
  const file = await open(source);
  async function peek(position, length) {
    const read = await file.read(Buffer.alloc(length), 0, length, position);
    return read.buffer.subarray(0, read.bytesRead);
  }
  return CHECKS[ext]({ peek, size }).finally(() => file.close());
}

const GIF = { header: 13, extension: 0x21, image: 0x2c };

/** A GIF has no table of contents, so all of its blocks are walked. */
export function gifIsCutOff(bytes) {
  const palette = (flags) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);
  let at = GIF.header + palette(bytes[10]);
  while (bytes[at] === GIF.extension || bytes[at] === GIF.image) {
    at += bytes[at] === GIF.image ? 11 + palette(bytes[at + 9]) : 2;
    while (bytes[at] > 0) at += bytes[at] + 1;
    at += 1;
  }
  return at > bytes.length;
}
