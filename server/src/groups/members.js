import { conflict, notFound } from "../infra/errors.js";
import * as queries from "./queries.js";

export function createMembers({ clock, access, groups }) {
  /** `demandEntry(tx)` refuses unless the door that the person came by is open. Joining twice is harmless. */
  async function join(userId, groupId, demandEntry) {
    if (!(await access.ofGroup(groupId)).shows(userId)) {
      await access.change(groupId, async (tx, before) => {
        if (before.shows(userId)) return;
        await demandEntry(tx, before);
        await queries.insertMember(tx, {
          groupId,
          userId,
          role: "member",
          joinedAt: clock.now(),
        });
      });
    }
    return groups.find(groupId);
  }

  return {
    join,

    joinPublic: (userId, groupId) =>
      join(userId, groupId, async (tx, before) => {
        const { visibility } = await queries.findGroup(tx, groupId);
        if (visibility !== "public" || before.isClosed) throw notFound();
      }),

    /** Leaves the group, when `targetId` is the caller, or removes someone from it. */
    remove: (userId, groupId, targetId) =>
      access.change(groupId, async (tx, before) => {
        before.demand(userId, "group.view");
        if (!before.shows(targetId)) throw notFound();
        if (targetId !== userId)
          before.demand(userId, "member.remove", { targetId });
        if (before.roles.get(targetId) === "owner")
          throw conflict("Hand the group over before you leave it.");
        await queries.deleteMember(tx, groupId, targetId);
      }),
  };
}
