/** The server's settings, read from the environment and checked before anything starts. */
import { resolve } from "node:path";
import { z } from "zod";

const settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  MEDIA_QUOTA_MB: z.coerce.number().positive().default(10_000),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info", "debug"])
    .default("warn"),
});

/** A fault in how the server was set up, which the operator can fix. */
export class SetupError extends Error {}

export function readConfig(env) {
  const given = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value !== ""),
  );
  const { success, data, error } = settings.safeParse(given);
  if (!success)
    throw new SetupError(`A setting is not valid.\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    redisUrl: data.REDIS_URL,
    publicOrigin: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    rateLimitScale: data.RATE_LIMIT_SCALE,
    mediaQuotaBytes: data.MEDIA_QUOTA_MB * 1024 * 1024,
    logLevel: data.LOG_LEVEL,
  };
}
