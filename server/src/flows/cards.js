/** Home's cards: each of a person's groups with its channels and what is waiting in them. */
import { z } from "zod";
import { UNREAD_CAP } from "#protocol/limits";
import { card } from "#protocol/schemas/cards";
import { id, listOf } from "#protocol/schemas/fields";
import { groupBy } from "../infra/collections.js";
import { notFound } from "../infra/errors.js";

export function setUpCards({ http, groups, channels, messages, presence }) {
  async function listCards(userId, groupId) {
    const [myGroups, myChannels, unread] = await Promise.all([
      groups.listOf(userId, groupId),
      channels.listOf(userId, groupId),
      messages.unreadCounts(userId, groupId),
    ]);
    const counted = myChannels.map((channel) => ({
      ...channel,
      unreadCount: unread.get(channel.id) ?? 0,
    }));
    const channelsByGroup = groupBy(counted, (channel) => channel.groupId);

    const counts = await Promise.all(
      myGroups.map((group) => presence.countsFor(userId, group.id)),
    );

    return myGroups.map((group, index) => {
      const inside = channelsByGroup.get(group.id) ?? [];
      const unreadCount = inside.reduce(
        (sum, channel) => sum + channel.unreadCount,
        0,
      );
      return {
        ...group,
        ...counts[index],
        channels: inside,
        unreadCount: Math.min(UNREAD_CAP, unreadCount),
      };
    });
  }

  http.route({
    method: "GET",
    url: "/groups",
    summary: "My cards, in the order of Home",
    answer: listOf(card),
    handle: async ({ userId }) => ({ items: await listCards(userId) }),
  });

  http.route({
    method: "GET",
    url: "/groups/:groupId",
    summary: "One of my cards",
    params: z.object({ groupId: id }),
    answer: card,
    async handle({ userId, params }) {
      const [found] = await listCards(userId, params.groupId);
      if (!found) throw notFound();
      return found;
    },
  });
}
