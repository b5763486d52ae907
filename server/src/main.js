/** Builds the parts and hands them to the areas. */
import * as access from "./access/index.js";
import * as accounts from "./accounts/index.js";
import * as channels from "./channels/index.js";
import * as moderatorConsole from "./console/index.js";
import * as flows from "./flows/index.js";
import * as groups from "./groups/index.js";
import { systemClock } from "./infra/clock.js";
import { openInfra } from "./infra/index.js";
import * as media from "./media/index.js";
import * as messages from "./messages/index.js";
import * as moderation from "./moderation/index.js";
import * as notifications from "./notifications/index.js";
import * as presence from "./presence/index.js";
import * as support from "./support/index.js";
import * as voice from "./voice/index.js";

/** Lowest first. Each area is handed the ones before it, and hears from them through their `events`. */
const AREAS = {
  access,
  accounts,
  groups,
  channels,
  media,
  voice,
  presence,
  messages,
  notifications,
  support,
  moderation,
  flows,
  moderatorConsole,
};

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
