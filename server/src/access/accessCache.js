/** Keeps the access of recently used groups in memory. */
import { LRUCache } from "lru-cache";
import { GroupAccess } from "./GroupAccess.js";
import * as queries from "./queries.js";

const MAX_CACHED_MEMBERSHIPS = 1_000_000;
const MAX_CACHED_CHANNELS = 100_000;

/** Newer than any version, since a deleted group never returns. */
export const GONE = Number.MAX_SAFE_INTEGER;

export function createAccessCache({ db, clock }) {
  const cached = new LRUCache({
    maxSize: MAX_CACHED_MEMBERSHIPS,
    sizeCalculation: ({ roles }) => roles.size + 10,
  });
  const groupIds = new LRUCache({
    max: MAX_CACHED_CHANNELS,
    ignoreFetchAbort: true,
    fetchMethod: (channelId) => queries.findGroupIdOfChannel(db, channelId),
  });

  const nobodys = (groupId) =>
    new GroupAccess({ groupId, version: GONE, clock });

  /** The version is read first: a change that lands midway then only makes the result look stale. */
  async function read(source, groupId) {
    const group = await queries.findGroup(source, groupId);
    if (!group) return nobodys(groupId);
    const known = cached.get(groupId);
    if (known?.version === group.accessVersion) return known;

    const roles = await queries.listRoles(source, groupId);
    const channels = await queries.listChannelRules(source, groupId);
    return new GroupAccess({
      groupId,
      version: group.accessVersion,
      endsAt: group.endsAt,
      ownerId: group.ownerId,
      roles: new Map(roles.map(({ userId, role }) => [userId, role])),
      channels: new Map(channels.map(({ id, ...rule }) => [id, rule])),
      clock,
    });
  }

  function remember(access) {
    if (access.version === GONE) cached.delete(access.groupId);
    else if (access.version > (cached.peek(access.groupId)?.version ?? -1))
      cached.set(access.groupId, access);
    return access;
  }

  const current = async (groupId) =>
    groupId ? remember(await read(db, groupId)) : nobodys(groupId);

  return {
    read,
    remember,
    current,
    /** Whatever is in memory, for writes that check the version in their own commit. */
    assumed: async (groupId) => cached.get(groupId) ?? current(groupId),
    groupIdOf: (channelId) => groupIds.fetch(channelId),
    /** Like `assumed`, by channel and with no waiting: undefined unless it is in memory. */
    heldFor: (channelId) => cached.get(groupIds.get(channelId)),
  };
}
