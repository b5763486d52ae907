/** How a session token travels: as a bearer header from phones, and as a cookie from browsers. */
import { fastifyCookie } from "@fastify/cookie";
import { DAY, SECOND } from "#protocol/limits";
import { forbidden } from "../errors.js";

const COOKIE = "group_chat_session";
const LONGEST_COOKIE_LIFE = (400 * DAY) / SECOND;

/** The address by which the caller reached this server. */
export const originOf = (request, config) =>
  config.publicOrigin ?? `${request.protocol}://${request.host}`;

/** A browser sends our cookie for any page that asks, so whatever acts on it must come from our own. */
export function demandOwnOrigin({ headers: { origin = "", host } }, config) {
  const isOwn =
    origin === config.publicOrigin ||
    (URL.canParse(origin) && new URL(origin).host === host);
  if (!isOwn) throw forbidden("That request came from another site.");
}

/** Takes a Fastify request, or the bare request of a socket's handshake. */
export function sessionTokenOf(request, config) {
  const { authorization, cookie, upgrade } = request.headers;
  if (authorization) return /^Bearer (\S+)$/i.exec(authorization)?.[1];

  const token = cookie && fastifyCookie.parse(cookie)[COOKIE];
  const onlyReads = !upgrade && ["GET", "HEAD"].includes(request.method);
  if (token && !onlyReads) demandOwnOrigin(request, config);
  return token;
}

/** Hidden from scripts, and never sent unencrypted by a site that has HTTPS. */
export const cookieOptions = (request, config) => ({
  httpOnly: true,
  sameSite: "lax",
  secure: originOf(request, config).startsWith("https:"),
});

export function setSessionCookie(reply, token, config) {
  reply.setCookie(COOKIE, token, {
    ...cookieOptions(reply.request, config),
    path: "/",
    maxAge: LONGEST_COOKIE_LIFE,
  });
}

/** Photos and videos that the browser has cached go with the cookie. */
export const clearSessionCookie = (reply) =>
  void reply
    .clearCookie(COOKIE, { path: "/" })
    .header("clear-site-data", '"cache"');
