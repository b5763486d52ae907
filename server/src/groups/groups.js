import { SECOND } from "#protocol/limits";
import {
  problemWithEnd,
  problemWithExtension,
  standingOf,
} from "#protocol/places";
import { toIso } from "../infra/clock.js";
import { inChunks } from "../infra/collections.js";
import { invalid, notFound } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import { reindex } from "./exploreQueries.js";
import { insertMember } from "./memberQueries.js";
import * as queries from "./queries.js";

function refuseIf(problem) {
  if (problem) throw invalid(problem);
}

export function createGroups({ db, clock, jobs, access, events }) {
  const present = (row) => ({
    ...row,
    ...standingOf(row, clock.now()),
    isCampfire: row.endsAt !== null,
    endsAt: toIso(row.endsAt),
    createdAt: toIso(row.createdAt),
  });

  async function find(groupId) {
    const row = await queries.findGroup(db, groupId);
    if (!row) throw notFound();
    return present(row);
  }

  /** Tells the members, or those among them who see `channelId`, to fetch the group again. */
  const announce = async (groupId, channelId) =>
    access.audience.toGroup(
      await access.assumed(groupId),
      { type: "group.updated", groupId },
      { channelId },
    );

  /**
   * Stores the changes that `decide(row, access)` returns, if any, under the group's lock, and tells the
   * members. Resolves to the row as it was before them, or to nothing when there were none.
   */
  async function revise(groupId, decide) {
    const old = await access.change(groupId, async (tx, before) => {
      const row = await queries.findGroup(tx, groupId);
      const revised = decide(row, before);
      if (!revised) return null;
      await queries.updateGroup(tx, groupId, revised);
      await reindex(tx, { ...row, ...revised });
      return row;
    });
    if (old) await announce(groupId);
    return old;
  }

  // Every write checks the end for itself. This tells open sockets, and voice through the new version.
  jobs.every(SECOND, async function announceEnds() {
    for (const { id } of await queries.listUnannouncedEnds(db, clock.now()))
      await revise(
        id,
        (row) =>
          !row.isEndAnnounced &&
          row.endsAt <= clock.now() && { isEndAnnounced: true },
      );
  });

  return {
    find,
    announce,

    /** Those of the groups that exist, in the order given. */
    async findAll(groupIds) {
      const rows = await inChunks(groupIds, (ids) =>
        queries.listGroups(db, ids),
      );
      const byId = new Map(rows.map((row) => [row.id, present(row)]));
      return groupIds.flatMap((id) => byId.get(id) ?? []);
    },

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
        endsAt: isCampfire ? Date.parse(endsAt) : null,
        createdAt: now,
      };
      if (isCampfire) refuseIf(problemWithEnd(group.endsAt, now));
      const moveIn = async (tx) => {
        await insertMember(tx, {
          groupId: group.id,
          userId,
          role: "owner",
          joinedAt: now,
        });
        await reindex(tx, group);
        await furnish(tx, group.id);
      };
      await access.change(group.id, moveIn, {
        insertGroup: (tx) => queries.insertGroup(tx, group),
      });
      return find(group.id);
    },

    async update(userId, groupId, { endsAt, ...style }) {
      const keepsName = ({ name }) => (style.name ?? name) === name;
      const old = await revise(groupId, (row, before) => {
        before.demand(userId, "group.edit");
        const end = endsAt ? Date.parse(endsAt) : row.endsAt;
        if (end !== row.endsAt) {
          before.demand(userId, "group.extend");
          refuseIf(problemWithExtension(end, row));
        }
        return {
          ...style,
          endsAt: end,
          verified: row.verified && keepsName(row),
        };
      });
      if (old.verified && !keepsName(old))
        events.emit("badge.lost", { groupId, userId, oldName: old.name });
      return find(groupId);
    },

    /** Resolves to whether that changed anything. `name` is the one that was looked at. */
    async setVerified(groupId, verified, name) {
      const old = await revise(groupId, (row) => {
        refuseIf(
          verified &&
            row.name !== name &&
            "The group was renamed meanwhile. Look at it again.",
        );
        return row.verified !== verified && { verified };
      });
      return Boolean(old);
    },

    /** `demandRight(access)` refuses those who may not. Everything in the group goes with its row. */
    remove: (groupId, demandRight) =>
      access.change(groupId, async (tx, before) => {
        demandRight?.(before);
        await queries.deleteGroup(tx, groupId);
      }),
  };
}
