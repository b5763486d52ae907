/** What the app and the server agree on about messages, apart from their markup and schemas. */
import { SECOND } from "./limits.js";

export const MAX_REACTION_KINDS = 20;
export const MAX_EMOJI_PER_GROUP = 200;
export const MAX_PEOPLE_PER_LOOKUP = 1000;

/** Past this many members, a count of readers stands in for the read tick. */
export const MAX_MEMBERS_FOR_READ_TICK = 50;

/** A typist repeats the `typing` event this often, and drops off the line when it stops coming. */
export const TYPING_REPEAT = 3 * SECOND;
export const TYPING_LIFE = 5 * SECOND;

/** A device gathers its delivery receipts for this long. */
export const RECEIPT_DELAY = SECOND;

/** A further wait, of up to a millisecond a member, so that a large group does not answer in one instant. */
export const receiptScatter = (memberCount) =>
  Math.random() * Math.min(memberCount, 5 * SECOND);

export const SHORTCODE = "[a-z0-9_]{2,32}";

/** What a reply shows of its original. */
export const quoteOf = (message) => ({
  id: message.id,
  position: message.position,
  revision: message.revision,
  authorId: message.authorId,
  author: message.author,
  text: message.text,
  mentioned: message.mentioned,
  attachmentType: message.attachments[0]?.type ?? null,
  deletedAt: message.deletedAt,
});

/** The reactions once a person has added or taken back one. Unchanged, they are the same object. */
export function withReaction(reactions, { emoji, userId, isOn }) {
  const userIds = reactions[emoji] ?? [];
  if (userIds.includes(userId) === isOn) return reactions;
  const changed = {
    ...reactions,
    [emoji]: isOn
      ? [...userIds, userId]
      : userIds.filter((id) => id !== userId),
  };
  if (changed[emoji].length === 0) delete changed[emoji];
  return changed;
}
