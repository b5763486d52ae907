/** Turns messages and nudges into news: what the decision weighs, with the push that it would send. */
import { toIso } from "../infra/clock.js";
import { distinct } from "../infra/collections.js";
import { withPreviews } from "./previews.js";
import * as queries from "./pushQueries.js";

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
const valuesOf = (list, key) =>
  distinct(list.map((one) => one[key]).filter(Boolean));

/** Three queries, however many things have happened. */
async function describe(db, happenings) {
  const [groups, channels, blocks] = await Promise.all([
    queries.listGroups(db, valuesOf(happenings, "groupId")).then(byId),
    queries.listChannels(db, valuesOf(happenings, "channelId")).then(byId),
    queries.listBlocks(db, valuesOf(happenings, "authorId")),
  ]);

  return happenings.flatMap(({ kind, at, authorId, mentions, ...push }) => {
    const { groupId, channelId } = push;
    const [group, channel] = [groups.get(groupId), channels.get(channelId)];
    if (!group || (channelId && !channel)) return [];
    const title = `${group.emoji} ${group.name}`;
    return {
      kind,
      at,
      authorId,
      mentions,
      place: { groupId, channelId, memberCount: group.memberCount },
      blockerIds: blocks
        .filter(({ blockedId }) => blockedId === authorId)
        .map(({ blockerId }) => blockerId),
      push: {
        ...push,
        title: channel ? `${title} · #${channel.name}` : title,
        body: [push.senderName, push.text].join(
          kind === "message" ? ": " : " ",
        ),
        createdAt: toIso(at),
      },
    };
  });
}

export const newsOfMessages = (db, messages) =>
  describe(
    db,
    withPreviews(messages).map((message) => ({
      kind: message.kind === "system" ? "screenshot" : "message",
      at: Date.parse(message.createdAt),
      authorId: message.authorId,
      mentions: message.mentions,
      groupId: message.groupId,
      channelId: message.channelId,
      messageId: message.id,
      position: message.position,
      senderName: message.author.displayName,
      text: message.preview,
    })),
  );

/** `userId` is up for talking, and `person` has turned up. */
export const newsOfNudge = (db, { groupId, userId, person, isInRoom, at }) =>
  describe(db, [
    {
      kind: "nudge",
      at,
      authorId: person.id,
      mentions: [userId],
      groupId,
      channelId: null,
      messageId: null,
      position: null,
      senderName: person.displayName,
      text: isInRoom ? "is in the voice room" : "is up for talking too",
    },
  ]);
