/** Opens what every area stands on. */
import { pino } from "pino";
import { z } from "zod";
import { openBus } from "./bus/index.js";
import { openDatabase } from "./database/index.js";
import { openFileStore } from "./fileStore.js";
import { demandEncryption } from "./http/encryption.js";
import { createHttp } from "./http/index.js";
import { createJobs } from "./jobs.js";
import { createSockets } from "./socket/index.js";

/** `onClose` collects what must be undone; `authenticate(db, token)` finds a session. */
export async function openInfra({
  config,
  clock,
  onClose,
  authenticate: findSession,
}) {
  const log = pino({ level: config.logLevel });
  const db = await openDatabase(config, log);
  onClose(() => db.destroy());
  const bus = await openBus({ config, clock, log });
  onClose(() => bus.close());

  const files = await openFileStore(config);
  const jobs = createJobs({ clock, log });
  const authenticate = (token) => findSession(db, token);
  const http = await createHttp({ config, log, authenticate });
  const sockets = createSockets({
    config,
    clock,
    log,
    jobs,
    http,
    authenticate,
  });

  http.route({
    method: "GET",
    url: "/health",
    summary: "Whether the server is ready",
    isPublic: true,
    answer: z.object({ status: z.literal("ok") }),
    async handle() {
      await db.selectNoFrom((eb) => eb.lit(1).as("one")).execute();
      return { status: "ok" };
    },
  });

  return {
    parts: { config, clock, log, db, bus, files, jobs, http, sockets },

    async listen() {
      demandEncryption(config);
      await http.app.listen({ port: config.port, host: config.host });
      return http.app.listeningOrigin;
    },

    /** Lets nothing new in, so that the areas can finish what they have. */
    async stopIntake() {
      sockets.close();
      await http.app.close();
      await jobs.close();
    },
  };
}
