import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { holdWhilePlaying } from "../presence/activity";

/**
 * Someone who speaks or listens touches nothing, yet must not have the screen lock on them or count
 * as gone. Returns the function that ends this. A device may refuse, which changes nothing else.
 */
export function stayAwake(tag) {
  const countAsIdle = holdWhilePlaying();
  const awake = activateKeepAwakeAsync(tag).catch(() => {});
  return () => {
    countAsIdle();
    awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
