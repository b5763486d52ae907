import { MINUTE, SECOND } from "./limits.js";

/** How long someone stays here after backgrounding, or after the last sign of life on their link. */
export const PRESENCE_LAPSE = 30 * SECOND;

/** An untouched tab counts as the background after this long, as a phone would have locked. */
export const IDLE_LIMIT = 10 * MINUTE;

/** The least time between two updates about one group. */
export const UPDATE_INTERVAL = SECOND;

export const MAX_FACES = 3;
