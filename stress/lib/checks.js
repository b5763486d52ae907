/** What must hold after any fault. */
import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { MAX_PAGE_SIZE, SECOND } from "#protocol/limits";
import { until } from "#testing";
import { frameOf } from "../../server/testing/voice.js";

const PRESENCE_HEALS_WITHIN = 35 * SECOND;
const PATIENCE = 60 * SECOND;

export const secondsSince = (time) => ((Date.now() - time) / SECOND).toFixed(1);

const remaining = (devices) =>
  devices.filter(({ isGone, isRemoved }) => !isGone && !isRemoved);

async function storedIn({ channelId, devices: [owner] }) {
  const stored = [];
  while (stored[0]?.position !== 1) {
    const before = stored.length > 0 ? `&before=${stored[0].id}` : "";
    const { body } = await owner.call(
      "GET",
      `/channels/${channelId}/messages?limit=${MAX_PAGE_SIZE}${before}`,
    );
    stored.unshift(...body.items);
  }
  return stored;
}

function checkSends({ sent }, stored) {
  const positions = new Map(stored.map(({ id, position }) => [id, position]));
  const acknowledged = sent.filter(({ messageId }) => messageId);
  for (const { messageId, text } of acknowledged)
    assert.equal(
      stored[positions.get(messageId) - 1]?.text,
      text,
      "An acknowledged message is lost.",
    );

  // One that was shown as failed takes its place when it is retried.
  const order = acknowledged
    .filter(({ wasRefused }) => !wasRefused)
    .map(({ messageId }) => positions.get(messageId));
  assert.deepEqual(
    order,
    order.toSorted((a, b) => a - b),
    "Messages are out of order.",
  );
}

async function checkGroup(group) {
  const stored = await storedIn(group);
  assert.equal(stored.at(-1).position, stored.length, "Positions have a gap.");
  assert.equal(
    new Set(stored.map(({ text }) => text)).size,
    stored.length,
    "A message is doubled.",
  );
  for (const device of group.devices) checkSends(device, stored);

  const ids = stored.map(({ id }) => id);
  for (const device of remaining(group.devices))
    await until(
      () => isDeepStrictEqual(device.messages, ids),
      "every device to catch up",
      PATIENCE,
    );
}

/** Retries what failed, as a person would, and compares every device with what is stored. */
export async function checkMessages({ groups, devices }) {
  const isSettled = ({ isOnline, hasUnanswered }) => isOnline && !hasUnanswered;
  const settle = () =>
    until(() => remaining(devices).every(isSettled), "every answer", PATIENCE);
  const unsentBy = ({ sent }) => sent.filter(({ messageId }) => !messageId);

  await settle();
  const failedCount = remaining(devices).flatMap(unsentBy).length;
  for (const device of remaining(devices))
    for (const send of unsentBy(device)) device.retry(send);
  await settle();
  assert.deepEqual(remaining(devices).flatMap(unsentBy), [], "A retry failed.");

  for (const group of groups) await checkGroup(group);
  const count = devices
    .flatMap(({ sent }) => sent)
    .filter(({ messageId }) => messageId).length;
  console.log(
    `${count} messages acknowledged (${failedCount} on a retry): none lost, doubled or reordered.`,
  );
}

/** Has the owner remove someone, and resolves to the check that they kept nothing. */
export async function removeMember(group, device) {
  const [owner] = group.devices;
  const messagesPath = `/channels/${group.channelId}/messages`;
  const succeed = (method, path) =>
    until(async () => {
      const answer = await owner.call(method, path).catch(() => null);
      return answer?.status < 300 && answer;
    }, `${method} ${path}`);

  device.isRemoved = true;
  await succeed("DELETE", `/groups/${group.id}/members/${device.person.id}`);
  const [last] = (await succeed("GET", `${messagesPath}?limit=1`)).body.items;

  return async function checkRemoved() {
    await until(() => device.isOnline, "the removed member's link", PATIENCE);
    device.say("Am I still in?");
    await until(() => !device.hasUnanswered, "the removed member's answer");
    assert.equal(
      device.sent.at(-1).messageId,
      undefined,
      "A removed member could send.",
    );
    assert.equal((await device.call("GET", messagesPath)).status, 404);
    assert.ok(
      owner.messages.length > last.position,
      "Nothing was said after the removal.",
    );
    assert.ok(
      !(device.newestPushed > last.position),
      "A removed member got a later message.",
    );
  };
}

/** Every card shows the people who are really there, within the limit from `since`. */
export async function checkPresence({ groups }, since) {
  function isRight({ devices }) {
    const here = remaining(devices).filter(({ isLooking }) => isLooking);
    return remaining(devices).every(
      ({ hereCount, isLooking }) =>
        hereCount === here.length - Number(isLooking),
    );
  }
  await until(
    () => groups.every(isRight),
    "presence to heal",
    since + PRESENCE_HEALS_WITHIN - Date.now(),
  );
  console.log(`Presence was right after ${secondsSince(since)} s.`);
}

/** In each group's room, everyone is heard by all the others. */
export async function checkVoice({ groups }, since) {
  let sequence = 0;
  async function checkRoom({ devices }) {
    const seated = remaining(devices).filter(({ isInVoice }) => isInVoice);
    for (const talker of seated) {
      const listeners = seated.filter((device) => device !== talker);
      for (const listener of listeners) listener.framesHeard = 0;
      await until(
        () => {
          if (talker.isOnline)
            talker.socket.send(frameOf({ sequence: sequence++ % 2 ** 16 }));
          return listeners.every(({ framesHeard }) => framesHeard > 0);
        },
        "voice to return",
        PATIENCE,
      );
    }
  }
  await Promise.all(groups.map(checkRoom));
  console.log(`Voice was heard after ${secondsSince(since)} s.`);
}
