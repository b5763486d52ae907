/** The server's settings, read from the environment and checked before anything starts. */
import { join, resolve } from "node:path";
import { z } from "zod";

/** A fault in how the server was set up, which the operator can fix. */
export class SetupError extends Error {}

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i;

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(error)
    .refine((n) => Number.isInteger(n) && n >= min && n <= max, error);
};
const positiveNumber = () =>
  z.coerce.number("must be a number").positive("must be above 0");
const oneOf = (...words) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, `must be one of: ${words.join(", ")}`));
const address = (protocol, example) =>
  z.url({ protocol, abort: true, error: `must look like ${example}` });
const secureAddress = (example) =>
  address(/^https?$/, example).refine((url) => {
    const { protocol, hostname } = new URL(url);
    return protocol === "https:" || LOOPBACK.test(hostname);
  }, "must start with https://");
const listOf = (item) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(item));
const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must list addresses or ranges, such as 127.0.0.1,10.0.0.0/24",
);

/** Each description is the setting's line in `group-chat --help`. */
export const SETTINGS = {
  HOST: z.string().default("127.0.0.1").describe("the address to listen on"),
  PORT: wholeNumber(0, 65535).default(3000).describe("the port to listen on"),
  PUBLIC_URL: secureAddress("https://chat.example.org")
    .refine((url) => new URL(url).pathname === "/", "must have no path")
    .optional()
    .describe("the address that people open"),
  TLS_CERT_FILE: z
    .string()
    .optional()
    .describe("a PEM certificate chain, to serve HTTPS"),
  TLS_KEY_FILE: z.string().optional().describe("that certificate's key"),
  TRUST_PROXY: listOf(network)
    .optional()
    .describe("the addresses or ranges of a proxy that serves HTTPS"),
  DATA_DIR: z
    .string()
    .default("./data")
    .describe("where the database and media are kept"),
  MEDIA_DIR: z
    .string()
    .optional()
    .describe("the media folder, if not DATA_DIR/media; nodes share it"),
  MEDIA_QUOTA_MB: positiveNumber()
    .default(10_000)
    .describe("the media that one person may store"),
  DATABASE_URL: address(/^postgres(ql)?$/, "postgres://user:password@host/name")
    .optional()
    .describe("PostgreSQL, in place of SQLite"),
  REDIS_URL: address(/^rediss?$/, "redis://host:6379")
    .optional()
    .describe("Redis or Valkey, to run several nodes"),
  REDIS_PREFIX: z
    .string()
    .default("group-chat:")
    .describe("keeps apart installations that share a Redis"),
  SIGN_UP: oneOf("open", "invite")
    .default("open")
    .describe("who may create an account: open or invite"),
  OIDC_ISSUER: secureAddress("https://login.example.org")
    .optional()
    .describe("an OpenID Connect provider, in place of passwords"),
  OIDC_CLIENT_ID: z
    .string()
    .optional()
    .describe("this server's name at that provider"),
  OIDC_CLIENT_SECRET: z
    .string()
    .optional()
    .describe("its secret, unless it is a public client"),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(
        /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
        "must list fingerprints of 32 pairs, such as AB:CD:...",
      ),
  )
    .optional()
    .describe("lets your Android build open invite links"),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[\dA-Z]{10}$/, "must be 10 letters and digits")
    .optional()
    .describe("lets your iOS build open invite links"),
  MAX_CONNECTIONS: wholeNumber(1, 1_000_000)
    .default(20_000)
    .describe("the sockets that this node accepts"),
  RATE_LIMIT_SCALE: positiveNumber()
    .default(1)
    .describe("multiplies every rate limit"),
  LOG_LEVEL: oneOf("silent", "error", "warn", "info", "debug")
    .default("warn")
    .describe("silent, error, warn, info (each request) or debug"),
};

/** Settings that are of no use, or unsafe, without another. */
const NEEDS = [
  ["TLS_CERT_FILE", "TLS_KEY_FILE"],
  ["TLS_KEY_FILE", "TLS_CERT_FILE"],
  ["TRUST_PROXY", "PUBLIC_URL"],
  ["OIDC_ISSUER", "OIDC_CLIENT_ID"],
  ["OIDC_CLIENT_ID", "OIDC_ISSUER"],
];

/** Values are never repeated, since some are passwords. */
function parseSettings(env) {
  const given = Object.fromEntries(
    Object.keys(SETTINGS).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = z.object(SETTINGS).safeParse(given);
  const faults = new Set([
    ...(error?.issues ?? []).map(
      ({ path, message }) => `${path[0]} ${message}.`,
    ),
    ...NEEDS.filter(([one, other]) => given[one] && !given[other]).map(
      ([one, other]) =>
        `${one} needs ${other} too: ${SETTINGS[other].description}.`,
    ),
  ]);
  if (faults.size > 0) throw new SetupError([...faults].join("\n"));
  return data;
}

export function readConfig(env) {
  const settings = parseSettings(env);
  return {
    host: settings.HOST,
    port: settings.PORT,
    isLoopback: LOOPBACK.test(settings.HOST),
    publicOrigin: settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).origin,
    tls: settings.TLS_CERT_FILE && {
      certFile: settings.TLS_CERT_FILE,
      keyFile: settings.TLS_KEY_FILE,
    },
    proxies: settings.TRUST_PROXY,
    dataDir: resolve(settings.DATA_DIR),
    mediaDir: resolve(settings.MEDIA_DIR ?? join(settings.DATA_DIR, "media")),
    mediaQuotaBytes: settings.MEDIA_QUOTA_MB * 1024 * 1024,
    databaseUrl: settings.DATABASE_URL,
    redisUrl: settings.REDIS_URL,
    redisPrefix: settings.REDIS_PREFIX,
    needsInvite: settings.SIGN_UP === "invite",
    oidc: settings.OIDC_ISSUER && {
      issuer: settings.OIDC_ISSUER,
      clientId: settings.OIDC_CLIENT_ID,
      clientSecret: settings.OIDC_CLIENT_SECRET,
    },
    androidCertFingerprints: settings.ANDROID_CERT_SHA256,
    appleTeamId: settings.APPLE_TEAM_ID,
    maxConnections: settings.MAX_CONNECTIONS,
    rateLimitScale: settings.RATE_LIMIT_SCALE,
    logLevel: settings.LOG_LEVEL,
  };
}
