/**
 * Keeps the roster alike on all nodes. A stay carries its own end, so nothing outlives a lost event or
 * a dead node. Its `events` are "change" (groupId), "ended" (stay id) and "rollCall".
 */
import { EventEmitter } from "node:events";
import { isDeepStrictEqual } from "node:util";
import { Roster } from "./Roster.js";

const TOPIC = "presence";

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

  await bus.subscribe(TOPIC, (message) => {
    if (message.isRollCall) return void events.emit("rollCall");
    apply(message);
    for (const id of message.endedIds ?? []) events.emit("ended", id);
  });

  return {
    events,
    roster,
    apply,

    /** Adds or replaces `stays` and ends `endedIds`, as one step. */
    publish({ stays = [], endedIds = [] }) {
      if (stays.length + endedIds.length > 0)
        bus.publish(TOPIC, { stays, endedIds });
    },

    /** Asks every node for its stays. */
    callRoll: () => bus.publish(TOPIC, { isRollCall: true }),

    /** Every node does this for itself. */
    dropLapsed() {
      const lapsed = roster.all().filter(({ until }) => until <= clock.now());
      apply({ endedIds: lapsed.map(({ id }) => id) });
    },
  };
}
