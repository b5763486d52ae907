import { CAMPFIRE_MAX_LIFE, CAMPFIRE_MIN_LIFE, MINUTE } from "#protocol/limits";
import { standingOf } from "#protocol/places";
import { toIso } from "../infra/clock.js";
import { invalid } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import * as queries from "./queries.js";

/** "One hour from now" is a little less by the time that it arrives. */
const FORM_FILLING_SLACK = 5 * MINUTE;

function campfireEnd({ isCampfire, endsAt }, now) {
  if (!isCampfire) return null;
  const life = Date.parse(endsAt) - now;
  if (
    life >= CAMPFIRE_MIN_LIFE - FORM_FILLING_SLACK &&
    life <= CAMPFIRE_MAX_LIFE
  )
    return now + life;
  throw invalid("A campfire ends between 1 hour and 90 days from now.");
}

export function createGroups({ db, clock, access }) {
  const present = (row) => ({
    ...row,
    ...standingOf(row, clock.now()),
    isCampfire: row.endsAt !== null,
    endsAt: toIso(row.endsAt),
    createdAt: toIso(row.createdAt),
  });

  const find = async (groupId) => present(await queries.findGroup(db, groupId));

  return {
    find,

    /** A person's groups, or just one of them, each with their membership, in the order of Home. */
    listOf: async (userId, groupId) =>
      (await queries.listGroupsOf(db, userId, groupId))
        .map(present)
        .map((group) => ({
          ...group,
          archived: group.archived || group.staysArchived,
        })),

    /** `furnish(tx, groupId)` adds what other areas keep in every group, in the same transaction. */
    async create(userId, { isCampfire, endsAt, ...style }, furnish) {
      const now = clock.now();
      const group = {
        ...style,
        id: newId(),
        ownerId: userId,
        endsAt: campfireEnd({ isCampfire, endsAt }, now),
        createdAt: now,
      };
      const moveIn = async (tx) => {
        await queries.insertMember(tx, {
          groupId: group.id,
          userId,
          role: "owner",
          joinedAt: now,
        });
        await furnish(tx, group.id);
      };
      await access.change(group.id, moveIn, {
        insertGroup: (tx) => queries.insertGroup(tx, group),
      });
      return find(group.id);
    },

    async update(userId, groupId, changes) {
      const groupAccess = await access.demand(userId, "group.edit", {
        groupId,
      });
      if (Object.keys(changes).length > 0)
        await queries.updateGroup(db, groupId, changes);
      access.audience.toGroup(groupAccess, { type: "group.updated", groupId });
      return find(groupId);
    },
  };
}
