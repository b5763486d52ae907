/** The phone's own notifications. All are local: no push token is ever asked of a vendor. */
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { v5 as derivedId } from "uuid";
import { strings } from "@/locales";

const CHANNEL = "messages";
const CATEGORY = "message";
const REPLY = "reply";
const REPLY_TASK = "notification-reply";

let preparing;

const prepare = () =>
  (preparing ??= Promise.all([
    Notifications.setNotificationChannelAsync(CHANNEL, {
      name: strings.notifications.channelName,
      importance: Notifications.AndroidImportance.HIGH,
    }),
    Notifications.setNotificationCategoryAsync(CATEGORY, [
      {
        identifier: REPLY,
        buttonTitle: strings.notifications.reply,
        textInput: {
          placeholder: strings.notifications.reply,
          submitButtonTitle: strings.notifications.send,
        },
        options: { opensAppToForeground: false },
      },
    ]),
    // Android hands a closed app its replies through this task. iOS wakes the listener, and may refuse it.
    Notifications.registerTaskAsync(REPLY_TASK).catch(() => {}),
  ]));

/** A task gets Android's notification as it is stored, with its data still as text. */
const dataOf = ({ request: { content } }) =>
  content.data ?? JSON.parse(content.dataString ?? "{}");

export const systemNotifications = {
  /** Replaces the notification with the same `id`, if there is one. */
  async show({ id, title, body, data, canReply }) {
    await prepare();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        ...(canReply && { categoryIdentifier: CATEGORY }),
      },
      trigger: { channelId: CHANNEL },
    });
  },

  list: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map((shown) => ({
      id: shown.request.identifier,
      data: dataOf(shown),
    })),

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  /** Call it once, as the app loads. A reply may arrive twice, by the task and by the listener. */
  listen({ onOpen, onReply }) {
    async function respond({ actionIdentifier, userText, notification }) {
      Notifications.clearLastNotificationResponse();
      const data = dataOf(notification);
      // Android keeps an answered notification open to further replies, so each text has its own id.
      if (actionIdentifier === REPLY)
        await onReply(userText, data, derivedId(userText, data.clientId));
      else if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER)
        await onOpen(data);
    }

    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    defineTask(REPLY_TASK, ({ data }) => respond(data));
    Notifications.addNotificationResponseReceivedListener(respond);
    const launching = Notifications.getLastNotificationResponse();
    if (launching) respond(launching);
  },
};
