import { startCluster } from "../lib/installation.js";
import { withstand } from "../lib/withstand.js";

/** One of two nodes is killed and never returns. Some of its people are not seen again either. */
export default async function nodeKilled() {
  const cluster = await startCluster();
  await withstand(cluster, async ({ removeMembers, stir }) => {
    await cluster.nodes[1].stop("SIGKILL");
    stir();
    await removeMembers();
  });
}
