import { EventEmitter } from "node:events";

/** The bus of a single node. Payloads are handed over as they are, so listeners must not change them. */
export function createLocalBus() {
  const topics = new EventEmitter().setMaxListeners(0);

  return {
    publish(topic, payload) {
      topics.emit(topic, payload);
    },

    /** Resolves, once events are flowing, to the function that unsubscribes. */
    async subscribe(topic, listener) {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },

    onBreak() {},

    async close() {
      topics.removeAllListeners();
    },
  };
}
