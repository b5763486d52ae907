/** Whatever a route or a timed job asks of the database must be found by an index, on either engine. */
import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { CompiledQuery, DefaultQueryExecutor, sql } from "kysely";
import { DAY } from "#protocol/limits";
import { useServer } from "#testing";
import { callFor, ROUTES } from "../../testing/everyRoute.js";
import { createScene } from "../../testing/roleScene.js";

/** What may be read whole. */
const EXCUSED = [
  // Rows that last minutes or hours.
  /from "(providerTokens|erasures|deletedChannels|lamps)"/,
  // A moderator's search for any part of a name, and the operator's for a username.
  /from "(users|groups)" .*("searchName" like|"username" =)/,
  // The scene's own look for its report.
  /^select "id" from "reports" order/,
  // SQLite lists checks of foreign keys that it makes only after a violation.
  /^insert into "users"/,
];

const explain = async (tx, command, query) =>
  (
    await tx.executeQuery(
      CompiledQuery.raw(`${command} ${query.sql}`, query.parameters),
    )
  ).rows;

/** Each resolves to the names of what a query reads from end to end. */
const SCANS = {
  async sqlite(tx, query) {
    const steps = await explain(tx, "explain query plan", query);
    return steps.map(({ detail }) => /^SCAN (\w+)/.exec(detail)?.[1]);
  },
  async postgres(tx, query) {
    // On tables this small, it would otherwise pass over every index.
    await sql`set local enable_seqscan = off`.execute(tx);
    const steps = await explain(tx, "explain", query);
    return steps.map(
      (step) => /Seq Scan on "?(\w+)/.exec(step["QUERY PLAN"])?.[1],
    );
  },
};

describe("query plans", () => {
  const server = useServer({ RATE_LIMIT_SCALE: "100" });

  async function callEverything() {
    const sharedScene = await createScene(server);
    for (const [
      route,
      [[standing = "owner"], { spends } = {}],
    ] of Object.entries(ROUTES)) {
      const scene = spends ? await createScene(server) : sharedScene;
      const person = scene[standing];
      await person.attempt(...(await callFor(route, scene, person)));
    }
    server.clock.advance(DAY);
    await sharedScene.member.call("DELETE", "/me?withContent=true");
    await server.parts.jobs.close();
  }

  it("read no whole table", async ({ mock }) => {
    const { db, config } = server.parts;
    const spy = mock.method(
      DefaultQueryExecutor.prototype,
      "executeQuery",
    ).mock;
    await callEverything();
    const queries = new Map(
      spy.calls
        .map(({ arguments: [query] }) => [query.sql, query])
        .filter(([text]) => !EXCUSED.some((pattern) => pattern.test(text))),
    );
    assert.ok(queries.size > 100);

    const tables = (await db.introspection.getTables()).map(({ name }) => name);
    const findScans = config.databaseUrl ? SCANS.postgres : SCANS.sqlite;
    const faults = [];
    await db.transaction().execute(async (tx) => {
      for (const query of queries.values())
        for (const name of await findScans(tx, query))
          if (tables.includes(name)) faults.push(`${name} in: ${query.sql}`);
    });
    assert.deepEqual(faults, []);
  });
});
