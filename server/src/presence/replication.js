/**
 * Keeps the roster alike on all nodes. A stay carries its own end, so nothing outlives a lost event or
 * a dead node. Its `events` are "change" (groupId), "ended" (stay id) and "rollCall".
 */
import { EventEmitter } from "node:events";
import { isDeepStrictEqual } from "node:util";
import { Roster } from "./Roster.js";

const CHANGES = "presence:changes";
const ROLL_CALLS = "presence:rollCalls";
const ANSWERS = "presence:answers";

/** What others can see of a stay. A renewal changes none of it. */
const lookOf = ({ groupId, channelId, person, isHidden }) => [
  groupId,
  channelId,
  person,
  isHidden,
];

export async function createReplication({ bus, clock }) {
  const events = new EventEmitter();
  const roster = new Roster();

  function apply({ stays = [], endedIds = [] }) {
    const touched = endedIds.map((id) => roster.remove(id));
    for (const stay of stays) {
      const replaced = roster.put(stay);
      if (!replaced || !isDeepStrictEqual(lookOf(replaced), lookOf(stay)))
        touched.push(replaced, stay);
    }
    const groupIds = touched.filter(Boolean).map(({ groupId }) => groupId);
    for (const groupId of new Set(groupIds)) events.emit("change", groupId);
  }

  /** What a node no longer lists ended while the bus was down. A cut stay has left its node, and runs its course. */
  function takeAnswer({ nodeId, stays }) {
    const listedIds = new Set(stays.map(({ id }) => id));
    const endedIds = roster
      .all()
      .filter((stay) => stay.nodeId === nodeId && stay.state !== "cut")
      .map(({ id }) => id)
      .filter((id) => !listedIds.has(id));
    apply({ stays, endedIds });
  }

  await bus.subscribe(CHANGES, (change) => {
    apply(change);
    for (const id of change.endedIds) events.emit("ended", id);
  });
  await bus.subscribe(ROLL_CALLS, () => events.emit("rollCall"));
  await bus.subscribe(ANSWERS, takeAnswer);

  return {
    events,
    roster,
    apply,

    /** Adds or replaces `stays` and ends `endedIds`, as one step. */
    publish({ stays = [], endedIds = [] }) {
      if (stays.length + endedIds.length > 0)
        bus.publish(CHANGES, { stays, endedIds });
    },

    /** Asks every node for its stays. */
    callRoll: () => bus.publish(ROLL_CALLS),
    answerRollCall: (stays) =>
      bus.publish(ANSWERS, { nodeId: bus.nodeId, stays }),

    /** Every node does this for itself. */
    dropLapsed() {
      const lapsed = roster.all().filter(({ until }) => until <= clock.now());
      apply({ endedIds: lapsed.map(({ id }) => id) });
    },
  };
}
