/** Who may see and do what, and the sockets that follow from it. */
import { createAccessCache } from "./accessCache.js";
import { createAudience } from "./audience.js";
import { createChange } from "./changes.js";

export function setUp(parts) {
  const cache = createAccessCache(parts);
  const audience = createAudience({ ...parts, cache });
  const ofChannel = async (channelId) =>
    cache.current(await cache.groupIdOf(channelId));

  return {
    audience,
    change: createChange({ ...parts, cache, audience }),
    groupIdOf: cache.groupIdOf,
    assumed: cache.assumed,
    heldFor: cache.heldFor,

    /** A group's access as the database has it now. One that does not exist allows nothing. */
    ofGroup: cache.current,
    ofChannel,

    /** Resolves to the group's access when the action is allowed, and refuses otherwise. */
    async demand(userId, action, { groupId, ...subject }) {
      const access = await (groupId
        ? cache.current(groupId)
        : ofChannel(subject.channelId));
      return access.demand(userId, action, subject);
    },
  };
}
