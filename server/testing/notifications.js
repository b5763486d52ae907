import { HOUR } from "#protocol/limits";

/** A socket of a registered device, which therefore gets pushes. */
export async function connectDevice(person, url) {
  await person.call("POST", "/devices", { pushToken: "t", platform: "web" });
  return person.connect(url);
}

/** Moves a server's clock on to the next time that it is `hour` o'clock in UTC. */
export function advanceToHour({ clock }, hour) {
  const due = new Date(clock.now()).setUTCHours(hour, 0, 0, 0);
  clock.advance(due - clock.now() + (due > clock.now() ? 0 : 24 * HOUR));
}
