import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { temporaryFolder, until } from "#testing";
import { atExit } from "../../server/testing/machine.js";
import { newPhoto } from "../../server/testing/storedData.js";
import { startEmbedded } from "../lib/installation.js";
import { withstand } from "../lib/withstand.js";

/** Just above the room that uploads leave free for the database. */
const STORE_BYTES = 300 * 2 ** 20;

function mountSmallStore() {
  const folder = temporaryFolder();
  execFileSync("mount", [
    "-t",
    "tmpfs",
    "-o",
    `size=${STORE_BYTES}`,
    "store",
    folder,
  ]);
  atExit(() => execFileSync("umount", ["--lazy", folder]));
  return folder;
}

/** The data folder is a small file system in memory, which something else fills and later frees. */
export default async function fullStore() {
  const store = mountSmallStore();
  const ballast = join(store, "ballast");
  const installation = await startEmbedded({ settings: { DATA_DIR: store } });
  const {
    devices,
    groups: [{ channelId }],
  } = installation;
  const [owner] = devices;
  const upload = async () =>
    (await owner.call("POST", "/media", await newPhoto())).status;

  await withstand(installation, async ({ removeMembers, stir }) => {
    await removeMembers();
    assert.throws(() => writeFileSync(ballast, Buffer.alloc(STORE_BYTES)), {
      code: "ENOSPC",
    });
    stir();
    const isRefused = ({ sent }) => sent.some(({ wasRefused }) => wasRefused);
    await until(() => isRefused(owner), "sends to fail", 120_000);

    assert.equal(await upload(), 507);
    assert.deepEqual(readdirSync(join(store, "media"), { recursive: true }), [
      "incoming",
    ]);
    assert.equal(
      (await owner.call("GET", `/channels/${channelId}/messages`)).status,
      200,
    );
    console.log(
      "While it was full, sends and uploads were refused and reading went on.",
    );
    rmSync(ballast);
  });
  assert.equal(await upload(), 200);
}
