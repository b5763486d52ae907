import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { before, describe, it } from "node:test";
import { SECOND } from "#protocol/limits";
import { MEGABYTE } from "#protocol/media";
import { startServer, until } from "#testing";
import {
  attemptUpload,
  download,
  settled,
  storedFiles,
  upload,
} from "../../testing/media.js";
import { clip, HEVC } from "../../testing/mediaFiles.js";

describe("the conversion queue", { concurrency: 3 }, () => {
  let hevc;
  before(async () => (hevc = await clip(HEVC)));

  /** A server whose queue has taken a video and stands still, until `proceed` is called. */
  async function startStalled(t) {
    const server = await startServer({ LOG_LEVEL: "silent" });
    let proceed;
    const gate = new Promise((resolve) => (proceed = resolve));
    t.after(() => (proceed(), server.stop()));
    const { copyOut } = server.parts.files;
    const fetching = t.mock.method(
      server.parts.files,
      "copyOut",
      async (key, path) => {
        const instead = await gate;
        return instead ? instead(path) : copyOut(key, path);
      },
    );

    const ada = await server.person("Ada");
    const record = await upload(ada, hevc);
    await until(
      () => fetching.mock.callCount() === 1,
      "the conversion to begin",
    );
    return { server, ada, record, proceed };
  }

  async function sendAndWatch({ ada, record }) {
    const { channelId } = await ada.makeGroup();
    const link = await ada.connect();
    const sent = await ada.post(channelId, "", { attachments: [record.id] });
    return {
      sent,
      updated: async () => (await link.expect("message.updated")).message,
    };
  }

  const passTimeUntilSettled = async (server, ada, record) => {
    const ticking = setInterval(() => server.clock.advance(SECOND), 20);
    return settled(ada, record).finally(() => clearInterval(ticking));
  };

  it("shows a message with its poster, and updates it when the video is ready", async (t) => {
    const { server, ada, record, proceed } = await startStalled(t);
    const { sent, updated } = await sendAndWatch({ ada, record });
    assert.equal(sent.attachments[0].state, "processing");
    assert.equal(
      (await download(server, ada, record.thumbnailUrl)).status,
      200,
    );
    assert.equal((await download(server, ada, record.url)).status, 404);

    proceed();
    const { revision, attachments } = await updated();
    assert.deepEqual(
      [attachments[0].state, revision],
      ["ready", sent.revision + 1],
    );
    await until(() => storedFiles(server).length === 2, "the original to go");
  });

  it("marks the attachment failed when its conversion has failed three times", async (t) => {
    const stalled = await startStalled(t);
    const { sent } = await sendAndWatch(stalled);
    stalled.proceed((path) => writeFile(path, "not a video after all"));
    await passTimeUntilSettled(stalled.server, stalled.ada, stalled.record);
    const changes = () =>
      stalled.ada.call(
        "GET",
        `/channels/${sent.channelId}/changes?since=${sent.revision}`,
      );
    const changed = await until(async () => (await changes()).items[0]);
    assert.equal(changed.attachments[0].state, "failed");
    assert.equal(stalled.server.parts.files.copyOut.mock.callCount(), 3);
  });

  it("takes a conversion up again after a restart", async (t) => {
    const { server, ada, record, proceed } = await startStalled(t);
    const stopping = server.stop();
    await until(
      () =>
        fetch(server.url).then(
          () => false,
          () => true,
        ),
      "the stop",
    );
    proceed();
    await stopping;
    assert.ok(storedFiles(server).includes(`${record.id}.original`));

    await server.start();
    assert.equal(
      (await passTimeUntilSettled(server, ada, record)).state,
      "ready",
    );
  });

  it("passes the work of a node that has gone quiet to another", async (t) => {
    const { server, ada, record, proceed } = await startStalled(t);
    const other = await startServer({ settings: server.settings });
    t.after(() => other.stop());
    const done = await passTimeUntilSettled(other, ada, record);
    assert.equal(done.state, "ready");

    proceed();
    await until(
      () => storedFiles(server).length === 2,
      "the first node to give up",
    );
    assert.deepEqual(await ada.call("GET", `/media/${record.id}`), done);
    assert.equal(
      (await download(server, ada, record.url)).bytes.length,
      done.sizeBytes,
    );
  });

  it("waits out a full disk", async (t) => {
    const { server, ada, record, proceed } = await startStalled(t);
    const { files } = server.parts;
    const full = t.mock.method(files, "freeBytes", async () => MEGABYTE);
    proceed(() =>
      Promise.reject(
        Object.assign(new Error("copy failed"), { code: "ENOSPC" }),
      ),
    );
    await until(
      () => full.mock.callCount() > 4 || server.clock.advance(10 * SECOND),
      "more tries",
    );

    files.copyOut.mock.restore();
    full.mock.restore();
    assert.equal(
      (await passTimeUntilSettled(server, ada, record)).state,
      "ready",
    );
  });

  it("leaves nothing of a video that is removed while it is converted", async (t) => {
    const { server, ada, record, proceed } = await startStalled(t);
    await ada.call("DELETE", `/media/${record.id}`);
    proceed((path) => writeFile(path, hevc));
    await until(() => storedFiles(server).length === 0, "an empty folder");
  });

  it("refuses a video from someone who has fifty waiting", async (t) => {
    const { server, ada } = await startStalled(t);
    const { db } = server.parts;
    const row = await db.selectFrom("media").selectAll().executeTakeFirst();
    const others = Array.from({ length: 49 }, (_, index) => ({
      ...row,
      id: `${index}`,
    }));
    await db.insertInto("media").values(others).execute();

    const { status, body } = await attemptUpload(ada, hevc);
    assert.equal(status, 429);
    assert.match(body.error.message, /waiting to be converted/);
    await db.deleteFrom("media").execute();
  });
});
