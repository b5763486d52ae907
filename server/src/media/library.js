/** Reading media, each for those who may see it. */
import { toIso } from "../infra/clock.js";
import { groupBy } from "../infra/collections.js";
import { notFound } from "../infra/errors.js";
import * as queries from "./queries.js";
import { keyOf, toRecord } from "./records.js";

const RECENT_GIFS = 30;
const GIFS_LOOKED_AT = 200;

export function createLibrary({ db, files, access, accounts }) {
  let isEvidence = () => false;

  const shownTo = {
    upload: (userId, { ownerId }) => userId === ownerId,
    async attachment(userId, { channelId, messageId }) {
      const group = await access.ofChannel(channelId);
      // A deleted channel's files wait for the sweep, hidden from moderators too.
      if (!group.channels.has(channelId)) return false;
      return group.shows(userId, channelId) || isEvidence(userId, messageId);
    },
    emoji: async (userId, { groupId }) =>
      groupId && (await access.ofGroup(groupId)).shows(userId),
    // A face also shows beside old messages and in the moderator's reports, where no group is shared.
    avatar: () => true,
    discarded: () => false,
  };

  async function findVisible(userId, mediaId) {
    const row = await queries.find(db, mediaId);
    if (!row || !(await shownTo[row.role](userId, row))) throw notFound();
    return row;
  }

  return {
    findVisible,
    /** `check(userId, messageId)` opens a message's files to someone outside its channel. */
    acceptEvidence: (check) => (isEvidence = check),
    describe: async (userId, mediaId) =>
      toRecord(await findVisible(userId, mediaId)),

    async open(userId, mediaId, kind) {
      const row = await findVisible(userId, mediaId);
      const key = keyOf(mediaId, kind);
      const file = await files.open(key).catch((error) => {
        throw error.code === "ENOENT" ? notFound() : error;
      });
      return { ...file, key, mime: kind === "file" ? row.mime : "image/webp" };
    },

    async gallery(userId, channelId, { before: beforeId, limit }) {
      await access.demand(userId, "channel.view", { channelId });
      const before = beforeId && (await queries.find(db, beforeId));
      if (beforeId && before?.channelId !== channelId) throw notFound();
      const page = { before, limit: limit + 1 };
      const rows = await queries.listGallery(db, channelId, page);
      const people = await accounts.profiles.peopleById(
        rows.map(({ ownerId }) => ownerId),
      );
      return {
        items: rows.slice(0, limit).map((row) => ({
          ...toRecord(row),
          messageId: row.messageId,
          authorId: row.ownerId,
          author: people.get(row.ownerId),
          sentAt: toIso(row.attachedAt),
        })),
        hasOlder: rows.length > limit,
      };
    },

    /** Newest first, and each once however often it was sent. */
    async recentGifs(userId, groupId) {
      const group = await access.demand(userId, "group.view", { groupId });
      const channelIds = group.channelIdsShownTo(userId);
      if (channelIds.length === 0) return [];
      const rows = await queries.listRecentGifs(db, channelIds, GIFS_LOOKED_AT);
      const byLook = groupBy(rows, (row) => row.placeholder + row.sizeBytes);
      return [...byLook.values()]
        .slice(0, RECENT_GIFS)
        .map(([newest]) => toRecord(newest));
    },
  };
}
