import { MAX_BLOCKS } from "#protocol/places";
import { conflict, invalid, notFound } from "../infra/errors.js";
import * as queries from "./blockQueries.js";

export function createBlocks({ db, clock, access, events, profiles }) {
  const listOf = (userId) => queries.listBlocked(db, userId);

  function announce(blockerId, blockedId, isBlocked) {
    access.audience.toUser(blockerId, { type: "blocks.updated" });
    events.emit("block.changed", { blockerId, blockedId, isBlocked });
  }

  return {
    listOf,

    /** The ids of everyone who has blocked this person. */
    blockersOf: (userId) => queries.listBlockerIds(db, userId),

    async add(blockerId, blockedId) {
      if (blockerId === blockedId) throw invalid("You cannot block yourself.");
      if (!(await profiles.find(blockedId))) throw notFound();
      if ((await listOf(blockerId)).length >= MAX_BLOCKS)
        throw conflict(`You can block at most ${MAX_BLOCKS} people.`);
      await queries.insertBlock(db, {
        blockerId,
        blockedId,
        createdAt: clock.now(),
      });
      announce(blockerId, blockedId, true);
    },

    async remove(blockerId, blockedId) {
      await queries.deleteBlock(db, blockerId, blockedId);
      announce(blockerId, blockedId, false);
    },
  };
}
