import { lockStore } from "@/store/lock";
import { sessionStore } from "@/store/session";
import { watchCards } from "../groups/cards";

/**
 * Calls `refresh` whenever what the phone shows outside the app may be out of date.
 * Not while starting, when the lock's setting is not yet known.
 */
export function keepOutsideView(refresh) {
  const whenKnown = () =>
    ["signedIn", "signedOut"].includes(sessionStore.getState().status) &&
    refresh();
  sessionStore.subscribe(whenKnown);
  lockStore.subscribe(whenKnown);
  watchCards(whenKnown);
  return whenKnown;
}
