/** For hot paths, where building a query, or a trip to the database, costs more than running it. */
import { sql } from "kysely";

class Slot {
  constructor(name, field) {
    this.name = name;
    this.field = field;
  }

  valueIn(values) {
    return this.field ? values[this.name][this.field] : values[this.name];
  }
}

const slot = (name, field) => sql.val(new Slot(name, field));

let statementCount = 0;

/**
 * A query that is built once. In `build(db, slot)`, `slot("name")` stands for a value given at each use,
 * and `slot("name", "field")` for a field of one.
 * The result takes `(db, values)` and resolves to the rows; its `bind(db, values)` is for `commitTogether`.
 */
export function prepare(build) {
  const number = statementCount++;
  const byEngine = new WeakMap();

  function bind(db, values) {
    const { adapter } = db.getExecutor();
    if (!byEngine.has(adapter))
      byEngine.set(adapter, build(db, slot).compile());
    const { query, sql, parameters: template } = byEngine.get(adapter);
    const parameters = template.map((value) =>
      value instanceof Slot ? value.valueIn(values) : value,
    );
    return { number, query, sql, parameters };
  }

  return Object.assign((db, values) => rowsOf(db, bind(db, values)), { bind });
}

const rowsOf = async (db, query) => (await db.executeQuery(query)).rows;

/**
 * Runs bound queries in order, all or none, in one trip, and resolves to the rows of each.
 * Given a transaction, joins it. It takes no binary values.
 */
export const commitTogether = (db, queries) =>
  db.isTransaction
    ? Promise.all(queries.map((query) => rowsOf(db, query)))
    : db.getExecutor().adapter.commitTogether(queries);
