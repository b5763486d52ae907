/** Shows each push once, however it arrives, and takes it away when it is no longer news. */
import { AppState } from "react-native";
import { v4 as newToken } from "uuid";
import { serverNow } from "@/store/connection";
import { mayNotify } from "@/store/notifications";
import { myId } from "@/store/session";
import { accountStorage } from "../accountStorage";
import { api } from "../api";
import { getCards } from "../groups/cards";
import { whileSignedIn } from "../lifecycle";
import { isBubbling } from "../phone/bubbles";
import { PushGateway } from "./PushGateway";
import { systemNotifications } from "./systemNotifications";

const STORAGE = "pushes";

/** This device's `token`, the time `after` which it may have missed some, and the `positions` shown by channel. */
let kept;
let lastTurn = Promise.resolve();

function keep(changes) {
  kept = { ...kept, ...changes };
  // Losing this can only show a notification twice.
  return accountStorage.set(STORAGE, kept).catch(() => {});
}

/** One at a time, so that a removal never overtakes what it removes. The system may refuse any of them. */
const inTurn = (work) => (lastTurn = lastTurn.then(work).catch(() => {}));

const channelOf = ({ groupId, channelId }) =>
  getCards()
    .find(({ id }) => id === groupId)
    ?.channels.find(({ id }) => id === channelId);

export const showPush = ({ type, ...push }) =>
  inTurn(async () => {
    const { channelId, position } = push;
    if (!myId() || !mayNotify()) return;
    // A nudge to talk has no channel, and the app on screen shows its own toast.
    if (!channelId && AppState.currentState === "active") return;
    if (channelId) {
      const seen = [kept.positions[channelId], channelOf(push)?.readPosition];
      if (seen.some((seenPosition) => position <= seenPosition)) return;
      await keep({ positions: { ...kept.positions, [channelId]: position } });
    }
    await PushGateway.onMessage(push);
  });

/** After the server was restored from a backup, a channel's positions are used again. */
export const forgetShown = (channelId) =>
  inTurn(() => keep({ positions: { ...kept.positions, [channelId]: 0 } }));

/** Only notifications of pushes, and never those of the app's services. */
export const dismissPushes = (isOver = () => true) =>
  inTurn(async () => {
    for (const { id, data } of await systemNotifications.list())
      if (data?.userId && isOver(data, id))
        await systemNotifications.dismiss(id);
  });

/** What has been read on any device, or is in a place that I can no longer see. */
export const dismissOutdated = () =>
  dismissPushes((push, id) => {
    if (!push.channelId)
      return !getCards().some((card) => card.id === push.groupId);
    const channel = channelOf(push);
    return (
      !channel || (push.position <= channel.readPosition && !isBubbling(id))
    );
  });

export const registerDevice = async () =>
  mayNotify() && PushGateway.register(kept.token);

/** Someone who is looking at the app sees its unread counts, and needs no notifications of them. */
export async function fetchMissedPushes() {
  if (!mayNotify()) return;
  const { items, until } = await api.get("/pushes", {
    params: { after: kept.after },
  });
  const newest = new Map(items.map((push) => [push.channelId, push]));
  if (AppState.currentState !== "active")
    await Promise.all([...newest.values()].map(showPush));
  await keep({ after: until });
}

whileSignedIn({
  async start() {
    const after = new Date(serverNow()).toISOString();
    const stored = await accountStorage.get(STORAGE);
    await keep(stored ?? { token: newToken(), after, positions: {} });
  },
  stop: () => dismissPushes(),
});
