/** Tells a chat of screenshots taken of it. Each waits on the device until the server has answered. */
import { v7 as newId } from "uuid";
import { lockStore } from "@/store/lock";
import { accountStorage } from "../accountStorage";
import { api } from "../api";
import { whileSignedIn } from "../lifecycle";
import { navigationRef } from "../navigationRef";
import { socket } from "../socket/socket";
import { addScreenshotListener, canDetectScreenshots } from "./screenCapture";

const PREFIX = "screenshot|";

/** A chat that is gone or closed never will take it; any other failure is tried on the next link. */
const isFinal = ({ status }) => [403, 404].includes(status);

async function reportWaiting() {
  for (const [clientId, channelId] of await accountStorage.list(PREFIX)) {
    const isDone = await api
      .post(`/channels/${channelId}/screenshots`, { clientId })
      .then(() => true, isFinal);
    if (isDone) await accountStorage.remove(PREFIX + clientId);
  }
}

async function noteScreenshot() {
  const channelId = navigationRef.current?.getCurrentRoute()?.params?.channelId;
  if (!channelId || lockStore.getState().isLocked) return;
  await accountStorage.set(PREFIX + newId(), channelId);
  await reportWaiting();
}

let subscription;

socket.on("ready", reportWaiting);

whileSignedIn({
  start() {
    subscription =
      canDetectScreenshots() && addScreenshotListener(noteScreenshot);
  },
  stop: () => subscription && subscription.remove(),
});
