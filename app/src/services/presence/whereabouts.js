/** Tells the server where I am. It follows the focused route, since covered screens stay mounted. */
import { v4 as newId } from "uuid";
import { openGroupStore } from "@/store/presence";
import { getCards, watchCards } from "../groups/cards";
import { whileSignedIn } from "../lifecycle";
import { navigationRef } from "../navigationRef";
import { socket } from "../socket/socket";
import { activityEvents, currentActivity } from "./activity";
import { isAttentive, watchAttention } from "./attention";

/** Lets a new link take over from one that died without closing. */
let runId;
let lastSent = null;

/** Only what my cards hold counts, as the server ignores the rest and would leave me where I was. */
function locate() {
  const params = navigationRef.getCurrentRoute()?.params;
  const card = getCards().find(({ id }) => id === params?.groupId);
  if (!card) return { groupId: null };

  const activity = currentActivity();
  const isLooking = activity.isOnErrand || isAttentive(activity);
  return {
    groupId: card.id,
    channelId: card.channels.find(({ id }) => id === params.channelId)?.id,
    background: activity.isCovered || !isLooking,
  };
}

function report() {
  if (!navigationRef.isReady()) return;
  const place = locate();
  const text = JSON.stringify(place);
  if (place.groupId !== openGroupStore.getState().groupId)
    openGroupStore.setState({ groupId: place.groupId });
  if (text !== lastSent && socket.send("presence.set", { ...place, runId }))
    lastSent = text;
}

function reportAgain() {
  lastSent = null;
  report();
}

socket.on("ready", reportAgain);
// Phones stop timers in the background, but still take frames.
socket.on("heartbeat", report);
// What I said about a group that I had only just joined may have come before my link was in it.
socket.on(
  "group.updated",
  ({ groupId }) =>
    groupId === openGroupStore.getState().groupId && reportAgain(),
);
navigationRef.addListener("ready", report);
navigationRef.addListener("state", report);
activityEvents.on("change", report);

let stops = [];

whileSignedIn({
  start() {
    runId = newId();
    stops = [watchAttention(report), watchCards(report)];
  },
  stop: () => stops.forEach((stop) => stop()),
});
