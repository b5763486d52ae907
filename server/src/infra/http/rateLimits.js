import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { MINUTE, SECOND } from "#protocol/limits";
import { tooFast } from "../errors.js";

const GENERAL_LIMIT = { max: 3000, per: MINUTE };

/** One home has a whole range of IPv6 addresses, which count as one. */
export const byAddress = ({ ip = "" }) => normalizeIP(ip);

const byCaller = (request) => request.userId ?? byAddress(request);

/** Counts that every node shares. While Redis is away requests pass uncounted, rather than wait or fail. */
async function sharedCounts(app, { redisUrl, redisPrefix }) {
  const { Redis } = await import("ioredis");
  const redis = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: SECOND,
  });
  // The bus reports the same outage.
  redis.on("error", () => {});
  app.addHook("onClose", async () => redis.disconnect());
  // A handshake that outlasts the timeout is tried again, and is no reason not to start.
  await redis.connect().catch(() => {});
  return { redis, nameSpace: `${redisPrefix}rate:`, skipOnError: true };
}

export async function registerRateLimits(app, config) {
  await app.register(rateLimit, {
    global: false,
    ...(config.redisUrl && (await sharedCounts(app, config))),
  });

  /** A check that refuses a request once its key has been seen `max` times within `per`. */
  function create(name, { max, per, keyOf = byCaller }) {
    const count = app.createRateLimit({
      max: Math.ceil(max * config.rateLimitScale),
      timeWindow: per,
      keyGenerator: (request) => `${name}:${keyOf(request)}`,
    });
    return async (request, reply) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      reply.header("retry-after", ttlInSeconds);
      throw tooFast();
    };
  }

  return { create, general: create("general", GENERAL_LIMIT) };
}
