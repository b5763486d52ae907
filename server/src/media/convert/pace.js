/** How much of the machine a conversion may take. Chat and voice come first. */
import { setPriority } from "node:os";
import { MINUTE } from "#protocol/limits";

/** `awaited` is work that an uploader is waiting for, and `queued` is the rest. */
const PACES = {
  awaited: { niceness: 5, timeLimit: 2 * MINUTE },
  queued: { niceness: 12, timeLimit: 60 * MINUTE },
};

export const paceOf = (isQueued) => PACES[isQueued ? "queued" : "awaited"];

export function yieldToServer(child, { niceness }) {
  try {
    if (child.pid) setPriority(child.pid, niceness);
  } catch {
    // It has ended already, or the server itself runs at a lower priority than this.
  }
}
