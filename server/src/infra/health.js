import { z } from "zod";
import { pingDatabase } from "./database/index.js";
import { Refusal } from "./errors.js";

/** For `catch`: turns any failure into a refusal that names what is missing. */
const lacking = (what) => () => {
  throw new Refusal(503, "unavailable", `The server cannot reach ${what}.`);
};

export function addHealthRoute({ db, bus, http }) {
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
      await pingDatabase(db).catch(lacking("its database"));
      await bus.leases.holderOf("health").catch(lacking("Redis"));
      return { status: "ok" };
    },
  });
}
