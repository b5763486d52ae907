import { MINUTE } from "#protocol/limits";
import { until } from "#testing";
import { checkMessages, secondsSince } from "../lib/checks.js";
import { startCluster, startEmbedded } from "../lib/installation.js";

const CROWD = { groupCount: 200, groupSize: 25 };

async function storm(name, installation) {
  const { nodes, groups, devices } = installation;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  // The app spreads its retries. These all come in the same instant, to nodes that have nothing cached.
  for (const device of devices) device.heldUntil = released;
  for (const node of nodes) await node.stop("SIGKILL");
  for (const node of nodes) await node.start();
  await until(() => devices.every(({ isOnline }) => !isOnline), "the drop");
  for (const device of devices) device.hereCount = null;
  for (const group of groups) group.devices[0].say("Is everyone back?");

  const startedAt = Date.now();
  release();
  const isServed = ({ isOnline, hereCount, messages }) =>
    isOnline && hereCount !== null && messages.length === 2;
  await until(
    () => devices.every(isServed),
    "everyone to be served",
    3 * MINUTE,
  );
  console.log(
    `${name}: ${devices.length} clients had a socket, their cards and a new message after ${secondsSince(startedAt)} s.`,
  );

  await checkMessages(installation);
  for (const device of devices) device.vanish();
  for (const node of nodes) await node.stop();
}

export default async function reconnectStorm() {
  await storm("One node on SQLite", await startEmbedded(CROWD));
  await storm("Two nodes on PostgreSQL", await startCluster(CROWD));
}
