import assert from "node:assert/strict";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { MINUTE } from "#protocol/limits";
import { median } from "../../bench/lib/measure.js";
import { BIN } from "../../server/testing/process.js";
import { frameOf } from "../../server/testing/voice.js";
import { checkMessages } from "../lib/checks.js";
import { startCluster, startEmbedded } from "../lib/installation.js";
import { keepChatting, keepDoing } from "../lib/load.js";

const MINUTES = 10;
const SAMPLES_A_MINUTE = 4;
const MIB = 2 ** 20;

/** From the third minute, when code is compiled and caches are warm, to the last. */
const ALLOWED_GROWTH = { live: 0.1, resident: 0.25 };

const PROBE = fileURLToPath(new URL("../lib/memoryProbe.js", import.meta.url));
const OPTIONS = {
  groupCount: 10,
  command: [process.execPath, "--expose-gc", "--import", PROBE, BIN],
};

async function measure({ child }) {
  const [answer] = await Promise.all([
    once(child, "message"),
    child.send("measure"),
  ]);
  const { heapUsed, external, rss } = answer[0];
  return { live: (heapUsed + external) / MIB, resident: rss / MIB };
}

/** Everything that makes and frees memory: messages, typing, presence, voice and reconnections. */
function keepBusy({ devices }) {
  const stops = [
    keepChatting(devices, 20),
    keepDoing(devices, 5, (device) =>
      device.emit("typing", { channelId: device.group.channelId }),
    ),
    keepDoing(devices, 5, (device) => device.look(!device.isLooking)),
    keepDoing(devices, 2, (device) => device.setInVoice(!device.isInVoice)),
    keepDoing(devices, 3, (device) => device.socket.terminate()),
    keepDoing(devices, 50, ({ isOnline, isInVoice, socket }, count) => {
      if (isOnline && isInVoice)
        socket.send(frameOf({ sequence: count % 2 ** 16 }));
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

async function watch(name, node) {
  const samples = [];
  while (samples.length < MINUTES * SAMPLES_A_MINUTE) {
    await sleep(MINUTE / SAMPLES_A_MINUTE);
    samples.push(await measure(node));
  }
  return Object.entries(ALLOWED_GROWTH).map(([kind, allowed]) => {
    const byMinute = Array.from({ length: MINUTES }, (_, minute) =>
      median(
        samples
          .slice(minute * SAMPLES_A_MINUTE)
          .slice(0, SAMPLES_A_MINUTE)
          .map((one) => one[kind]),
      ),
    );
    console.log(
      `${name}, ${kind} MiB by minute: ${byMinute.map((mib) => mib.toFixed(1)).join(" ")}`,
    );
    return byMinute.at(-1) <= byMinute[2] * (1 + allowed);
  });
}

export default async function soak() {
  const [embedded, cluster] = [
    await startEmbedded(OPTIONS),
    await startCluster(OPTIONS),
  ];
  const stops = [embedded, cluster].map(keepBusy);
  const areFlat = await Promise.all([
    watch("One node on SQLite", embedded.nodes[0]),
    ...cluster.nodes.map((node, index) =>
      watch(`Node ${index + 1} on PostgreSQL`, node),
    ),
  ]);
  for (const stop of stops) stop();
  assert.ok(areFlat.flat().every(Boolean), "Memory grew.");
  for (const installation of [embedded, cluster])
    await checkMessages(installation);
}
