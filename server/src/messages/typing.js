/** Who is typing where. Every node keeps the list in memory, and tells only its own sockets that have the channel open. */
import { TYPING_LIFE } from "#protocol/messages";
import { distinct } from "../infra/collections.js";
import { createPace } from "./pace.js";

const TOPIC = "typing";
const REST_BETWEEN_UPDATES = 250;

export async function createTyping({
  bus,
  clock,
  log,
  access,
  accounts,
  presence,
}) {
  /** Channel id to a map from user id to `{ displayName, cancelLapse }`. */
  const typists = new Map();

  async function tellViewers(channelIds) {
    for (const channelId of distinct(channelIds)) {
      const group = access.audience.inGroup(await access.groupIdOf(channelId));
      if (!group) continue;
      const typing = [...(typists.get(channelId) ?? [])];
      group.deliver({
        channelId,
        userIds: Array.from(group.connections, ({ userId }) => userId).filter(
          (userId) => presence.isViewing(userId, channelId),
        ),
        event: {
          type: "typing",
          channelId,
          userIds: typing.map(([userId]) => userId),
          names: typing.map(([, { displayName }]) => displayName),
        },
      });
    }
  }

  const pace = createPace({
    clock,
    log,
    restMs: REST_BETWEEN_UPDATES,
    work: tellViewers,
  });

  function apply({ channelId, userId, displayName }) {
    const here = typists.get(channelId) ?? new Map();
    here.get(userId)?.cancelLapse();
    if (displayName) {
      const lapse = () => apply({ channelId, userId });
      here.set(userId, {
        displayName,
        cancelLapse: clock.after(TYPING_LIFE, lapse),
      });
    } else {
      here.delete(userId);
    }
    if (here.size > 0) typists.set(channelId, here);
    else typists.delete(channelId);
    pace.add(channelId);
  }

  const unsubscribe = await bus.subscribe(TOPIC, apply);

  return {
    async start(userId, channelId) {
      await access.demand(userId, "message.send", { channelId });
      const { displayName, hidePresence } =
        await accounts.profiles.find(userId);
      if (!hidePresence) bus.publish(TOPIC, { channelId, userId, displayName });
    },

    stop(userId, channelId) {
      if (typists.get(channelId)?.has(userId))
        bus.publish(TOPIC, { channelId, userId });
    },

    async close() {
      await unsubscribe();
      await pace.close();
    },
  };
}
