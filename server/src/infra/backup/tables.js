/** Tables as files of JSON lines, the same from either engine, so that a backup also moves between them. */
import { createReadStream, createWriteStream } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { toJson } from "../database/index.js";

/** Keeps an insert under both engines' limits on parameters. */
const ROWS_AT_ONCE = 500;

/** From what JSON makes of a value back to what a query takes, by type of column. */
const REVIVERS = { json: toJson, bytea: (value) => Buffer.from(value.data) };

const fileOf = (folder, table) => join(folder, `${table}.jsonl`);

/** Only our own: extensions and monitoring add views and schemas to a PostgreSQL database. */
export async function listTables(db) {
  const tables = await db.introspection.getTables();
  const ours = tables.find(({ name }) => name === "providerAccounts").schema;
  return tables.filter(({ schema, isView }) => schema === ours && !isView);
}

/** Resolves to the number of rows written. */
export async function writeTable(folder, table, rows) {
  let count = 0;
  async function* lines() {
    let text = "";
    for await (const row of rows) {
      text += `${JSON.stringify(row)}\n`;
      if (++count % ROWS_AT_ONCE > 0) continue;
      yield text;
      text = "";
    }
    yield text;
  }
  await pipeline(
    lines,
    createWriteStream(fileOf(folder, table), { flush: true }),
  );
  return count;
}

/** Resolves to the number of rows inserted. */
export async function loadTable(tx, folder, { name, columns }) {
  const revived = columns
    .map((column) => [column.name, REVIVERS[column.dataType.toLowerCase()]])
    .filter(([, revive]) => revive);
  const batch = [];
  const insertBatch = () =>
    tx.insertInto(name).values(batch.splice(0)).execute();
  let count = 0;

  for await (const line of createInterface({
    input: createReadStream(fileOf(folder, name)),
  })) {
    const row = JSON.parse(line);
    for (const [column, revive] of revived)
      if (row[column] !== null) row[column] = revive(row[column]);
    count += 1;
    if (batch.push(row) === ROWS_AT_ONCE) await insertBatch();
  }
  if (batch.length > 0) await insertBatch();
  return count;
}
