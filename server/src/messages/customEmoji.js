/** A group's own emoji, which its admins add and its members type as `:shortcode:`. */
import { MAX_EMOJI_PER_GROUP } from "#protocol/messages";
import { isUniqueViolation } from "../infra/database/index.js";
import { conflict, invalid, notFound } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import * as queries from "./emojiQueries.js";

const taken = (shortcode) => conflict(`This place already has :${shortcode}:.`);

export function createCustomEmoji({ db, access, media }) {
  const announce = (groupAccess) =>
    access.audience.toGroup(groupAccess, {
      type: "emoji.updated",
      groupId: groupAccess.groupId,
    });

  return {
    async list(userId, groupId) {
      await access.demand(userId, "group.view", { groupId });
      return queries.listEmoji(db, groupId);
    },

    async add(userId, groupId, { shortcode, mediaId: uploadId }) {
      const groupAccess = await access.demand(userId, "emoji.edit", {
        groupId,
      });
      // Checked first, since adopting the picture uses up the upload.
      const existing = await queries.listEmoji(db, groupId);
      if (existing.some((emoji) => emoji.shortcode === shortcode))
        throw taken(shortcode);
      if (existing.length >= MAX_EMOJI_PER_GROUP)
        throw invalid(`A place can have at most ${MAX_EMOJI_PER_GROUP} emoji.`);

      const { id: mediaId, url: imageUrl } = await media.adoptAsEmoji(
        userId,
        uploadId,
        groupId,
      );
      const emoji = { id: newId(), groupId, shortcode, mediaId, imageUrl };
      try {
        await queries.insertEmoji(db, emoji);
      } catch (error) {
        await media.remove([mediaId]);
        throw isUniqueViolation(error) ? taken(shortcode) : error;
      }
      announce(groupAccess);
      return emoji;
    },

    async remove(userId, groupId, emojiId) {
      const groupAccess = await access.demand(userId, "emoji.edit", {
        groupId,
      });
      const removed = await queries.deleteEmoji(db, groupId, emojiId);
      if (!removed) throw notFound();
      await media.remove([removed.mediaId]);
      announce(groupAccess);
    },
  };
}
