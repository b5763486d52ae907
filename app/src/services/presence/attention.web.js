/** Whether the person is looking at the tab: it is visible, and was touched lately or is playing something. */
import { IDLE_LIMIT } from "#protocol/presence";

const SIGNS_OF_USE = [
  "pointerdown",
  "pointermove",
  "keydown",
  "wheel",
  "timeupdate",
];

let usedAt = Date.now();

const isIdle = () => Date.now() - usedAt >= IDLE_LIMIT;

export const isAttentive = ({ isPlaying }) =>
  document.visibilityState === "visible" && (isPlaying || !isIdle());

/** Going idle has no event, so the caller also asks now and then. Returns the function that stops watching. */
export function watchAttention(onChange) {
  const watching = new AbortController();
  const options = { capture: true, passive: true, signal: watching.signal };

  function noteUse({ type, target }) {
    // A looping clip plays on with nobody there.
    if (type === "timeupdate" && target.loop) return;
    const wasIdle = isIdle();
    usedAt = Date.now();
    if (wasIdle || type === "visibilitychange") onChange();
  }

  for (const type of [...SIGNS_OF_USE, "visibilitychange"])
    document.addEventListener(type, noteUse, options);
  return () => watching.abort();
}
