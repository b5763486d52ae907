import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import { useServer } from "#testing";
import {
  assertNear,
  attemptUpload,
  download,
  quarters,
  settled,
  tracksOf,
  upload,
} from "../../testing/media.js";
import {
  clip,
  encode,
  H264,
  heldUpright,
  HEVC,
  saved,
} from "../../testing/mediaFiles.js";

/** An MP4 holds a location as text, or in a "loci" box. */
const LOCATION = /51\.509|loci/;

describe("videos and voice notes", { concurrency: 3 }, () => {
  const server = useServer();
  let ada;
  before(async () => (ada = await server.person("Ada")));

  async function served(bytes) {
    const first = await upload(ada, await bytes);
    const record = await settled(ada, first);
    const { bytes: file } = await download(server, ada, record.url);
    assert.ok(
      file.indexOf("moov") < file.indexOf("mdat"),
      "the index is first",
    );
    assert.doesNotMatch(file.toString("latin1"), LOCATION);
    const tracks = await tracksOf(file);
    return {
      first,
      record,
      file,
      tracks,
      codecs: tracks.map((track) => track.codec_name),
    };
  }

  const firstFrame = async (file) =>
    encode(`-i ${await saved(file)} -frames:v 1`, "png");

  it("copies H.264 at once, upright and without its location or its other tracks", async () => {
    const cameraNote = "086f3693-b7b3-4f2c-9653-21492feee5b8+at51.509N";
    const extras = `-timecode 00:00:01:00 -bsf:v h264_metadata=sei_user_data=${cameraNote}`;
    const original = heldUpright(
      await clip(`${H264} -profile:v baseline ${extras}`, "mov"),
    );
    assert.match(original.toString("latin1"), /at51\.509N/);

    const { first, tracks, codecs, file } = await served(original);
    assert.deepEqual(
      [first.state, first.type, first.width, first.height],
      ["ready", "video", 64, 128],
    );
    assert.deepEqual(codecs, ["h264", "aac"]);
    assert.equal(tracks[0].profile, "Constrained Baseline");
    assertNear(first.durationMs, 500, 50);
    const poster = await download(server, ada, first.thumbnailUrl);
    for (const picture of [poster.bytes, await firstFrame(file)])
      assert.equal((await quarters(picture)).redAt, "top right");
  });

  it("copies a video of a phone's bit rate whole, with its index first", async () => {
    const grainy =
      "-f lavfi -i nullsrc=s=640x360:r=10:d=1,noise=alls=100:allf=t";
    const { first, tracks } = await served(
      encode(`${grainy} ${H264} -preset ultrafast -qp 1`, "mp4"),
    );
    assert.ok(first.sizeBytes > 2_000_000);
    assert.deepEqual([first.state, tracks[0].nb_frames], ["ready", "10"]);
  });

  it("converts HDR HEVC to 8-bit SDR H.264, and has its poster meanwhile", async () => {
    const hdr =
      "-pix_fmt yuv420p10le -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc";
    const { first, tracks, codecs, file } = await served(
      heldUpright(await clip(`${HEVC} ${hdr}`)),
    );
    assert.deepEqual(
      [first.state, first.width, first.height],
      ["processing", 64, 128],
    );
    assert.ok(first.thumbnailUrl && first.placeholder);
    assert.deepEqual(codecs, ["h264", "aac"]);
    assert.deepEqual(
      [tracks[0].pix_fmt, tracks[0].color_transfer],
      ["yuv420p", "bt709"],
    );
    assert.equal((await quarters(await firstFrame(file))).redAt, "top right");
  });

  it("converts HDR that does not name its colours", async () => {
    const { tracks } = await served(
      clip(`${HEVC} -pix_fmt yuv420p10le -color_trc smpte2084`),
    );
    assert.equal(tracks[0].color_transfer, "bt709");
  });

  it("weaves a camcorder's fields into frames, and thins slow motion to 60 a second", async () => {
    const camcorder = await served(clip(`${H264} -flags +ildct`, "m2ts"));
    assert.equal(camcorder.tracks[0].field_order, "progressive");
    const slowMotion = await served(clip(`${HEVC} -pix_fmt yuv420p -r 240`));
    assert.equal(slowMotion.tracks[0].avg_frame_rate, "60/1");
  });

  it("measures and converts a browser's WebM of odd size that states no length", async () => {
    const { record, codecs, tracks } = await served(
      clip("-s 127x63 -c:v libvpx -c:a libopus -live 1", "webm"),
    );
    assert.deepEqual(codecs, ["h264", "aac"]);
    assert.deepEqual(
      [record.width, record.height],
      [tracks[0].width, tracks[0].height],
    );
    assertNear(record.durationMs, 500, 120);
  });

  it("gives a silent video with wide pixels the shape in which it is shown", async () => {
    const { width, height } = await upload(
      ada,
      await clip(`${H264} -an -vf setsar=2`),
    );
    assert.deepEqual([width, height], [256, 64]);
  });

  it("makes AAC of a browser's note, with its true length and a waveform that follows the sound", async () => {
    const loudSilentSoft =
      "sine=d=3,volume=if(lt(t\\,1)\\,1\\,gt(t\\,2)/4):eval=frame";
    const { record, codecs } = await served(
      encode(`-f lavfi -i ${loudSilentSoft} -c:a libopus -live 1`, "webm"),
    );
    assert.deepEqual(
      [record.type, record.mime, codecs],
      ["audio", "audio/mp4", ["aac"]],
    );
    assertNear(record.durationMs, 3000, 50);
    assertNear(
      [10, 32, 54].map((at) => record.waveform[at]),
      [100, 0, 25],
      5,
    );
  });

  it("takes sound with cover art for a voice note", async () => {
    const cover =
      "-map 0 -map 1 -vf trim=end_frame=1 -c:v png -disposition:v attached_pic";
    const { record, codecs } = await served(clip(cover, "m4a"));
    assert.deepEqual(
      [record.type, record.thumbnailUrl, codecs],
      ["audio", null, ["aac"]],
    );
  });

  it("takes a note of five minutes, and refuses a longer one", async () => {
    const silence = (seconds) =>
      encode(`-f lavfi -i anullsrc=r=8000:cl=mono -t ${seconds}`, "m4a");
    assertNear(
      (await upload(ada, await silence(300))).durationMs,
      300_000,
      200,
    );
    const { status, body } = await attemptUpload(ada, await silence(305));
    assert.deepEqual(
      [status, body.error.message],
      [413, "That recording is too long. The limit is 5 minutes."],
    );
  });
});
