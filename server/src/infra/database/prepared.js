/** For hot paths, where building a query, or a trip to the database, costs more than running it. */
import { sql } from "kysely";

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slot = (name) => sql.val(new Slot(name));

/**
 * A query that is built once. In `build(db, slot)`, `slot("name")` stands for a value given at each use.
 * The result takes `(db, values)` and resolves to the rows; its `bind(db, values)` is for `commitTogether`.
 */
export function prepare(build) {
  const byEngine = new WeakMap();

  function bind(db, values) {
    const { adapter } = db.getExecutor();
    if (!byEngine.has(adapter))
      byEngine.set(adapter, build(db, slot).compile());
    const compiled = byEngine.get(adapter);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    return { ...compiled, parameters };
  }

  return Object.assign((db, values) => rowsOf(db, bind(db, values)), { bind });
}

const rowsOf = async (db, query) => (await db.executeQuery(query)).rows;

/** Runs bound queries in order, all or none, and resolves to the rows of each. Given a transaction, joins it. */
export function commitTogether(db, queries) {
  const runIn = (tx) => Promise.all(queries.map((query) => rowsOf(tx, query)));
  if (db.isTransaction) return runIn(db);
  return (
    db.getExecutor().adapter.commitTogether?.(queries) ??
    db.transaction().execute(runIn)
  );
}
