import { PostgresAdapter, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { SECOND } from "#protocol/limits";

const ROWS_PER_FETCH = 2000;

// Our bigints are times and counts, all far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const optionsFor = ({ databaseUrl }) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  types,
});

/** The whole transaction leaves at once. After a failed statement, PostgreSQL takes the commit as a rollback. */
async function commitTogether(pool, queries) {
  const client = await pool.connect();
  const statements = queries.map(({ number, sql, parameters }) => ({
    name: `prepared_${number}`,
    text: sql,
    values: parameters,
  }));
  const answers = ["begin", ...statements, "commit"].map((statement) =>
    client.query(statement),
  );
  await Promise.allSettled(answers);
  client.release();
  return (await Promise.all(answers)).slice(1, -1).map(({ rows }) => rows);
}

export function createDialect(config, log) {
  const pool = new pg.Pool({
    ...optionsFor(config),
    pipeline: true,
    // A node that lost power would otherwise hold its groups' locks for hours.
    idle_in_transaction_session_timeout: 30 * SECOND,
  });
  // A lost connection fails its query; without listeners it would also end the process.
  const report = (error) =>
    log.warn({ err: error }, "database connection lost");
  pool.on("error", report);
  pool.on("connect", (client) => client.on("error", report));
  const adapter = Object.assign(new PostgresAdapter(), {
    commitTogether: (queries) => commitTogether(pool, queries),
  });
  return Object.assign(new PostgresDialect({ pool }), {
    createAdapter: () => adapter,
  });
}

/** Every table as it stood at this moment, read a little at a time while writing goes on. */
export async function openSnapshot(config) {
  const client = new pg.Client(optionsFor(config));
  await client.connect();
  await client.query(
    "begin isolation level repeatable read read only; select 1",
  );

  return {
    async *rowsOf(table) {
      await client.query(
        `declare reader cursor for table ${pg.escapeIdentifier(table)}`,
      );
      let rows;
      do {
        ({ rows } = await client.query(`fetch ${ROWS_PER_FETCH} from reader`));
        yield* rows;
      } while (rows.length > 0);
      await client.query("close reader");
    },
    close: () => client.end(),
  };
}

/** Lets `insert()` add rows before the rows that they refer to. */
export async function inAnyOrder(tx, insert) {
  const { rows: keys } = await sql`
    select relname as "table", conname as "name"
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and not condeferrable and pg_table_is_visible(conrelid)`.execute(
    tx,
  );
  async function alterKeys(timing) {
    for (const { table, name } of keys)
      await sql`alter table ${sql.id(table)} alter constraint ${sql.id(name)} ${timing}`.execute(
        tx,
      );
  }

  // Only a restore does this, and it copies files for as long as they take.
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(tx);
  await alterKeys(sql`deferrable initially deferred`);
  await insert();
  await sql`set constraints all immediate`.execute(tx);
  await alterKeys(sql`not deferrable`);
}
