import { putFile } from "#app-testing/mediaFiles";
import { MAX_BYTES } from "#protocol/media";
import { layOutAlbum } from "./albums";
import { kindOf } from "./fileKinds";
import { inspectFile } from "./inspect";

const inspect = (...file) => inspectFile({ uri: putFile(...file) });

it.each([
  ["\x89PNG....IHDR....acTL....IDAT", "gif", "image/png"],
  ["\x89PNG....IHDR....IDAT", "image", "image/png"],
  ["RIFF\n\0\0\0WEBPVP8X..ANIM..ANMF", "gif", "image/webp"],
  ["RIFF\n\0\0\0WEBPVP8 ", "image", "image/webp"],
  ["\0\0\0\x18ftypheic", "image", "image/heic"],
  ["\0\0\0\x2cftypavis", "gif", "image/avif"],
  ["\0\0\0\x14ftypqt  ", "video", "video/mp4"],
  ["\x1aE\xdf\xa3", "video", "video/webm"],
])("knows %j by its bytes, whatever it is called", (head, type, mime) => {
  expect(kindOf(Buffer.from(head, "latin1"), "text/plain")).toEqual({
    type,
    mime,
  });
});

it("takes a video of exactly 100 MB, with its size, length and poster, and refuses a byte more", async () => {
  await expect(
    inspect("clip.jpg", "mp4", { bytes: 104_857_600 }),
  ).resolves.toMatchObject({
    type: "video",
    width: 405,
    height: 720,
    durationMs: 12_000,
    thumbnailUrl: expect.stringMatching(/^file:/),
  });
  await expect(inspect("a.mp4", "mp4", { bytes: 104_857_601 })).rejects.toThrow(
    "That file is 100.1 MB. The limit for videos is 100 MB.",
  );
});

it.each([
  ["jpeg", { bytes: MAX_BYTES.image + 1 }, "The limit for photos is 50 MB."],
  ["gif", { bytes: MAX_BYTES.gif + 1 }, "The limit for GIFs is 25 MB."],
  ["png", { width: 20_000, height: 12_501 }, "up to 250 megapixels"],
  ["jpeg", { bytes: 0 }, "That file is empty."],
  ["text", {}, "Only photos, videos and GIFs"],
])("refuses a %s file of %j, and says why", async (format, size, reason) => {
  await expect(inspect("a", format, size)).rejects.toThrow(reason);
});

it("says so when a file has vanished", async () => {
  await expect(inspectFile({ uri: "file:///cache/none" })).rejects.toThrow(
    "could not be opened",
  );
});

it.each([
  [4000, 3000, "", [240, 180]],
  [1080, 1920, "", [180, 320]],
  [1080, 1920, "a caption", [240, 320]],
  [9000, 300, "", [240, 90]],
  [300, 9000, "", [130, 320]],
  [16, 16, "", [130, 130]],
  [undefined, undefined, "", [240, 240]],
])("frames a picture of %s by %s with %j", (width, height, text, frame) => {
  const attachments = [{ type: "image", width, height }];
  const album = layOutAlbum({ text, attachments });
  expect([album.width, album.rowHeight]).toEqual(frame);
});
