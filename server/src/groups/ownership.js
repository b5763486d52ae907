/** Who owns a group, and who does next. */
import { conflict, invalid, Refusal } from "../infra/errors.js";
import { listInRole } from "./memberQueries.js";

const notAMember = () => conflict("That person is not in the group.");

async function findOldestAdmin(source, groupId) {
  const [admin] = await listInRole(source, groupId, "admin", { limit: 1 });
  return admin ?? null;
}

export function createOwnership({ db, groups, changeRoster }) {
  const withdraw = (userId, groupId) =>
    changeRoster(groupId, null, async ({ tx, before, crown, remove }) => {
      if (!before.shows(userId)) return;
      if (before.ownerId === userId)
        await crown((await findOldestAdmin(tx, groupId))?.id ?? null);
      await remove(userId);
    }).catch((error) => {
      // The group was deleted meanwhile.
      if (!(error instanceof Refusal)) throw error;
    });

  return {
    handOver: (userId, groupId, { userId: heirId, leave }) =>
      changeRoster(groupId, userId, async ({ before, crown, remove }) => {
        before.demand(userId, "group.handOver");
        if (heirId === userId) throw invalid("Choose someone else.");
        if (!before.shows(heirId)) throw notAMember();
        await crown(heirId);
        if (leave) await remove(userId);
      }),

    /** For moderators, who need not be in the group. */
    appoint: (groupId, ownerId) =>
      changeRoster(groupId, null, ({ before, crown }) => {
        if (!before.shows(ownerId)) throw notAMember();
        return crown(ownerId);
      }),

    /** The groups that a person owns, each with the `heir` who would get it, or null. */
    async bequestsOf(userId) {
      const owned = (await groups.listOf(userId)).filter(
        ({ role }) => role === "owner",
      );
      return Promise.all(
        owned.map(async (group) => ({
          group,
          heir: await findOldestAdmin(db, group.id),
        })),
      );
    },

    /** Takes a person out of all their groups. What they owned goes to its oldest admin, or to nobody. */
    async withdrawEverywhere(userId) {
      for (const { id } of await groups.listOf(userId))
        await withdraw(userId, id);
    },
  };
}
