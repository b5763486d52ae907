/** How often a device calls `onTick`. Android stops timers in the background, so the room keeps time by this. */
export const TICK_MS = 200;
