import { LRUCache } from "lru-cache";
import { distinct } from "../infra/collections.js";
import * as queries from "./queries.js";

/** Finds the position of the message that a receipt names. Most name one that this node has just delivered. */
export function createLocator({ db, access }) {
  const recent = new LRUCache({ max: 10_000 });

  access.audience.events.on("delivered", ({ type, message }) => {
    if (type !== "message.new") return;
    const { id, channelId, position } = message;
    recent.set(id, { channelId, position });
  });

  return {
    /** Sets each receipt's `position`, and leaves out those whose channel has no such message. */
    async place(receipts) {
      const places = receipts.map(({ messageId }) => recent.peek(messageId));
      const unknown = receipts.filter((_, at) => !places[at]);
      const rows = await queries.listPositions(
        db,
        distinct(unknown.map(({ messageId }) => messageId)),
      );
      const stored = new Map(rows.map((row) => [row.id, row]));

      receipts.forEach((receipt, at) => {
        const place = places[at] ?? stored.get(receipt.messageId);
        if (place?.channelId === receipt.channelId)
          receipt.position = place.position;
      });
      return receipts.filter(({ position }) => position > 0);
    },
  };
}
