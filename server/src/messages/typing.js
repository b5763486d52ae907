/** Who is typing where. Each node with a socket in the group keeps the list in memory, and tells only its own sockets that have the channel open. */
import { TYPING_LIFE } from "#protocol/messages";
import { distinct } from "../infra/collections.js";
import { createPace } from "./pace.js";

const REST_BETWEEN_UPDATES = 250;

const topicOf = (groupId) => `typing:${groupId}`;

export function createTyping({ bus, clock, log, access, accounts, presence }) {
  /** Channel id to a map from user id to `{ groupId, displayName, cancelLapse }`. */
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

  function apply({ groupId, channelId, userId, displayName }) {
    const here = typists.get(channelId) ?? new Map();
    here.get(userId)?.cancelLapse();
    if (displayName) {
      const lapse = () => apply({ channelId, userId });
      here.set(userId, {
        groupId,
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

  const subscriptions = new Map();
  access.audience.events.on("enter", (connection, { groupId }) => {
    if (subscriptions.has(groupId)) return;
    const report = (error) =>
      log.error({ err: error }, "could not follow typing");
    subscriptions.set(
      groupId,
      bus.subscribe(topicOf(groupId), apply).catch(report),
    );
  });
  access.audience.events.on("exit", (connection, { groupId, connections }) => {
    if (connections.size > 0) return;
    subscriptions
      .get(groupId)
      ?.then((unsubscribe) => unsubscribe())
      .catch(() => {});
    subscriptions.delete(groupId);
  });

  return {
    async start(userId, channelId) {
      const { groupId } = await access.demand(userId, "message.send", {
        channelId,
      });
      const { displayName, hidePresence } =
        await accounts.profiles.find(userId);
      if (!hidePresence)
        bus.publish(topicOf(groupId), {
          groupId,
          channelId,
          userId,
          displayName,
        });
    },

    stop(userId, channelId) {
      const typist = typists.get(channelId)?.get(userId);
      if (typist) bus.publish(topicOf(typist.groupId), { channelId, userId });
    },

    close: pace.close,
  };
}
