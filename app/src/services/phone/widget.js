/** What the home-screen widget says. Other apps can read its picture, so it names groups and never people. */
import { strings } from "@/locales";
import { isOnline } from "@/store/connection";
import { isDiscreet } from "@/store/lock";
import { widgetStore } from "@/store/phone";
import { presenceStore } from "@/store/presence";
import { myId } from "@/store/session";
import { accountStorage } from "../accountStorage";
import { api } from "../api";
import { getCards } from "../groups/cards";
import { groupLink } from "./appLinks";
import { keepOutsideView } from "./outsideViews";

const STORAGE = "widget";
const MAX_ROWS = 8;

const words = strings.phone;

const statusOf = ({ count = 0, voiceCount = 0 } = {}) =>
  [
    count > 0 && strings.presence.here(count),
    voiceCount > 0 && strings.presence.inVoice(voiceCount),
  ]
    .filter(Boolean)
    .join(" · ");

const rowsOf = (cards, countsOf) =>
  cards
    .filter(({ archived }) => !archived)
    .map((card) => ({
      name: `${card.emoji} ${card.name}`,
      status: statusOf(countsOf(card)),
      url: groupLink(card.id),
    }))
    .filter(({ status }) => status)
    .slice(0, MAX_ROWS);

function reasonToHide() {
  if (!myId()) return words.widgetSignedOut;
  return isDiscreet() ? words.widgetLocked : null;
}

/** `sighting` is `{ rows, at }`, or nothing if there has been none. */
function show(sighting) {
  const hidden = reasonToHide();
  const rows = hidden || !sighting ? [] : sighting.rows;
  const dated = rows.length > 0 ? words.asOf : words.nobodyHere;
  const note =
    hidden ?? (sighting ? dated(sighting.at) : strings.common.unreachable);
  const content = { title: words.widgetTitle, note, rows };
  if (
    JSON.stringify(content) === JSON.stringify(widgetStore.getState().content)
  )
    return;
  widgetStore.setState({ content });
  if (sighting) accountStorage.set(STORAGE, sighting).catch(() => {});
}

/** With the link down, the last sighting stays, under its time. */
function followSocket() {
  if (reasonToHide()) return show();
  if (!isOnline()) return;
  const counts = presenceStore.getState();
  show({ rows: rowsOf(getCards(), ({ id }) => counts[id]), at: Date.now() });
}

/** For background tasks, which cannot count on a socket. */
export async function fetchWidget() {
  if (reasonToHide()) return show();
  const countsOf = ({ hereCount, voiceCount }) => ({
    count: hereCount,
    voiceCount,
  });
  show(
    await api.get("/groups").then(
      ({ items }) => ({ rows: rowsOf(items, countsOf), at: Date.now() }),
      () => accountStorage.get(STORAGE),
    ),
  );
}

presenceStore.subscribe(keepOutsideView(followSocket));
