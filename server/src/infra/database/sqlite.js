/** Kysely over SQLite: plain reads run here, on a read-only connection; all else goes to the worker. */
import { join } from "node:path";
import Database from "better-sqlite3";
import {
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import { createStatementRunner, iterateRows } from "./sqliteStatements.js";
import { startWriter } from "./sqliteWriter.js";

class Connection {
  #endTurn = null;

  constructor(read, writer) {
    this.read = read;
    this.writer = writer;
  }

  async executeQuery({ sql, parameters, query }) {
    if (this.#endTurn) return this.writer.ask("inTransaction", sql, parameters);
    if (query.kind === "SelectQueryNode") return this.read(sql, parameters);
    return this.writer.askAlone("alone", sql, parameters);
  }

  async begin() {
    this.#endTurn = await this.writer.takeTurn();
  }

  /** A failed commit keeps the turn, for the rollback that follows it. */
  async commit() {
    await this.writer.ask("end", "commit");
    this.#release();
  }

  async rollback() {
    await this.writer.ask("end", "rollback").finally(() => this.#release());
  }

  #release() {
    this.#endTurn();
    this.#endTurn = null;
  }
}

function createDriver(path) {
  let writer, reader, read;
  return {
    async init() {
      writer = await startWriter(path);
      reader = new Database(path, { readonly: true });
      read = createStatementRunner(reader);
    },
    acquireConnection: async () => new Connection(read, writer),
    releaseConnection: async () => {},
    beginTransaction: (connection) => connection.begin(),
    commitTransaction: (connection) => connection.commit(),
    rollbackTransaction: (connection) => connection.rollback(),
    commitTogether: (queries) => writer.commitTogether(queries),
    async destroy() {
      reader.close();
      await writer.close();
    },
  };
}

/** Without this, a failed migration would stay half applied. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

const pathOf = ({ dataDir }) => join(dataDir, "chat.sqlite");

export function createDialect(config) {
  const driver = createDriver(pathOf(config));
  const { commitTogether } = driver;
  return {
    createDriver: () => driver,
    createAdapter: () =>
      Object.assign(new TransactionalAdapter(), { commitTogether }),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

/** Every table as it stood at this moment, read a row at a time while writing goes on. */
export function openSnapshot(config) {
  const database = new Database(pathOf(config), { readonly: true });
  // A transaction takes its view with its first read.
  database.exec("begin; select count(*) from sqlite_schema");
  return {
    rowsOf: (table) => iterateRows(database, `select * from "${table}"`),
    close: () => database.close(),
  };
}

/** Lets `insert()` add rows before the rows that they refer to. */
export async function inAnyOrder(tx, insert) {
  await sql`pragma defer_foreign_keys = on`.execute(tx);
  await insert();
}
