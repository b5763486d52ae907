/** Runs SQL on one SQLite connection, with statements cached and values converted as PostgreSQL would. */
import { LRUCache } from "lru-cache";

const READERS = { boolean: Boolean, json: JSON.parse };

function prepare(database, sql) {
  const statement = database.prepare(sql);
  const conversions = (statement.reader ? statement.columns() : [])
    .map(({ name, type }) => ({ name, convert: READERS[type?.toLowerCase()] }))
    .filter(({ convert }) => convert);
  return { statement, conversions };
}

function convertRow(row, conversions) {
  for (const { name, convert } of conversions)
    if (row[name] !== null) row[name] = convert(row[name]);
  return row;
}

/** For results too large to hold. */
export function* iterateRows(database, sql) {
  const { statement, conversions } = prepare(database, sql);
  for (const row of statement.iterate()) yield convertRow(row, conversions);
}

export function createStatementRunner(database) {
  const prepared = new LRUCache({
    max: 1000,
    memoMethod: (sql) => prepare(database, sql),
  });

  return (sql, parameters) => {
    const { statement, conversions } = prepared.memo(sql);
    const values = parameters.map((value) =>
      typeof value === "boolean" ? Number(value) : value,
    );
    if (!statement.reader)
      return {
        rows: [],
        numAffectedRows: BigInt(statement.run(values).changes),
      };

    const rows = statement.all(values);
    for (const row of rows) convertRow(row, conversions);
    return { rows };
  };
}
