/** What other parts of the app know about the person's attention, which the system alone would get wrong. */
import mitt from "mitt";
import { IDLE_LIMIT } from "#protocol/presence";

export const activityEvents = mitt();

const players = new Set();
let errandEndsAt = 0;
let isCovered = false;

/** While something plays, an untouched tab is not idle. Returns the function that says it has stopped. */
export function holdWhilePlaying() {
  const player = {};
  players.add(player);
  return () => void players.delete(player);
}

/** Runs `errand`, such as the system's camera, which sends the app to the background without anyone leaving. */
export async function stayHereDuring(errand) {
  errandEndsAt = Date.now() + IDLE_LIMIT;
  try {
    return await errand();
  } finally {
    errandEndsAt = 0;
  }
}

/** The lock screen covers the group, which then counts as the background. */
export function setCovered(value) {
  isCovered = value;
  activityEvents.emit("change");
}

export const currentActivity = () => ({
  isPlaying: players.size > 0,
  isOnErrand: Date.now() < errandEndsAt,
  isCovered,
});
