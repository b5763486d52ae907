import { isOnline } from "@/store/connection";
import { lockStore } from "@/store/lock";
import { notificationsStore } from "@/store/notifications";
import { outboxStore } from "@/store/outbox";
import { sessionStore } from "@/store/session";
import { getCards, watchCards } from "../groups/cards";
import { findEntry } from "../messages/outboxEntries";
import { socket } from "../socket/socket";
import { refreshItems, refreshItemsIf } from "./items";
import "./permissionWatch";
import {
  dismissOutdated,
  dismissPushes,
  fetchMissedPushes,
  forgetShown,
  registerDevice,
  showPush,
} from "./pushes";
import { PushGateway } from "./PushGateway";
import { refreshSettings, showSettings } from "./settings";
import { systemNotifications } from "./systemNotifications";
import { openPush } from "./targets";

// The next "ready" tries again.
socket.on("ready", () =>
  Promise.allSettled([
    refreshSettings(),
    registerDevice().then(fetchMissedPushes),
  ]),
);
notificationsStore.subscribe(({ permission }, before) => {
  if (permission !== before.permission && isOnline())
    registerDevice().catch(() => {});
});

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

socket.on("person.updated", ({ person }) =>
  refreshItemsIf(({ detail }) => detail?.author?.id === person.id),
);

socket.on("read.updated", ({ channelId }) =>
  refreshItemsIf((item) => item.channelId === channelId && !item.read),
);

socket.on("push", showPush);
socket.on("channel.heads", ({ resetIds }) => resetIds.forEach(forgetShown));
systemNotifications.listen({ onOpen: openPush, onReply: PushGateway.onReply });

socket.on("message.updated", ({ message }) => {
  if (message.deletedAt)
    dismissPushes(({ messageId }) => messageId === message.id);
});

// A notification that says that a reply is unsent goes when the reply does.
outboxStore.subscribe(({ entries }, before) => {
  if (entries.length < before.entries.length)
    dismissPushes(({ replyId }) => replyId && !findEntry(replyId));
});

// Every message changes the cards, but only channels and their read marks can end a notification.
let marks;
watchCards(() => {
  const before = marks;
  marks = JSON.stringify(
    getCards().map(({ channels }) =>
      channels.map(({ id, readPosition }) => [id, readPosition]),
    ),
  );
  if (marks !== before) dismissOutdated();
});

// What is showing when the lock is turned on still has its content and its reply.
lockStore.subscribe(({ isEnabled }, before) => {
  const isChosenNow = sessionStore.getState().status === "signedIn";
  if (isEnabled && !before.isEnabled && isChosenNow) dismissPushes();
});
