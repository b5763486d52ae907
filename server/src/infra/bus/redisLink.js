import { Redis } from "ioredis";
import { SECOND } from "#protocol/limits";
import { SetupError } from "../config.js";

const PING_INTERVAL = 5 * SECOND;
const SILENCE_LIMIT = 10 * SECOND;

/** A connection that returns by itself, and meanwhile fails commands at once instead of saving them up. */
export async function openRedisLink(url, log) {
  const link = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    autoResubscribe: false,
    socketTimeout: SILENCE_LIMIT,
    // After a failover, the same name leads to the new primary.
    reconnectOnError: ({ message }) => message.includes("READONLY"),
    retryStrategy: (attempt) => Math.min(attempt * 50, SECOND),
  });

  let problem;
  link.on("error", (error) => (problem = error));
  try {
    await link.connect();
  } catch (error) {
    link.disconnect();
    throw new SetupError(
      `Redis cannot be reached at REDIS_URL: ${(problem ?? error).message}`,
    );
  }

  const warn = () => log.warn("lost the connection to Redis");
  link.once("reconnecting", warn);
  link.on("ready", () => link.once("reconnecting", warn));

  // A link that died without closing only shows it when an answer is due.
  const pings = setInterval(() => link.ping().catch(() => {}), PING_INTERVAL);
  pings.unref();

  return {
    link,
    close() {
      clearInterval(pings);
      link.disconnect();
    },
  };
}
