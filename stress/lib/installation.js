/** Real server processes on loopback, with people and groups already in them. */
import { newSettings, startProcess, startServer, until } from "#testing";
import { makePeople } from "../../bench/lib/stage.js";
import { startPostgres } from "../../server/testing/postgres.js";
import { startRedis } from "../../server/testing/redis.js";
import { Device } from "./Device.js";

/** An outage would print an error for every send that it fails. Run with LOG_LEVEL=warn to see them. */
const { LOG_LEVEL = "silent" } = process.env;

async function populate(settings, { groupCount, groupSize }) {
  const builder = await startServer({
    settings: { ...settings, RATE_LIMIT_SCALE: "10000" },
  });
  const groups = [];
  while (groups.length < groupCount) {
    const people = await makePeople(builder, groupSize);
    const group = await people[0].makeGroup(people.slice(1));
    const first = await people[0].post(group.channelId, "Welcome");
    groups.push({ ...group, people, firstMessageId: first.id });
  }
  await builder.stop();
  return groups;
}

/** Each group's `devices` start on the nodes in turn, and the first is its owner's. */
async function install(
  { nodeCount, command, groupCount = 4, groupSize = 10 },
  overrides,
) {
  const settings = await newSettings({ LOG_LEVEL, ...overrides });
  const groups = await populate(settings, { groupCount, groupSize });
  const nodes = [];
  while (nodes.length < nodeCount)
    nodes.push(await startProcess(settings, command));

  const urlsFrom = (first) =>
    nodes.map((_, step) => nodes[(first + step) % nodeCount].url);
  for (const group of groups) {
    group.devices = group.people.map(
      (person, index) => new Device(person, group, urlsFrom(index)),
    );
    await until(
      () => group.devices.every(({ isOnline }) => isOnline),
      "the first connections",
    );
  }
  return {
    settings,
    nodes,
    groups,
    devices: groups.flatMap(({ devices }) => devices),
  };
}

/** One process on SQLite: the default. */
export const startEmbedded = ({ settings, ...options } = {}) =>
  install({ nodeCount: 1, ...options }, settings);

export async function startCluster(options) {
  const [postgres, redis] = [await startPostgres(), await startRedis()];
  const installation = await install(
    { nodeCount: 2, ...options },
    { DATABASE_URL: postgres.url, REDIS_URL: redis.url },
  );
  return { ...installation, postgres, redis };
}
