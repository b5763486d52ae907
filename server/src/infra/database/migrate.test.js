import assert from "node:assert/strict";
import { test } from "node:test";
import { freePort, newSettings, startServer } from "#testing";
import { readConfig } from "../config.js";
import { createLog } from "../log.js";
import { connectDatabase } from "./index.js";
import { listApplied, loadMigrations, migrate } from "./migrate.js";

const migrations = await loadMigrations();

const addingTable = (name) => ({
  up: ({ schema }) =>
    schema.createTable(name).addColumn("id", "text").execute(),
});

async function openEmpty(t) {
  const settings = await newSettings();
  const config = readConfig(settings);
  const db = await connectDatabase(config, createLog(config));
  t.after(() => db.destroy());
  const describe = async () => [
    await listApplied(db),
    await db.introspection.getTables(),
  ];
  return { settings, db, describe };
}

test("a migration that fails takes those before it back with it", async (t) => {
  const { db, describe } = await openEmpty(t);
  await migrate(db, migrations);
  const before = await describe();
  const failing = {
    "998-fine": addingTable("fine"),
    "999-broken": addingTable("users"),
  };
  await assert.rejects(
    migrate(db, { ...migrations, ...failing }),
    /already exists/,
  );
  assert.deepEqual(await describe(), before);
});

test("a migration reads a table as it stands after a change of columns", async (t) => {
  const { db } = await openEmpty(t);
  const seen = [];
  async function up(tx) {
    const read = () => tx.selectFrom("jobRuns").selectAll().execute();
    await tx.insertInto("jobRuns").values({ name: "a", period: 1 }).execute();
    seen.push(await read());
    await tx.schema
      .alterTable("jobRuns")
      .renameColumn("period", "turn")
      .execute();
    seen.push(await read());
  }
  await migrate(db, { ...migrations, "999-renaming": { up } });
  assert.deepEqual(seen.flat(), [
    { name: "a", period: 1 },
    { name: "a", turn: 1 },
  ]);
});

test("data from a newer release is refused untouched", async (t) => {
  const { settings, db, describe } = await openEmpty(t);
  await migrate(db, { ...migrations, "999-future": addingTable("future") });
  const before = await describe();
  await assert.rejects(startServer({ settings }), /from a newer release/);
  assert.deepEqual(await describe(), before);
});

test(
  "nodes that start together migrate once",
  { skip: !process.env.TEST_POSTGRES_URL },
  async (t) => {
    const { settings, db } = await openEmpty(t);
    const nodes = await Promise.all(
      [1, 2, 3].map(() => startServer({ settings })),
    );
    await Promise.all(nodes.map((node) => node.stop()));
    assert.deepEqual(await listApplied(db), Object.keys(migrations));
  },
);

test("a database that is not there stops the start, without showing its password", async () => {
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${await freePort()}/chat`;
  await assert.rejects(
    startServer({ DATABASE_URL }),
    ({ message }) =>
      /^The database in DATABASE_URL cannot be opened/.test(message) &&
      !message.includes("hunter2"),
  );
});
