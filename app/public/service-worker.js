/** Keeps the web app for starts with no network, and answers taps on its notifications. */
importScripts("/offline-files.js");

const APP = `app-${self.OFFLINE.version}`;
const PATHS = new Set(self.OFFLINE.paths);
const SHELL = "/index.html";
const SERVER_PAGE = /^\/(auth|console|media|health|\.well-known)\b/;
const PATIENCE = 4000;

/** Replies that the server does not have yet. An open tab moves them into its outbox. */
const REPLIES = "replies";

self.addEventListener("install", (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(APP).then((cache) => cache.addAll([...PATHS])));
});

async function takeOver() {
  for (const name of await caches.keys())
    if (name !== APP && name !== REPLIES) await caches.delete(name);
  await clients.claim();
}

self.addEventListener("activate", (event) => event.waitUntil(takeOver()));

const kept = (path) => caches.match(path, { cacheName: APP, ignoreVary: true });

/** The server's copy comes first, so that an update shows at once; a slow or broken one loses to ours. */
async function fetchOrKept(request, path) {
  const fresh = fetch(request);
  const timeout = new Promise((resolve) => setTimeout(resolve, PATIENCE));
  const response = await Promise.race([fresh, timeout]).catch(() => {});
  return response?.status < 500 ? response : ((await kept(path)) ?? fresh);
}

const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== location.origin) return;

  if (PATHS.has(pathname))
    event.respondWith(
      NAMED_BY_CONTENT.test(pathname)
        ? kept(pathname).then((response) => response ?? fetch(request))
        : fetchOrKept(request, pathname),
    );
  else if (request.mode === "navigate" && !SERVER_PAGE.test(pathname))
    event.respondWith(fetchOrKept(request, SHELL));
});

/** The app's most recently used tab. */
const findTab = async () =>
  (await clients.matchAll({ type: "window", includeUncontrolled: true })).find(
    ({ url }) => !SERVER_PAGE.test(new URL(url).pathname),
  );

async function open(data) {
  const tab = await findTab();
  if (tab) {
    tab.postMessage({ type: "open", data });
    return tab.focus();
  }
  const { groupId, channelId, messageId } = data;
  const chat = channelId ? `/c/${channelId}?messageId=${messageId}` : "";
  return clients.openWindow(`/g/${groupId}${chat}`);
}

/** It is kept first, so that whatever fails next, the app finds it when it starts. */
async function reply(text, { title, tag, icon, data }) {
  const { channelId, clientId, unsentWords } = data;
  const replies = await caches.open(REPLIES);
  await replies.put(`/${clientId}`, Response.json({ text, data }));

  const tab = await findTab();
  if (tab) return tab.postMessage({ type: "reply" });
  const response = await fetch(`/channels/${channelId}/messages`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ clientId, text }),
  }).catch(() => {});
  if (response?.ok) return replies.delete(`/${clientId}`);
  return self.registration.showNotification(title, {
    tag,
    icon,
    data,
    body: unsentWords,
  });
}

self.addEventListener("notificationclick", (event) => {
  const { notification } = event;
  notification.close();
  // A browser with no reply field shows the action as a button, which then opens the chat.
  event.waitUntil(
    event.reply ? reply(event.reply, notification) : open(notification.data),
  );
});
