/** Voice on the bus. A Buffer is a slotted frame; anything else is an object. */

/** To a room's host: each node's seats, and their frames. */
export const hostTopic = (groupId) => `voice:${groupId}:host`;

/** From the host to the nodes with seats in the room: who is there, and the frames to forward. */
export const roomTopic = (groupId) => `voice:${groupId}:room`;

/** To every node: who sits in each room. */
export const DIRECTORY_TOPIC = "voice:directory";

/** To every node: what concerns one person's seat, wherever it is. */
export const SEAT_TOPIC = "voice:seat";
