/** Builds the parts and hands them to the areas. */
import * as access from "./access/index.js";
import * as accounts from "./accounts/index.js";
import * as channels from "./channels/index.js";
import * as flows from "./flows/index.js";
import * as groups from "./groups/index.js";
import { systemClock } from "./infra/clock.js";
import { openInfra } from "./infra/index.js";
import * as messages from "./messages/index.js";

/** Lowest first. Each area is handed the ones before it, and hears from them through their `events`. */
const AREAS = { access, accounts, groups, channels, messages, flows };

/** A server that is built but takes no connections until `listen()`, which resolves to its address. */
export async function createServer({ config, clock = systemClock }) {
  const closers = [];
  const onClose = (closer) => closers.push(closer);

  async function close() {
    while (closers.length > 0) await closers.pop()();
  }

  try {
    const { parts, listen, stopIntake } = await openInfra({
      config,
      clock,
      onClose,
      authenticate: accounts.authenticate,
    });
    for (const [name, area] of Object.entries(AREAS)) {
      parts[name] = await area.setUp({ ...parts });
      onClose(() => parts[name].close?.());
    }
    onClose(stopIntake);
    return { parts, listen, close };
  } catch (error) {
    await close();
    throw error;
  }
}
