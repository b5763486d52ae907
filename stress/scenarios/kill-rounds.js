import { setTimeout as sleep } from "node:timers/promises";
import { until } from "#testing";
import { startEmbedded } from "../lib/installation.js";
import { withstand } from "../lib/withstand.js";

const ROUNDS = 20;

/** The default server is killed again and again, each time at another point of its catching up. */
export default async function killRounds() {
  const installation = await startEmbedded();
  const {
    nodes: [server],
    devices,
  } = installation;
  await withstand(installation, async ({ removeMembers, stir }) => {
    for (let round = 1; round <= ROUNDS; round++) {
      await until(
        () => devices.some(({ isOnline }) => isOnline),
        "a reconnection",
      );
      await sleep(round * 50);
      if (round === ROUNDS / 2) await removeMembers();
      await server.stop("SIGKILL");
      if (round === ROUNDS) stir();
      await server.start();
    }
  });
}
