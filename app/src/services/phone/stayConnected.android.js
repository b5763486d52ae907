/** A foreground service that keeps the app, and so its socket, alive while it is closed. */
import { AppState } from "react-native";
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from "react-native-notify-kit";
import { strings } from "@/locales";
import { mayNotify, notificationsStore } from "@/store/notifications";
import { stayConnectedStore } from "@/store/phone";
import { restoreSession } from "../accounts/session";
import { accountStorage } from "../accountStorage";
import { whileSignedIn } from "../lifecycle";
import { showError } from "../toast";

const NAME = "stayConnected";

let isRunning = false;
let endTask = () => {};

async function startService() {
  await notifee.createChannel({
    id: NAME,
    name: strings.phone.stayConnected,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    id: NAME,
    title: strings.phone.connected,
    android: {
      channelId: NAME,
      smallIcon: "notification_icon",
      pressAction: { id: "default" },
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
      ],
    },
  });
}

/** Android lets such a service start only while the app is on screen. */
async function settle() {
  const isDue = stayConnectedStore.getState().isWanted && mayNotify();
  if (isDue === isRunning) return;
  if (isDue && AppState.currentState !== "active") return;
  isRunning = isDue;
  if (isDue) return startService();
  endTask();
  await notifee.stopForegroundService();
}

function follow() {
  settle().catch((error) => {
    isRunning = false;
    showError(error);
  });
}

export function setStayConnected(isWanted) {
  stayConnectedStore.setState({ isWanted });
  accountStorage.set(NAME, isWanted).catch(showError);
}

// While this task is pending, React Native also keeps timers running, which reconnecting needs.
notifee.registerForegroundService(async () => {
  const ended = new Promise((resolve) => (endTask = resolve));
  await restoreSession();
  await ended;
});
// A tap on the service's notification opens the app by itself, but the library wants a listener.
notifee.onBackgroundEvent(async () => {});

stayConnectedStore.subscribe(follow);
// The permission is reread at each return to the app, which is also when the service may start.
notificationsStore.subscribe(follow);

whileSignedIn({
  start: async () =>
    stayConnectedStore.setState({
      isWanted: await accountStorage.get(NAME),
    }),
  stop: () => stayConnectedStore.setState({ isWanted: false }),
});
