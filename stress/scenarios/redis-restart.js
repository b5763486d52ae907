import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "#protocol/limits";
import { startCluster } from "../lib/installation.js";
import { withstand } from "../lib/withstand.js";

/** Redis is killed and returns empty. Meanwhile one node removes people whose sockets are on the other. */
export default async function redisRestart() {
  const cluster = await startCluster();
  await withstand(cluster, async ({ removeMembers, stir }) => {
    await cluster.redis.stop();
    stir();
    await removeMembers();
    await sleep(5 * SECOND);
    await cluster.redis.start();
  });
}
