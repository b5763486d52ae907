/** The bus of many nodes. A node hears itself directly, so its own people carry on while Redis is away. */
import { EventEmitter } from "node:events";
import { deserialize, serialize } from "node:v8";
import { newId } from "../ids.js";
import { createRedisLeases } from "./redisLeases.js";
import { openRedisLink } from "./redisLink.js";

/** Tells every node, the sender too, that a link is back: until the last one is, a question or its answer can be lost. */
const BREAK_TOPIC = "bus:break";

/** A command fails when its link is down, and the break that follows makes up for it. */
const leaveToBreak = () => {};

export async function openRedisBus({ config, clock, log }) {
  const { redisUrl: url, redisPrefix } = config;
  const outgoing = await openRedisLink(url, log);
  const incoming = await openRedisLink(url, log).catch((error) => {
    outgoing.close();
    throw error;
  });
  const nodeId = newId();
  // Redis shares its channels among all its databases.
  const prefix = `${redisPrefix}${outgoing.link.options.db}:`;
  const topics = new EventEmitter().setMaxListeners(0);
  const subscriptions = new Map();
  const breakListeners = [];

  function publish(topic, payload) {
    // Sent first, so that whatever a listener publishes in answer follows it everywhere.
    outgoing.link
      .publish(prefix + topic, serialize([nodeId, payload]))
      .catch(leaveToBreak);
    topics.emit(topic, payload);
  }

  const listenTo = (topic) =>
    incoming.link.subscribe(prefix + topic).catch(leaveToBreak);

  async function subscribe(topic, listener) {
    topics.on(topic, listener);
    if (!subscriptions.has(topic)) subscriptions.set(topic, listenTo(topic));
    await subscriptions.get(topic);

    return () => {
      if (topics.off(topic, listener).listenerCount(topic) > 0) return;
      subscriptions.delete(topic);
      incoming.link.unsubscribe(prefix + topic).catch(leaveToBreak);
    };
  }

  function reportBreak() {
    for (const listener of breakListeners)
      Promise.resolve()
        .then(listener)
        .catch((error) => log.error({ err: error }, "could not catch up"));
  }

  incoming.link.on("messageBuffer", (channel, bytes) => {
    try {
      const [senderId, payload] = deserialize(bytes);
      if (senderId !== nodeId)
        topics.emit(channel.toString().slice(prefix.length), payload);
    } catch (error) {
      log.error({ err: error }, "could not handle an event from the bus");
    }
  });
  incoming.link.on("ready", async () => {
    await Promise.all(Array.from(subscriptions.keys(), listenTo));
    publish(BREAK_TOPIC);
  });
  outgoing.link.on("ready", () => publish(BREAK_TOPIC));
  await subscribe(BREAK_TOPIC, reportBreak);

  return {
    nodeId,
    leases: createRedisLeases({ link: outgoing.link, prefix, nodeId, clock }),
    subscribe,
    publish,

    countOthers: (topic) =>
      outgoing.link.pubsub("NUMSUB", prefix + topic).then(
        ([, count]) => Math.max(0, count - 1),
        () => 0,
      ),

    onBreak: (listener) => void breakListeners.push(listener),

    async close() {
      topics.removeAllListeners();
      incoming.close();
      outgoing.close();
    },
  };
}
