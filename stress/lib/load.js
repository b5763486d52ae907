import { SECOND } from "#protocol/limits";

const TICK = 50;

/** Does `act(device, count)` at a steady rate, with each device in turn. Returns the function that stops it. */
export function keepDoing(devices, perSecond, act) {
  const startedAt = Date.now();
  let count = 0;
  const timer = setInterval(() => {
    const due = ((Date.now() - startedAt) * perSecond) / SECOND;
    for (; count < due; count++) {
      const device = devices[count % devices.length];
      if (!device.isGone && !device.isRemoved) act(device, count);
    }
  }, TICK);
  return () => clearInterval(timer);
}

/** Messages come in pairs, so that each author has more than one in flight whose order could be lost. */
export const keepChatting = (devices, perSecond = 200) =>
  keepDoing(devices, perSecond / 2, (device, count) => {
    device.say(`Message ${count}, first half`);
    device.say(`Message ${count}, second half`);
  });
