import { whenUnlocked } from "@/store/lock";
import { restoreSession } from "../accounts/session";
import { navigationRef } from "../navigationRef";

/** Where an item or a push leads: to its message, or else to its group. */
export const routeOf = ({ groupId, channelId, messageId }) =>
  channelId
    ? { name: "Chat", params: { groupId, channelId, messageId } }
    : { name: "Group", params: { groupId } };

/** A tap may have started the app, and its screens are then still to come. */
let waiting = null;

function openWaiting() {
  if (!waiting || !navigationRef.isReady()) return;
  const { name, params } = waiting;
  waiting = null;
  navigationRef.navigate(name, params);
}

navigationRef.addListener("ready", openWaiting);

export async function openPush(push) {
  await restoreSession();
  await whenUnlocked();
  waiting = routeOf(push);
  openWaiting();
}
