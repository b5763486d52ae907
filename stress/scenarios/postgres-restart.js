import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "#protocol/limits";
import { startCluster } from "../lib/installation.js";
import { withstand } from "../lib/withstand.js";

/** PostgreSQL stops without a checkpoint, straight after some removals, and recovers from its log. */
export default async function postgresRestart() {
  const cluster = await startCluster();
  await withstand(cluster, async ({ removeMembers, stir }) => {
    await removeMembers();
    cluster.postgres.stop();
    stir();
    await sleep(5 * SECOND);
    cluster.postgres.start();
  });
}
