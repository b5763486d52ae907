import { ROLES } from "#protocol/permissions";
import { conflict, forbidden, notFound } from "../infra/errors.js";
import * as queries from "./memberQueries.js";
import { pageAcross } from "../infra/paging.js";
import { findGroup } from "./queries.js";

/** Refuses unless `userId` may do `action` to `targetId`, a member. */
function demandOver(groupAccess, userId, action, targetId) {
  groupAccess.demand(userId, "group.view");
  if (!groupAccess.shows(targetId)) throw notFound();
  groupAccess.demand(userId, action, { targetId });
}

export function createMembers({
  db,
  clock,
  access,
  accounts,
  groups,
  changeRoster,
}) {
  /** `demandEntry(tx)` refuses unless the door that the person came by is open. Joining twice is harmless. */
  async function join(userId, groupId, demandEntry) {
    if (!(await access.ofGroup(groupId)).shows(userId)) {
      await changeRoster(groupId, userId, async ({ tx, before, add }) => {
        if (before.shows(userId)) return;
        await demandEntry(tx, before);
        if (await queries.findBan(tx, groupId, userId))
          throw forbidden("You are banned from this place.");
        await add(userId);
      });
    }
    return groups.find(groupId);
  }

  /** The owner, the admins and then the members, each longest in their role first. */
  const list = (groupId, { q, offset }) =>
    pageAcross(
      ROLES.map(
        (role) => (limit) =>
          queries.listInRole(db, groupId, role, { q, limit }),
      ),
      offset,
    );

  return {
    join,
    list,

    joinPublic: (userId, groupId) =>
      join(userId, groupId, async (tx, before) => {
        const { visibility } = await findGroup(tx, groupId);
        if (visibility !== "public" || before.isClosed) throw notFound();
      }),

    /** Leaves the group, when `targetId` is the caller, or removes someone from it. */
    remove: (userId, groupId, targetId) =>
      changeRoster(groupId, userId, ({ before, remove }) => {
        const action = targetId === userId ? "group.view" : "member.remove";
        demandOver(before, userId, action, targetId);
        if (targetId === before.ownerId)
          throw conflict("Hand the group over before you leave it.");
        return remove(targetId);
      }),

    setRole: (userId, groupId, targetId, role) =>
      changeRoster(groupId, userId, ({ before, setRole }) => {
        demandOver(before, userId, "member.setRole", targetId);
        return setRole(targetId, role);
      }),

    /** Leaving first is no escape: someone who is not in the group can be banned too. */
    async ban(userId, groupId, targetId) {
      if (!(await accounts.profiles.find(targetId))) throw notFound();
      await changeRoster(groupId, userId, async ({ tx, before, remove }) => {
        before.demand(userId, "ban.manage");
        if (before.shows(targetId)) {
          before.demand(userId, "member.remove", { targetId });
          await remove(targetId);
        }
        await queries.insertBan(tx, {
          groupId,
          userId: targetId,
          createdAt: clock.now(),
        });
      });
    },

    unban: (userId, groupId, targetId) =>
      changeRoster(groupId, userId, async ({ tx, before }) => {
        before.demand(userId, "ban.manage");
        await queries.deleteBan(tx, groupId, targetId);
      }),

    async listBanned(userId, groupId, { q, offset }) {
      await access.demand(userId, "ban.manage", { groupId });
      return pageAcross(
        [(limit) => queries.listBanned(db, groupId, { q, limit })],
        offset,
      );
    },
  };
}
