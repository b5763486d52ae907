import { z } from "zod";
import { pingDatabase } from "./database/index.js";
import { Refusal } from "./errors.js";

const unreachable = (what) =>
  new Refusal(503, "unavailable", `The server cannot reach its ${what}.`);

export function addHealthRoute({ db, http }) {
  http.route({
    method: "GET",
    url: "/health",
    summary: "Whether the server is ready; 503 says what it lacks",
    isPublic: true,
    answer: z.object({ status: z.literal("ok") }),
    // Balancers ask often and from one address, so it is neither limited nor logged.
    options: { onRequest: [], logLevel: "warn" },
    async handle(request, reply) {
      reply.header("cache-control", "no-store");
      await pingDatabase(db).catch(() =>
        Promise.reject(unreachable("database")),
      );
      return { status: "ok" };
    },
  });
}
