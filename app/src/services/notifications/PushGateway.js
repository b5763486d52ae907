/** Pushes with no vendor: the server's `push` events become the system's notifications, and replies go back. */
import { v7 as newClientId } from "uuid";
import { cleanText } from "#protocol/text";
import { strings } from "@/locales";
import { isDiscreet } from "@/store/lock";
import { myId } from "@/store/session";
import { restoreSession } from "../accounts/session";
import { api } from "../api";
import { sendWithoutSocket } from "../messages/outbox";
import { conversationFor } from "../phone/bubbles";
import { systemNotifications } from "./systemNotifications";

const words = strings.notifications;

const UNSENT = { sending: words.replyWaiting, failed: words.replyFailed };

/** A chat has one notification, which its newest message replaces. */
const idOf = ({ groupId, channelId }) => channelId ?? groupId;

const showHidden = ({ groupId, channelId, messageId, position, createdAt }) =>
  systemNotifications.show({
    id: idOf({ groupId, channelId }),
    title: words.hiddenTitle,
    body: words.hiddenBody,
    data: {
      groupId,
      channelId,
      messageId,
      position,
      createdAt,
      userId: myId(),
    },
  });

export const PushGateway = {
  /** Asks the server for this device's pushes. */
  register: (pushToken) =>
    api.post("/devices", { pushToken, platform: process.env.EXPO_OS }),

  async onMessage(push) {
    if (isDiscreet()) return showHidden(push);
    const conversation = await conversationFor(push);
    await systemNotifications.show({
      id: idOf(push),
      title: push.title,
      body: push.body,
      canReply: Boolean(push.channelId),
      // The reply's id is fixed now, so that it posts once however often the system hands it over.
      data: {
        ...push,
        userId: myId(),
        clientId: newClientId(),
        ...(conversation && { conversation }),
      },
    });
  },

  /** `data` is the notification's. Android shows a spinner in it until it is replaced or removed. */
  async onReply(typed, { conversation, ...data }, replyId = data.clientId) {
    await restoreSession();
    const text = cleanText(typed);
    const { userId, channelId, clientId, title } = data;
    const status =
      text &&
      userId === myId() &&
      (await sendWithoutSocket(channelId, { text }, replyId));

    const id = idOf(data);
    if (UNSENT[status])
      return systemNotifications.show({
        id,
        title,
        body: UNSENT[status],
        data: { ...data, replyId },
      });
    // A newer message may have taken its place meanwhile.
    const shown = (await systemNotifications.list()).find(
      (one) => one.id === id,
    );
    if (shown?.data.clientId === clientId)
      await systemNotifications.dismiss(id);
  },
};
