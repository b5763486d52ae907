import { EventEmitter } from "node:events";
import { newId } from "../ids.js";

function createLeases({ nodeId, clock }) {
  const deadlines = new Map();

  return {
    async claim(key, ms) {
      deadlines.set(key, clock.now() + ms);
      return nodeId;
    },
    holderOf: async (key) => (deadlines.get(key) > clock.now() ? nodeId : null),
    release: async (key) => void deadlines.delete(key),
  };
}

/** The bus of a single node, which loses nothing. */
export function createLocalBus({ clock }) {
  const nodeId = newId();
  const topics = new EventEmitter().setMaxListeners(0);

  return {
    nodeId,
    leases: createLeases({ nodeId, clock }),

    publish(topic, payload) {
      topics.emit(topic, payload);
    },

    async subscribe(topic, listener) {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },

    countOthers: async () => 0,
    onBreak() {},

    async close() {
      topics.removeAllListeners();
    },
  };
}
