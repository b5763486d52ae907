import { LRUCache } from "lru-cache";
import { distinct } from "../infra/collections.js";
import * as queries from "./queries.js";

/** Finds the channel and position of messages. Most receipts name one that this node has just stored. */
export function createLocator({ db }) {
  const recent = new LRUCache({ max: 10_000 });

  return {
    remember: ({ id, channelId, position }) =>
      void recent.set(id, { channelId, position }),

    /** A map by id, without those that do not exist. */
    async locate(messageIds) {
      const found = new Map();
      const unknown = [];
      for (const id of distinct(messageIds)) {
        if (recent.has(id)) found.set(id, recent.peek(id));
        else unknown.push(id);
      }
      for (const row of await queries.listPositions(db, unknown))
        found.set(row.id, row);
      return found;
    },
  };
}
