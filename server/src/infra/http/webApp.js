/** Serves the built web app. Any page address that is not a route is one of the app's screens. */
import { fileURLToPath } from "node:url";
import serveStatic from "@fastify/static";
import { notFound } from "../errors.js";

const FOLDER = fileURLToPath(new URL("../../../../web", import.meta.url));
const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

export async function registerWebApp(app) {
  await app.register(serveStatic, {
    root: FOLDER,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        "cache-control",
        NAMED_BY_CONTENT.test(path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === "GET" && request.headers.accept?.includes("text/html");
    if (!wantsPage) throw notFound();
    return reply.sendFile("index.html");
  });
}
