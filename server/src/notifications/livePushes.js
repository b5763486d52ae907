/** Each node decides for its own sockets, as news reaches them. With no device listening, it does nothing. */
import { createBatches } from "../infra/batches.js";
import { distinct, groupBy } from "../infra/collections.js";
import { textFrame } from "../infra/socket/connection.js";
import { shouldPush } from "./decision.js";
import { newsOfMessages, newsOfNudge } from "./news.js";

const MAX_BATCH = 500;

export async function createLivePushes(parts) {
  const { db, bus, clock, log, access, presence, devices, settings } = parts;
  const report = (error) => log.error({ err: error }, "could not push");

  /** `group` is this node's part of the group that all of `allNews` is from. */
  async function pushIn(group, allNews) {
    const connections = devices.listeningIn(group);
    const people = await settings.ofPeople(
      distinct(connections.map(({ userId }) => userId)),
      group.groupId,
    );
    for (const one of allNews) {
      const { channelId } = one.place;
      const frame = textFrame({ type: "push", ...one.push });
      for (const connection of connections) {
        const { userId } = connection;
        const isDue =
          group.access.shows(userId, channelId) &&
          shouldPush(one, {
            userId,
            settings: people.get(userId),
            isViewing: channelId && presence.isViewing(userId, channelId),
          });
        if (isDue) connection.write(frame);
      }
    }
  }

  async function pushAll(allNews) {
    const byGroup = groupBy(allNews, ({ place }) => place.groupId);
    await Promise.all(
      Array.from(byGroup, ([groupId, inside]) => {
        const group = access.audience.inGroup(groupId);
        return group && pushIn(group, inside);
      }),
    );
    return [];
  }

  const batches = createBatches({
    maxSize: MAX_BATCH,
    process: (messages) => newsOfMessages(db, messages).then(pushAll),
  });

  access.audience.events.on("delivered", (event, group) => {
    if (event.type === "message.new" && devices.listeningIn(group).length > 0)
      batches.add(event.message).catch(report);
  });

  await bus.subscribe("nudges", (nudge) => {
    if (access.audience.inGroup(nudge.groupId))
      newsOfNudge(db, nudge).then(pushAll).catch(report);
  });

  return {
    nudge: (nudge) => bus.publish("nudges", { ...nudge, at: clock.now() }),
    settled: batches.settled,
  };
}
