import { PostgresDialect } from "kysely";
import pg from "pg";

export function postgresDialect(connectionString, log) {
  // Our bigints are times and counts, all far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types });
  // A lost connection fails its query; without listeners it would also end the process.
  const report = (error) =>
    log.warn({ err: error }, "database connection lost");
  pool.on("error", report);
  pool.on("connect", (client) => client.on("error", report));
  return new PostgresDialect({ pool });
}
