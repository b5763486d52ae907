import assert from "node:assert/strict";
import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { json } from "node:stream/consumers";
import { afterEach, before, describe, it } from "node:test";
import { crc32 } from "node:zlib";
import { MAX_BYTES, MEGABYTE } from "#protocol/media";
import { startServer, temporaryFolder, until, useServer } from "#testing";
import { attemptUpload, storedFiles, upload } from "../../testing/media.js";
import {
  animation,
  clip,
  encode,
  flag,
  H264,
  heic,
  photo,
  saved,
} from "../../testing/mediaFiles.js";

const FORM_START =
  '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

const padded = (bytes, size) => Buffer.concat([bytes], size);

describe("a refused upload", () => {
  const server = useServer({ LOG_LEVEL: "silent" });
  let ada;
  before(async () => (ada = await server.person("Ada")));
  afterEach(() => assert.deepEqual(storedFiles(server), []));

  async function assertRefused(file, status, message) {
    const bytes = await file;
    const answer = await attemptUpload(ada, bytes);
    assert.equal(
      answer.status,
      status,
      `${bytes.subarray(0, 12)}: ${JSON.stringify(answer.body)}`,
    );
    assert.match(answer.body.error.message, message);
  }

  /** An upload whose body the test writes bit by bit. */
  function beginUpload(headers) {
    const sending = httpRequest(`${server.url}/media`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${ada.token}`,
        "content-type": "multipart/form-data; boundary=edge",
        ...headers,
      },
    });
    sending.on("error", () => {}).write(FORM_START);
    return sending;
  }

  async function errorOf(sending) {
    const [response] = await once(sending, "response");
    return (await json(response).finally(() => sending.destroy())).error;
  }

  it("names an empty file, and what is not media", async () => {
    await assertRefused(Buffer.alloc(0), 400, /empty/);
    const video = await saved(await photo(), "jpg");
    for (const text of [
      "hello",
      "%PDF-1.7\n",
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${video}\n#EXT-X-ENDLIST\n`,
    ])
      await assertRefused(Buffer.from(text), 415, /not a photo/);
  });

  it("asks for a file when the request has none", async () => {
    const form = new FormData();
    form.append("caption", "hello");
    for (const body of [form, { file: "x" }]) {
      const answer = await ada.attempt("POST", "/media", body);
      assert.match(answer.body.error.message, /field named "file"/);
    }
  });

  it("names a file of any kind that is cut off", async () => {
    const noise = "-f lavfi -i anoisesrc=d=4";
    const moving = "-f lavfi -i testsrc=s=64x64:r=10:d=1";
    const wholes = [
      photo(400, 300),
      (await flag(400, 300)).png().toBuffer(),
      heic(),
      animation("webp"),
      encode(moving, "gif"),
      encode(moving, "apng"),
      clip(H264),
      clip(`${H264} -movflags faststart`),
      encode(`${noise} -live 1`, "webm"),
      encode(noise, "opus"),
      encode(noise, "wav"),
    ];
    const cut = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.8));
    await Promise.all(
      wholes.map((whole) => assertRefused(whole.then(cut), 422, /cut off/)),
    );
  });

  it("names the limit that a picture or an animation is over", async () => {
    await assertRefused(
      padded(await photo(), MAX_BYTES.image + 1),
      413,
      /picture.*50 MB/,
    );
    await assertRefused(
      padded(await animation("gif"), MAX_BYTES.gif + 1),
      413,
      /animation.*25 MB/,
    );

    const png = await (await flag(2, 2)).png().toBuffer();
    for (const at of [16, 20]) png.writeUInt32BE(16_000, at);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await assertRefused(png, 413, /250 megapixels/);

    const gif = await encode("-f lavfi -i testsrc=s=16x16:r=25:d=24", "gif");
    for (const at of [6, 8]) gif.writeUInt16LE(2000, at);
    await assertRefused(gif, 413, /too many large frames/);
  });

  it("takes a video of exactly 100 MB, and not one byte more", async () => {
    const video = Buffer.concat([
      await clip(H264),
      Buffer.from("\0\0\0\0free"),
    ]);
    await assertRefused(padded(video, MAX_BYTES.video + 1), 413, /100 MB/);
    const { id } = await upload(ada, padded(video, MAX_BYTES.video));
    await ada.call("DELETE", `/media/${id}`);
  });

  it("refuses an oversized file before it has been sent", async () => {
    const sending = beginUpload({ "content-length": 200 * MEGABYTE });
    assert.equal((await errorOf(sending)).code, "too_large");
  });

  it("refuses a form that ends too soon", async () => {
    const sending = beginUpload().end(await photo());
    assert.equal((await errorOf(sending)).code, "damaged_file");
  });

  it("leaves nothing when the sender goes away", async () => {
    const sending = beginUpload();
    sending.write(Buffer.alloc(MEGABYTE));
    await until(() => storedFiles(server).length === 2, "the scratch file");
    sending.destroy();
    await until(() => storedFiles(server).length === 0, "the clean-up");
  });

  it("says that the disk is full, whether that is known before or found out after", async (t) => {
    const { files } = server.parts;
    const nearlyFull = t.mock.method(
      files,
      "freeBytes",
      async () => 50 * MEGABYTE,
    );
    await assertRefused(photo(), 507, /storage space/);
    nearlyFull.mock.restore();

    t.mock.method(files, "keep").mock.mockImplementationOnce(async () => {
      throw Object.assign(new Error("write failed"), { code: "ENOSPC" });
    }, 1);
    await assertRefused(photo(), 507, /storage space/);
  });

  it("says that ffmpeg is missing, and still takes photos", async (t) => {
    const video = await clip(H264);
    const { PATH } = process.env;
    t.after(() => Object.assign(process.env, { PATH }));
    process.env.PATH = temporaryFolder();
    await assertRefused(video, 501, /ffmpeg/);
    const { id } = await upload(ada, await photo());
    await ada.call("DELETE", `/media/${id}`);
  });

  it("holds each person to their quota, until they delete something", async (t) => {
    const small = await startServer({ MEDIA_QUOTA_MB: "1" });
    t.after(() => small.stop());
    const [ben, cy] = await small.people("Ben", "Cy");
    const noise = await encode(
      "-f lavfi -i nullsrc=s=1300x1300,noise=alls=100 -frames:v 1 -q:v 1",
      "jpg",
    );

    const { id, sizeBytes } = await upload(ben, noise);
    assert.ok(sizeBytes > MEGABYTE / 2);
    const { status, body } = await attemptUpload(ben, noise);
    assert.deepEqual([status, body.error.code], [413, "over_quota"]);
    assert.equal(storedFiles(small).length, 2);
    await upload(cy, noise);
    await ben.call("DELETE", `/media/${id}`);
    await upload(ben, noise);
  });
});
