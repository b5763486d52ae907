/** Several nodes of one installation in this process: one database, one Redis and one clock. */
import { createTestClock } from "./clock.js";
import { startRedis } from "./redis.js";
import { newSettings, startServer } from "./server.js";

/** Each node is a `startServer()` that can also `die()`. People reach any with `person.connect(node.url)`. */
export async function startNodes(
  count,
  { clock = createTestClock(), ...overrides } = {},
) {
  const redis = await startRedis();
  const settings = await newSettings({ REDIS_URL: redis.url, ...overrides });
  const nodes = [];

  while (nodes.length < count) {
    const node = await startServer({ settings, clock });
    // With its bus closed first, it tells the others nothing and gives back no lease.
    node.die = () => node.parts.bus.close().then(node.stop);
    nodes.push(node);
  }

  async function stop() {
    for (const node of nodes) await node.stop();
    await redis.stop();
  }

  return { nodes, redis, clock, stop };
}
