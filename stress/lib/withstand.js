import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "#protocol/limits";
import {
  checkMessages,
  checkPresence,
  checkVoice,
  removeMember,
} from "./checks.js";
import { keepChatting } from "./load.js";

const CALM = 2 * SECOND;

/**
 * Runs `fault({ removeMembers, stir })` while people chat, look and sit in voice, then checks everything.
 * The fault calls those two at its worst moment; `stir` has people arrive, leave and vanish.
 */
export async function withstand(installation, fault) {
  const { groups, devices } = installation;
  for (const group of groups) {
    for (const device of group.devices.slice(0, 6)) device.look(true);
    for (const device of group.devices.slice(0, 2)) device.setInVoice(true);
  }
  await checkPresence(installation, Date.now());
  const stopChatting = keepChatting(devices);
  await sleep(CALM);

  const removals = [];
  await fault({
    async removeMembers() {
      for (const group of groups)
        removals.push(await removeMember(group, group.devices[9]));
    },
    stir() {
      for (const { devices: members } of groups) {
        members[3].look(false);
        members[7].look(true);
        members[5].vanish();
      }
    },
  });
  const endedAt = Date.now();

  await Promise.all([
    checkVoice(installation, endedAt),
    checkPresence(installation, endedAt),
    sleep(CALM).then(stopChatting),
  ]);
  await checkMessages(installation);
  for (const checkRemoved of removals) await checkRemoved();
  console.log(`${removals.length} removed members kept no access.`);
}
