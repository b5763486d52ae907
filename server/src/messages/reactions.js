import { MAX_REACTION_KINDS, withReaction } from "#protocol/messages";
import { canonicalReaction } from "#protocol/reactions";
import { invalid, notFound } from "../infra/errors.js";

const ONE_EMOJI = /^\p{RGI_Emoji}$/v;

export function createReactions({ accounts, history, revise, customEmoji }) {
  async function isUsable(userId, messageId, emoji) {
    if (!emoji.startsWith(":")) return ONE_EMOJI.test(emoji);
    const { groupId } = await history.find(userId, messageId);
    const known = await customEmoji.list(userId, groupId);
    return known.some(({ shortcode }) => emoji === `:${shortcode}:`);
  }

  return {
    async set(userId, { messageId, emoji: typed, isOn }) {
      const emoji = canonicalReaction(typed);
      const isKnown = await isUsable(userId, messageId, emoji);

      return revise(messageId, (row, groupAccess) => {
        groupAccess.demand(userId, "message.send", {
          channelId: row.channelId,
        });
        if (row.deletedAt) throw notFound();
        const before = row.reactions ?? {};
        // A custom emoji that has since been removed can still be taken back.
        if (!isKnown && !Object.hasOwn(before, emoji))
          throw invalid("A reaction must be one emoji.");
        const reactions = withReaction(before, { emoji, userId, isOn });
        if (Object.keys(reactions).length > MAX_REACTION_KINDS)
          throw invalid(
            `A message can have at most ${MAX_REACTION_KINDS} different reactions.`,
          );
        return reactions !== before && { reactions };
      });
    },

    async list(userId, messageId) {
      const { reactions } = await history.find(userId, messageId);
      const people = await accounts.profiles.peopleById(
        Object.values(reactions).flat(),
      );
      return Object.entries(reactions).map(([emoji, userIds]) => ({
        emoji,
        people: userIds.map((id) => people.get(id)),
      }));
    },
  };
}
