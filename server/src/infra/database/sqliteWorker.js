/** The thread that owns the only writable connection, so that waiting for the disk stalls no socket. */
import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";
import { createStatementRunner } from "./sqliteStatements.js";

const database = new Database(workerData.path);
database.pragma("journal_mode = WAL");
database.pragma("synchronous = FULL");
database.pragma("foreign_keys = ON");
database.pragma("cache_size = -65536");
database.pragma("wal_autocheckpoint = 10000");

const run = createStatementRunner(database);

const numbered = new Map();

const COMMANDS = {
  alone: run,
  learn: (number, sql) => void numbered.set(number, sql),
  together: database.transaction((json) =>
    JSON.stringify(
      JSON.parse(json).map(
        ([number, parameters]) => run(numbered.get(number), parameters).rows,
      ),
    ),
  ).immediate,
  // Beginning with the first statement saves every transaction a trip between threads.
  inTransaction(sql, parameters) {
    if (!database.inTransaction) run("begin immediate", []);
    return run(sql, parameters);
  },
  end: (sql) => database.inTransaction && run(sql, []),
  close: () => void database.close(),
};

function answer([command, ...rest]) {
  try {
    return { result: COMMANDS[command](...rest) };
  } catch ({ message, code }) {
    return { error: { message, code } };
  }
}

parentPort.on("message", (requests) =>
  parentPort.postMessage(requests.map(answer)),
);
parentPort.postMessage("ready");
