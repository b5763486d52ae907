/** Opens what every area stands on. */
import { SECOND } from "#protocol/limits";
import { openBus } from "./bus/index.js";
import { openDatabase } from "./database/index.js";
import { openFileStore } from "./fileStore.js";
import { addHealthRoute } from "./health.js";
import { createHttp } from "./http/index.js";
import { createJobs } from "./jobs.js";
import { createLog } from "./log.js";
import { createSockets } from "./socket/index.js";

/** How long a stopping server waits for work in progress. */
const DRAIN_LIMIT = 10 * SECOND;

/** After a restart everyone knocks at once, and whoever finds this queue full waits seconds to try again. */
const LISTEN_BACKLOG = 4096;

/** `onClose` collects what must be undone; `authenticate(db, token)` finds a session. */
export async function openInfra({
  config,
  clock,
  onClose,
  authenticate: findSession,
}) {
  const log = createLog(config);
  const db = await openDatabase(config, log);
  onClose(() => db.destroy());
  const bus = await openBus({ config, clock, log });
  onClose(() => bus.close());

  const files = await openFileStore(config);
  const jobs = createJobs({ db, clock, log });
  onClose(() => jobs.close());
  const authenticate = (token) => findSession(db, token);
  const http = await createHttp({ config, log, authenticate });
  onClose(() => http.app.close());
  const sockets = createSockets({
    config,
    clock,
    log,
    jobs,
    http,
    authenticate,
  });

  addHealthRoute({ db, bus, http });

  return {
    parts: { config, clock, log, db, bus, files, jobs, http, sockets },

    async listen() {
      await http.app.listen({
        port: config.port,
        host: config.host,
        backlog: LISTEN_BACKLOG,
      });
      return http.app.listeningOrigin;
    },

    /** Lets nothing new in and answers what is in progress, so that the areas can then finish what they have. */
    async stopIntake() {
      let stopWaiting;
      await Promise.race([
        Promise.all([http.drain(), sockets.drain()]),
        new Promise(
          (giveUp) => (stopWaiting = clock.after(DRAIN_LIMIT, giveUp)),
        ),
      ]);
      stopWaiting();
      sockets.close();
      await http.app.close();
      await jobs.close();
    },
  };
}
