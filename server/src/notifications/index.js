/** The Notifications list, the decision of what is pushed to whom, and what else phones need of the server. */
import { addAppLinkRoutes } from "./appLinks.js";
import { addBubbleRoutes } from "./bubbleRoutes.js";
import { createBubbles } from "./bubbles.js";
import { createDevices } from "./devices.js";
import { createItems } from "./items.js";
import { createLivePushes } from "./livePushes.js";
import { createMissedPushes } from "./missedPushes.js";
import { addRoutes } from "./routes.js";
import { createSettings } from "./settings.js";

export async function setUp(parts) {
  const { log, groups, voice, messages } = parts;
  const items = createItems(parts);
  const settings = createSettings(parts);
  const devices = await createDevices(parts);
  const livePushes = await createLivePushes({ ...parts, settings, devices });
  const missedPushes = createMissedPushes({ ...parts, settings });

  const recordings = new Set();
  function inBackground(recording) {
    recordings.add(recording);
    recording
      .catch((error) => log.error({ err: error }, "could not record an item"))
      .finally(() => recordings.delete(recording));
  }

  messages.events.on("sent", (message) => {
    if (message.mentions.length > 0) inBackground(items.recordMention(message));
  });
  groups.events.on("role.changed", ({ groupId, userId, role, actorId }) => {
    const item = { kind: "role", groupId, detail: { role } };
    if (actorId !== userId) inBackground(items.record([userId], item));
  });
  voice.events.on("nudge", livePushes.nudge);

  addRoutes({ ...parts, items, settings, devices, missedPushes });
  addBubbleRoutes({ ...parts, bubbles: createBubbles(parts) });
  addAppLinkRoutes(parts);
  return {
    record: items.record,
    forget: (userId) =>
      Promise.all([items.forget(userId), settings.forget(userId)]),
    close: () => Promise.allSettled([...recordings, livePushes.settled()]),
  };
}
