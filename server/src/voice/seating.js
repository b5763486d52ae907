/** The rules for who sits where. Seats here are the plain records that nodes report. */
import { MAX_ROOM_SIZE } from "#protocol/voice/limits";

const SLOT_COUNT = 256;

/** Of one person's two seats, the later stays. Every node comes to the same answer. */
export const supersedes = (seat, other) =>
  (seat.joinedAt - other.joinedAt || seat.id.localeCompare(other.id)) > 0;

/**
 * Gives one slot to each person, in order of arrival, until the room is full. People keep the slot
 * and place that they had in `before`. Slots rotate, so late frames are not taken for a newcomer's.
 */
export function arrange(reported, before) {
  const waiting = new Map();
  for (const seat of reported) {
    const rival = waiting.get(seat.person.id);
    if (!rival || supersedes(seat, rival)) waiting.set(seat.person.id, seat);
  }

  const seats = [];
  for (const { person, slot } of before) {
    if (waiting.has(person.id)) seats.push({ ...waiting.get(person.id), slot });
    waiting.delete(person.id);
  }

  const refusedIds = [];
  let slot = before.at(-1)?.slot ?? -1;
  for (const seat of waiting.values()) {
    if (seats.length === MAX_ROOM_SIZE) {
      refusedIds.push(seat.id);
      continue;
    }
    do slot = (slot + 1) % SLOT_COUNT;
    while (seats.some((taken) => taken.slot === slot));
    seats.push({ ...seat, slot });
  }
  return { seats, refusedIds };
}

/** Names and faces are left out when only `speaking` has changed, which is most of the time. */
export const participantsEvent = (
  groupId,
  seats,
  { speakingSlots = [], withPeople = true } = {},
) => ({
  type: "voice.participants",
  groupId,
  participants: seats.map(
    ({ person, slot, muted, deafened, reconnecting }) => ({
      userId: person.id,
      slot,
      muted,
      speaking: speakingSlots.includes(slot),
      ...(deafened && { deafened }),
      ...(reconnecting && { reconnecting }),
    }),
  ),
  ...(withPeople && { people: seats.map(({ person }) => person) }),
});
