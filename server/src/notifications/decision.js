/** Whether one person is pushed one thing. Pure: everything that it weighs is handed in. */
import { LRUCache } from "lru-cache";
import { MINUTE } from "#protocol/limits";
import { levelOf } from "#protocol/notifications";

const clocks = new LRUCache({
  max: 1000,
  memoMethod: (timeZone) => ({
    format: new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    }).format,
  }),
});

/** "HH:mm" on the wall in a time zone. A group's members ask for the same minute, so the last is kept. */
function wallTime(at, timeZone) {
  const clock = clocks.memo(timeZone);
  const minute = Math.floor(at / MINUTE);
  if (clock.minute !== minute)
    Object.assign(clock, { minute, time: clock.format(at) });
  return clock.time;
}

/** The start is inside and the end outside, and the hours may cross midnight. */
export function isQuiet({ start, end, timeZone }, at) {
  const time = wallTime(at, timeZone);
  return start < end
    ? start <= time && time < end
    : start <= time || time < end;
}

/**
 * `news` is `{ kind, at, place, authorId, mentions, blockerIds }`, of kind "message", "screenshot" or
 * "nudge", which mentions the one person whom it is for. `settings` are the person's, and `isViewing` says whether they have its channel on screen.
 */
export function shouldPush(news, { userId, settings, isViewing }) {
  const { levels, quietHours, screenshotAlerts } = settings;
  if (isViewing || userId === news.authorId || news.blockerIds.includes(userId))
    return false;

  const level = levelOf(levels, news.place);
  if (level === "none") return false;
  const isMentioned = news.mentions.includes(userId);
  const isAwake = () => !quietHours || !isQuiet(quietHours, news.at);

  if (news.kind === "nudge") return isMentioned && isAwake();
  if (news.kind === "screenshot") return screenshotAlerts && isAwake();
  // The one exception to quiet hours: mentions are all that such a person has asked to hear.
  return level === "mentions" ? isMentioned : isAwake();
}
