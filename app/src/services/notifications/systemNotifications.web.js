/** The browser's notifications, shown by `public/service-worker.js` for as long as a tab is open. */
import { strings } from "@/locales";
import { whileSignedIn } from "../lifecycle";

/** The service worker's cache of replies that the server does not have yet. */
const REPLIES = "replies";

const { serviceWorker } = navigator;

async function shownWith(filter) {
  const registration = await serviceWorker?.getRegistration();
  return (await registration?.getNotifications?.(filter)) ?? [];
}

export const systemNotifications = {
  /** Replaces the notification with the same `id`, if there is one. */
  async show({ id, title, body, data, canReply }) {
    // Every open tab gets the push, and only the first should ring.
    const [earlier] = await shownWith({ tag: id });
    if (earlier?.body === body && earlier.data.createdAt === data.createdAt)
      return;
    const { reply, replyKept } = strings.notifications;
    const action = { action: "reply", type: "text", title: reply };
    await (
      await serviceWorker.ready
    ).showNotification(title, {
      tag: id,
      renotify: true,
      body,
      data: { ...data, unsentWords: replyKept },
      icon: "/icon.png",
      actions: canReply ? [{ ...action, placeholder: reply }] : [],
    });
  },

  list: async () =>
    (await shownWith()).map(({ tag, data }) => ({ id: tag, data })),

  async dismiss(id) {
    for (const notification of await shownWith({ tag: id }))
      notification.close();
  },

  listen({ onOpen, onReply }) {
    if (!serviceWorker) return;

    async function takeReplies() {
      const replies = await caches.open(REPLIES);
      for (const response of await replies.matchAll()) {
        const { text, data } = await response.json();
        await onReply(text, data);
        await replies.delete(`/${data.clientId}`);
      }
    }

    serviceWorker.onmessage = ({ data: { type, data } }) =>
      type === "open" ? onOpen(data) : takeReplies();
    whileSignedIn({
      // A browser that forbids caches has kept no replies.
      start: () => void takeReplies().catch(() => {}),
      stop: ({ isLeaving }) => isLeaving && caches.delete(REPLIES),
    });
  },
};
