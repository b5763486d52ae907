import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { v7 as newId } from "uuid";
import { SECOND } from "#protocol/limits";
import { newSettings, startProcess, temporaryFolder } from "#testing";
import { createDatabase } from "../../server/testing/postgres.js";
import { runCommand } from "../../server/testing/process.js";
import { contentsOf, newPhoto } from "../../server/testing/storedData.js";
import { checkMessages } from "../lib/checks.js";
import { startCluster, startEmbedded } from "../lib/installation.js";
import { keepChatting, keepDoing } from "../lib/load.js";

async function postPhoto(device, count) {
  const { body: photo } = await device.call("POST", "/media", await newPhoto());
  await device.call("POST", `/channels/${device.group.channelId}/messages`, {
    clientId: newId(),
    text: `Photo ${count}`,
    attachments: [photo.id],
  });
}

async function succeed(settings, ...command) {
  const { code, output } = await runCommand(settings, ...command);
  assert.equal(code, 0, output);
  console.log(output.trim());
}

/** The copy has all that was acknowledged before it began, nothing else than the original, and no half of anything. */
function compare(copy, original, earlierIds) {
  const rowsOf = (table) => copy.tables[table].map((row) => JSON.parse(row));
  const messages = rowsOf("messages");
  const ids = new Set(messages.map(({ id }) => id));
  assert.ok(
    earlierIds.every((id) => ids.has(id)),
    "An earlier message is missing.",
  );
  assert.ok(
    ids.size < original.tables.messages.length,
    "Nothing was written meanwhile.",
  );

  const originals = new Set(original.tables.messages);
  assert.ok(
    copy.tables.messages.every((row) => originals.has(row)),
    "A message differs.",
  );
  for (const table of ["users", "sessions", "groups", "memberships", "invites"])
    assert.deepEqual(copy.tables[table], original.tables[table]);
  for (const { id, lastPosition } of rowsOf("channels"))
    assert.equal(
      messages.filter(({ channelId }) => channelId === id).length,
      lastPosition,
    );

  assert.ok(rowsOf("media").length > 0);
  for (const { id } of rowsOf("media")) {
    const filesOf = ({ files }) =>
      Object.entries(files).filter(([name]) => name.startsWith(id));
    assert.deepEqual(filesOf(copy), filesOf(original));
  }
}

async function backUpAndRestore(installation, target) {
  const { settings, devices, nodes } = installation;
  const posts = [];
  const stops = [
    keepChatting(devices, 400),
    keepDoing(devices, 10, (device, count) =>
      posts.push(postPhoto(device, count)),
    ),
  ];
  await sleep(5 * SECOND);
  const earlierIds = devices.flatMap(({ sent }) =>
    sent.flatMap(({ messageId }) => messageId ?? []),
  );
  const folder = temporaryFolder();
  await succeed(settings, "backup", folder);
  await sleep(SECOND);
  for (const stop of stops) stop();
  await Promise.all(posts);
  await checkMessages(installation);
  for (const device of devices) device.vanish();
  for (const node of nodes) await node.stop();

  await succeed(target, "restore", folder);
  compare(await contentsOf(target), await contentsOf(settings), earlierIds);
  await (await startProcess(target)).stop();
  console.log(
    "The copy equals the original as it was at one moment, media included.",
  );
}

export default async function backupUnderLoad() {
  await backUpAndRestore(await startEmbedded(), await newSettings());
  const cluster = await startCluster();
  const DATABASE_URL = await createDatabase(cluster.postgres.url);
  await backUpAndRestore(cluster, await newSettings({ DATABASE_URL }));
}
