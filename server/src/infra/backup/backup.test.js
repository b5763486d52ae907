import assert from "node:assert/strict";
import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { before, test } from "node:test";
import { sql } from "kysely";
import {
  actAs,
  newSettings,
  startServer,
  temporaryFolder,
  until,
} from "#testing";
import { runCommand } from "../../../testing/process.js";
import {
  addSample,
  contentsOf,
  setupFor,
} from "../../../testing/storedData.js";
import { backUp } from "./backUp.js";
import { restore } from "./restore.js";

const backup = join(temporaryFolder(), "backup");
let original, contents;

before(async () => {
  original = await startServer();
  await addSample(original);
  await original.stop();
  contents = await contentsOf(original.settings);
  const { output } = await runCommand(original.settings, "backup", backup);
  assert.match(output, /^Backed up \d+ rows and \d+ media files/);
});

function copyWith(damage) {
  const copy = temporaryFolder();
  cpSync(backup, copy, { recursive: true });
  damage((...path) => join(copy, ...path));
  return copy;
}

const rewrite = (path, change) =>
  writeFileSync(path, change(readFileSync(path, "utf8")));

test("a backup restores to equal rows and files, also by way of SQLite", async () => {
  assert.ok(
    contents.tables.messages.length > 0 &&
      Object.keys(contents.files).length > 0,
  );
  const onSqlite = await newSettings({ DATABASE_URL: "" });
  assert.match(
    (await runCommand(onSqlite, "restore", backup)).output,
    /^Restored/,
  );
  assert.deepEqual(await contentsOf(onSqlite), contents);

  const [second, back] = [temporaryFolder(), await newSettings()];
  await backUp(setupFor(onSqlite), second);
  await restore(setupFor(back), second);
  assert.deepEqual(await contentsOf(back), contents);
});

test("a backup taken while people write is of one moment", async (t) => {
  const server = await startServer({ RATE_LIMIT_SCALE: "100" });
  t.after(() => server.stop());
  const ada = await server.person("Ada");
  const { channelId } = await ada.makeGroup();
  const acknowledged = [];
  let isWriting = true;
  const writing = (async () => {
    while (isWriting) acknowledged.push((await ada.post(channelId, "more")).id);
  })();

  await until(() => acknowledged.length > 0);
  const [earlier, folder, settings] = [
    acknowledged.at(-1),
    temporaryFolder(),
    await newSettings(),
  ];
  await backUp(setupFor(server.settings), folder).finally(
    () => (isWriting = false),
  );
  await writing;
  await restore(setupFor(settings), folder);

  const restored = await startServer({ settings });
  t.after(() => restored.stop());
  const there = actAs(restored, { sessionToken: ada.token });
  const next = await there.post(channelId, "after the restore");
  const [last] = await there.history(channelId, `limit=1&before=${next.id}`);
  assert.equal(last.id, acknowledged[next.position - 2]);
  assert.ok(acknowledged.indexOf(earlier) <= acknowledged.indexOf(last.id));
});

test("neither command overwrites anything", async () => {
  await assert.rejects(
    backUp(setupFor(original.settings), backup),
    /is not empty/,
  );
  await assert.rejects(
    restore(setupFor(original.settings), backup),
    /already data here/,
  );
  assert.deepEqual(await contentsOf(original.settings), contents);
});

test("what others keep in the database stays out of a backup", async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const { db, config } = server.parts;
  await sql`create view statistics as select 1 as one`.execute(db);
  if (config.databaseUrl)
    await sql`create schema other create table statistics (one integer)`.execute(
      db,
    );
  const { rows } = await backUp(setupFor(server.settings), temporaryFolder());
  assert.deepEqual(Object.keys(rows), Object.keys(contents.tables));
});

test("a backup of the wrong folder fails, rather than save nothing", async () => {
  await assert.rejects(
    backUp(setupFor(await newSettings()), temporaryFolder()),
    /There is no data in/,
  );
});

test("a damaged or newer backup restores nothing, and a good one can follow it", async () => {
  const settings = await newSettings();
  const messages = "tables/messages.jsonl";
  for (const [damage, complaint] of [
    [(at) => rmSync(at("backup.json")), /not a finished backup/],
    [
      (at) => rmSync(at("media", readdirSync(at("media"))[0])),
      /media files are missing/,
    ],
    [
      (at) => rewrite(at(messages), (text) => text.slice(0, -9)),
      /messages cannot be read/,
    ],
    [(at) => rmSync(at(messages)), /messages cannot be read/],
    [(at) => rewrite(at(messages), () => ""), /messages lacks rows/],
    [
      (at) =>
        rewrite(at("backup.json"), (text) => text.replace('"001-', '"999-')),
      /newer release/,
    ],
  ]) {
    await assert.rejects(
      restore(setupFor(settings), copyWith(damage)),
      complaint,
    );
    assert.deepEqual(await contentsOf(settings), { tables: {}, files: {} });
  }
  await restore(setupFor(settings), backup);
  assert.deepEqual(await contentsOf(settings), contents);
});
