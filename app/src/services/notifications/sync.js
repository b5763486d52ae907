import { socket } from "../socket/socket";
import { refreshItems, refreshItemsIf } from "./items";
import "./permissionWatch";
import { refreshSettings, showSettings } from "./settings";

// The next "ready" tries again.
socket.on("ready", () => refreshSettings().catch(() => {}));
socket.on("notification.settings", ({ settings }) => showSettings(settings));

for (const type of ["ready", "notification.new", "notification.read"])
  socket.on(type, refreshItems);

for (const type of ["group.updated", "group.removed"])
  socket.on(type, ({ groupId }) =>
    refreshItemsIf((item) => item.groupId === groupId),
  );

socket.on("message.updated", ({ message }) =>
  refreshItemsIf(({ messageId }) => messageId === message.id),
);

socket.on("read.updated", ({ channelId }) =>
  refreshItemsIf((item) => item.channelId === channelId && !item.read),
);
