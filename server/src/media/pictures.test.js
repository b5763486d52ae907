import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { useServer } from "#testing";
import {
  assertNear,
  download,
  quarters,
  settled,
  upload,
} from "../../testing/media.js";
import {
  animation,
  encode,
  flag,
  heic,
  photo,
  RED,
} from "../../testing/mediaFiles.js";

describe("pictures", { concurrency: 3 }, () => {
  const server = useServer();
  let ada;
  before(async () => (ada = await server.person("Ada")));

  async function served(bytes) {
    const first = await upload(ada, await bytes);
    const record = await settled(ada, first);
    const file = await download(server, ada, record.url);
    const thumbnail = await download(server, ada, record.thumbnailUrl);
    const metadata = await sharp(file.bytes).metadata();
    assert.equal(file.headers.get("content-type"), `image/${metadata.format}`);
    assert.deepEqual(
      [record.width, record.height, record.sizeBytes],
      [metadata.width, metadata.height, file.bytes.length],
    );
    return {
      first,
      record,
      metadata,
      file: file.bytes,
      thumbnail: thumbnail.bytes,
    };
  }

  it("turns every orientation upright, in the file and in its thumbnail", async () => {
    const corners = ["top left", "top right", "bottom right", "bottom left"];
    for (let orientation = 1; orientation <= 8; orientation++) {
      const picture = (await flag(80, 60)).withMetadata({ orientation });
      const { record, file, thumbnail } = await served(
        picture.jpeg().toBuffer(),
      );
      assert.equal(record.width, orientation <= 4 ? 80 : 60);
      for (const bytes of [file, thumbnail])
        assert.equal(
          (await quarters(bytes)).redAt,
          corners[(orientation - 1) % 4],
        );
    }
  });

  it("shrinks to 2048 px, with a thumbnail, a placeholder and no location", async () => {
    const original = await photo(3000, 1500);
    assert.ok((await sharp(original).metadata()).exif);
    const { record, metadata, thumbnail } = await served(original);
    assert.deepEqual(
      [record.type, record.width, record.height],
      ["image", 2048, 1024],
    );
    const small = await sharp(thumbnail).metadata();
    assert.deepEqual(
      [small.width, small.exif, metadata.exif],
      [720, undefined, undefined],
    );
    const { r, b } = thumbHashToAverageRGBA(
      Buffer.from(record.placeholder, "base64"),
    );
    assertNear([r, b], [0.3, 0.68], 0.05);
  });

  it("keeps transparency, and never enlarges", async () => {
    const { record, file } = await served(
      (await flag(20, 10, 0)).png().toBuffer(),
    );
    assert.deepEqual([record.width, record.height], [20, 10]);
    assert.deepEqual(
      (await quarters(file)).colours.map((colour) => colour[3]),
      [255, 0, 0, 0],
    );
  });

  it("converts Display P3 and CMYK to sRGB", async () => {
    for (const [profile, slack] of [
      ["p3", 4],
      ["cmyk", 30],
    ]) {
      const picture = (await flag(80, 60)).withIccProfile(profile);
      const { metadata, file } = await served(
        picture.jpeg({ quality: 100 }).toBuffer(),
      );
      assert.deepEqual([metadata.space, metadata.icc], ["srgb", undefined]);
      assertNear((await quarters(file)).colours[0], RED, slack);
    }
  });

  it("reads grey and 16-bit pictures", async () => {
    for (const [space, alpha] of [
      ["b-w"],
      ["b-w", 0],
      ["rgb16", 0],
      ["grey16"],
    ]) {
      const picture = (await flag(20, 10, alpha)).toColourspace(space);
      const { colours } = await quarters(
        (await served(picture.png().toBuffer())).file,
      );
      assert.deepEqual([colours[0][3], colours[3][3]], [255, alpha ?? 255]);
      assert.ok(
        colours[0][0] > 60 && colours[0][1] < 160,
        `${space}: ${colours[0]}`,
      );
    }
  });

  it("reads a turned HEIC in Display P3", async () => {
    const { record, file } = await served(heic());
    assert.deepEqual(
      [record.mime, record.width, record.height],
      ["image/jpeg", 64, 128],
    );
    assertNear((await quarters(file)).colours[1], RED, 6);
  });

  it("reads AVIF, TIFF, WebP and a GIF of one frame as stills", async () => {
    for (const format of ["avif", "tiff", "webp", "gif"]) {
      const { record, file } = await served(
        (await flag(32, 32)).toFormat(format).toBuffer(),
      );
      assert.deepEqual(
        [record.type, (await quarters(file)).redAt],
        ["image", "top left"],
      );
    }
  });

  it("keeps an animation's frames and uneven delays, with a still for its thumbnail", async () => {
    for (const format of ["gif", "webp"]) {
      const { record, metadata, thumbnail } = await served(animation(format));
      assert.deepEqual([record.type, record.durationMs], ["gif", 1000]);
      assert.deepEqual(metadata.delay, [100, 300, 600]);
      assert.equal((await sharp(thumbnail).metadata()).pages ?? 1, 1);
    }
  });

  it("loops an animated PNG or AVIF, and a GIF that was made to play once", async () => {
    const options = { apng: "", avif: "-cpu-used 8", gif: "-loop -1" };
    for (const [format, args] of Object.entries(options)) {
      const { record, metadata } = await served(
        encode(`-f lavfi -i testsrc=s=32x32:r=5:d=1 ${args}`, format),
      );
      assert.deepEqual(
        [record.type, metadata.pages, metadata.loop],
        ["gif", 5, 0],
      );
    }
  });

  it("converts a large animation from the queue, at the size it first announced", async () => {
    const large = { width: 2400, height: 1200 };
    const { first, record, metadata } = await served(animation("gif", large));
    assert.deepEqual(
      [first.state, first.width, first.height],
      ["processing", 2048, 1024],
    );
    assert.deepEqual([record.state, metadata.pages], ["ready", 3]);
  });
});
