import { Refusal, tooFast } from "../errors.js";

const MAX_CONNECTIONS_PER_PERSON = 50;

export const busy = () =>
  new Refusal(503, "unavailable", "The server is busy. Try again in a moment.");

/** How many connections this node holds, in all and per person. */
export function createCapacity({ maxConnections, rateLimitScale }) {
  const countByUser = new Map();
  let total = 0;

  return {
    take(userId) {
      const count = countByUser.get(userId) ?? 0;
      if (total >= maxConnections) throw busy();
      if (count >= MAX_CONNECTIONS_PER_PERSON * rateLimitScale) throw tooFast();
      countByUser.set(userId, count + 1);
      total += 1;
    },

    release(userId) {
      const count = countByUser.get(userId) - 1;
      if (count > 0) countByUser.set(userId, count);
      else countByUser.delete(userId);
      total -= 1;
    },
  };
}
