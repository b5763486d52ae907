/** Runs SQL on one SQLite connection, with statements cached and values converted as PostgreSQL would. */
import { LRUCache } from "lru-cache";

const READERS = { boolean: Boolean, json: JSON.parse };

function prepare(database, sql) {
  const statement = database.prepare(sql);
  if (!statement.reader) return { statement };
  const columns = statement
    .columns()
    .map(({ name, type }) => ({ name, read: READERS[type?.toLowerCase()] }));

  function toRow(values) {
    const row = {};
    columns.forEach(({ name, read }, at) => {
      row[name] = read && values[at] !== null ? read(values[at]) : values[at];
    });
    return row;
  }
  // Rows cross from the addon as arrays, which it makes much faster than objects.
  return { statement: statement.raw(), toRow };
}

/** For results too large to hold. */
export function* iterateRows(database, sql) {
  const { statement, toRow } = prepare(database, sql);
  for (const values of statement.iterate()) yield toRow(values);
}

export function createStatementRunner(database) {
  const prepared = new LRUCache({
    max: 1000,
    memoMethod: (sql) => prepare(database, sql),
  });

  return (sql, parameters) => {
    // A cached statement knows its columns by their order, which a migration may change.
    if (/^(alter|drop) /i.test(sql)) prepared.clear();
    const { statement, toRow } = prepared.memo(sql);
    const values = parameters.map((value) =>
      typeof value === "boolean" ? Number(value) : value,
    );
    if (!statement.reader)
      return {
        rows: [],
        numAffectedRows: BigInt(statement.run(values).changes),
      };

    return { rows: statement.all(values).map(toRow) };
  };
}
