/** The Notifications list, and the decision of what is pushed to whom. */
import { createItems } from "./items.js";
import { createPreviews } from "./previews.js";
import { addRoutes } from "./routes.js";
import { createSettings } from "./settings.js";

export function setUp(parts) {
  const { log, groups, messages } = parts;
  const previews = createPreviews(parts);
  const items = createItems({ ...parts, previews });
  const settings = createSettings(parts);
  const record = (...args) =>
    items
      .record(...args)
      .catch((error) => log.error({ err: error }, "could not record"));

  messages.events.on("sent", ({ id, groupId, channelId, mentions }) => {
    if (mentions?.length > 0)
      record(mentions, { kind: "mention", groupId, channelId, messageId: id });
  });
  groups.events?.on("role.changed", ({ groupId, userId, role, actorId }) => {
    if (actorId !== userId)
      record([userId], { kind: "role", groupId, detail: { role } });
  });

  addRoutes({ ...parts, items, settings });
  return {
    record: items.record,
    forget: (userId) =>
      Promise.all([items.forget(userId), settings.forget(userId)]),
  };
}
