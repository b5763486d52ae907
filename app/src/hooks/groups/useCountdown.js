import { useSyncExternalStore } from "react";
import { DAY, HOUR, MINUTE, SECOND } from "#protocol/limits";
import { COUNTDOWN_FROM } from "#protocol/places";
import { strings } from "@/locales";
import { serverNow } from "@/store/connection";

function everySecond(listener) {
  const timer = setInterval(listener, SECOND);
  return () => clearInterval(timer);
}

export function countdownOf({ endsAt, state }, now) {
  const left = Math.ceil((Date.parse(endsAt) - now) / SECOND) * SECOND;
  if (state === "ended" || left <= 0) return strings.groups.campfire.ended;
  if (Date.parse(endsAt) - now >= COUNTDOWN_FROM) return null;
  return strings.groups.campfire.left({
    days: Math.floor(left / DAY),
    hours: Math.floor((left % DAY) / HOUR),
    minutes: Math.floor((left % HOUR) / MINUTE),
    seconds: (left % MINUTE) / SECOND,
  });
}

/** A campfire's countdown in words, or null while its end is far off. It redraws only when they change. */
export const useCountdown = (group) =>
  useSyncExternalStore(everySecond, () => countdownOf(group, serverNow()));
