/** The HTTP side: Fastify, set up so that an area only has to describe its routes. */
import cookie from "@fastify/cookie";
import formbody from "@fastify/formbody";
import Fastify from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";
import { HOUR, MINUTE } from "#protocol/limits";
import {
  notFound,
  parseOrRefuse,
  Refusal,
  signedOut,
  toRefusal,
} from "../errors.js";
import { sessionTokenOf } from "./credentials.js";
import { createDrain } from "./drain.js";
import {
  admitOnlyProxies,
  readCertificate,
  reloadCertificate,
} from "./encryption.js";
import { registerRateLimits } from "./rateLimits.js";
import { registerSecurityHeaders } from "./securityHeaders.js";
import { registerWebApp } from "./webApp.js";

const MAX_BODY_BYTES = 512 * 1024;
/** A request or download on which nothing moves for this long is dropped. */
const STALL_LIMIT = 2 * MINUTE;
/** Time enough for the largest upload on a slow link. */
const REQUEST_LIMIT = HOUR;

const FASTIFY_MESSAGES = {
  FST_ERR_CTP_BODY_TOO_LARGE: `That request is too large. The limit is ${MAX_BODY_BYTES / 1024} KB.`,
  FST_ERR_CTP_INVALID_JSON_BODY: "The request's body is not valid JSON.",
};

function sendError(error, request, reply) {
  const isBadRequest =
    !(error instanceof Refusal) &&
    error.statusCode >= 400 &&
    error.statusCode < 500;
  const refusal = isBadRequest
    ? new Refusal(
        error.statusCode,
        "invalid",
        FASTIFY_MESSAGES[error.code] ?? error.message,
      )
    : toRefusal(error, request.log);
  return reply.code(refusal.status).send({ error: refusal.toJSON() });
}

const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return { value: parseOrRefuse(schema, input ?? {}) };
    } catch (error) {
      // A malformed id in the path names nothing, like any other unknown id.
      return { error: httpPart === "params" ? notFound() : error };
    }
  };

/** `authenticate` turns a session token into `{ id, userId }`, or into nothing. */
export async function createHttp({ config, log, authenticate }) {
  const app = Fastify({
    loggerInstance: log,
    https: config.tls && readCertificate(config.tls),
    trustProxy: config.proxies,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: STALL_LIMIT,
    requestTimeout: REQUEST_LIMIT,
    forceCloseConnections: true,
    frameworkErrors: sendError,
  });
  if (config.proxies && !config.tls)
    admitOnlyProxies(app.server, config.proxies, log);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.decorateRequest("session", null);
  app.decorateRequest("userId", null);

  await app.register(cookie);
  await app.register(formbody);
  await registerSecurityHeaders(app);
  const drain = createDrain(app);
  const limits = await registerRateLimits(app, config);
  await registerWebApp(app);

  const identify = (isPublic) =>
    async function identifyCaller(request, reply) {
      reply.header("cache-control", "no-store");
      const token = sessionTokenOf(request, config);
      request.session = (token && (await authenticate(token))) || null;
      request.userId = request.session?.userId ?? null;
      if (!request.session && !isPublic) throw signedOut();
    };

  const routes = [];

  /**
   * Adds a route. It needs a session unless `isPublic`. `params`, `query`, `body` and `answer` are
   * zod schemas, and what `answer` does not name is never sent. `limit` is `{ max, per }` per caller.
   */
  function route(description) {
    const {
      method,
      url,
      summary,
      params,
      query,
      body,
      answer,
      isPublic,
      limit,
      options,
      handle,
    } = description;
    const parts = {
      summary,
      params,
      querystring: query,
      body,
      response: answer && { 200: answer },
    };
    routes.push(description);
    app.route({
      method,
      url,
      schema: Object.fromEntries(
        Object.entries(parts).filter(([, part]) => part),
      ),
      onRequest: [
        identify(isPublic),
        limit ? limits.create(`${method} ${url}`, limit) : limits.general,
      ],
      async handler(request, reply) {
        const result = await handle(request, reply);
        return result === undefined && !reply.sent
          ? reply.code(204).send()
          : result;
      },
      ...options,
    });
  }

  return {
    app,
    route,
    routes,
    createLimit: limits.create,
    drain,
    reloadCertificate: () => reloadCertificate(app.server, config.tls, log),
  };
}
