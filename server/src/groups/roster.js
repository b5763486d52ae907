import * as queries from "./memberQueries.js";
import { deleteGroup, updateGroup } from "./queries.js";

/**
 * The way to change who is in a group and in which role. `work(roster)` runs under the group's lock and
 * decides from `roster.before`, so two people acting at once take turns and each sees the other's result.
 */
export const createRosterChange =
  ({ clock, access, events, groups }) =>
  async (groupId, actorId, work) => {
    const newRoles = new Map();

    const oldOwnerId = await access.change(groupId, async (tx, before) => {
      async function setRole(userId, role) {
        if (before.roles.get(userId) === role) return;
        await queries.updateMember(tx, groupId, userId, {
          role,
          roleSince: clock.now(),
        });
        newRoles.set(userId, role);
      }

      await work({
        tx,
        before,
        setRole,

        add: (userId) =>
          queries.insertMember(tx, {
            groupId,
            userId,
            role: "member",
            joinedAt: clock.now(),
          }),

        /** A group goes with its last member. */
        async remove(userId) {
          newRoles.delete(userId);
          if (before.roles.size === 1) await deleteGroup(tx, groupId);
          else await queries.deleteMember(tx, groupId, userId);
        },

        /** Makes someone, or nobody, the owner. The old owner becomes an admin. */
        async crown(ownerId) {
          if (ownerId === before.ownerId) return;
          if (before.ownerId) await setRole(before.ownerId, "admin");
          if (ownerId) await setRole(ownerId, "owner");
          await updateGroup(tx, groupId, { ownerId });
        },
      });
      return before.ownerId;
    });

    const after = await access.assumed(groupId);
    if (after.ownerId !== oldOwnerId) await groups.announce(groupId);
    else
      access.audience.toGroup(after, {
        type: "members.updated",
        groupId,
        memberCount: after.roles.size,
      });
    for (const [userId, role] of newRoles)
      events.emit("role.changed", { groupId, userId, role, actorId });
  };
