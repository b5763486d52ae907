/** A throwaway PostgreSQL on a free loopback port. */
import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { chownSync } from "node:fs";
import { join } from "node:path";
import pg from "pg";
import { findProgram } from "../../scripts/lib/programs.js";
import { atExit, freePort, temporaryFolder } from "./machine.js";

/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65534, gid: 65534 };

export async function startPostgres() {
  const folder = temporaryFolder();
  const data = join(folder, "data");
  const port = await freePort();
  const owner = process.getuid?.() === 0 ? NOBODY : {};
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);

  const run = (program, ...args) =>
    execFileSync(findProgram(program), ["-D", data, ...args], {
      ...owner,
      cwd: folder,
      stdio: "ignore",
    });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300`;
  let isRunning = false;

  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start() {
      run("pg_ctl", "-w", "-l", join(folder, "log"), "-o", options, "start");
      isRunning = true;
    },
    stop() {
      if (isRunning) run("pg_ctl", "-w", "-m", "immediate", "stop");
      isRunning = false;
    },
  };
  run(
    "initdb",
    "-U",
    "postgres",
    "-A",
    "trust",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync",
  );
  postgres.start();
  atExit(postgres.stop);
  return postgres;
}

/** Resolves to the address of a new, empty database on the server at `url`. */
export async function createDatabase(url) {
  const name = `test_${randomBytes(8).toString("hex")}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, url).href;
}
