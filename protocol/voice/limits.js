/** Sizes and durations of voice rooms. */
import { MINUTE, SECOND } from "../limits.js";

export const MAX_ROOM_SIZE = 100;

/** How many people a room forwards at once. */
export const MAX_HEARD = 3;

/** A link that has been silent this long shows as reconnecting, and then loses its seat. */
export const RECONNECTING_AFTER = 5 * SECOND;
export const SEAT_FREED_AFTER = 15 * SECOND;

/** How long "Up for talking" stays lit. */
export const LAMP_LIFE = 30 * MINUTE;
