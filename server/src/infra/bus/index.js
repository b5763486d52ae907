/**
 * Carries events between nodes, and lends out leases. Both sides offer:
 *
 * - `nodeId`, new with every start.
 * - `publish(topic, payload)`: this node's listeners hear it before the call returns, and other nodes' in
 *   the order of publishing. A payload is plain data or Buffers, and listeners must not change it.
 * - `subscribe(topic, listener)`: resolves, once events are flowing, to the function that unsubscribes.
 * - `countOthers(topic)`: resolves to how many other nodes can be heard to share a subscription.
 * - `onBreak(listener)`: the bus may lose events, and calls this once it works again.
 * - `leases.claim(key, ms)`: takes a free lease or renews this node's own, and resolves to the holder's id.
 * - `leases.holderOf(key)` and `leases.release(key)`. Lease calls fail while Redis is out of reach.
 */
import { createLocalBus } from "./localBus.js";

export async function openBus({ config, clock, log }) {
  if (!config.redisUrl) return createLocalBus({ clock });
  const { openRedisBus } = await import("./redisBus.js");
  return openRedisBus({ config, clock, log });
}
