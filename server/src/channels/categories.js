import { MAX_CATEGORIES_PER_GROUP } from "#protocol/places";
import { conflict, notFound } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import { moveAmong, positionAfter } from "./order.js";
import * as queries from "./queries.js";

/** A category shows to those who see a channel in it. One with no channel at all shows to admins. */
export async function listShownCategories(source, groupAccess, userId) {
  const { groupId } = groupAccess;
  const channels = await queries.listChannels(source, groupId);
  return (await queries.listCategories(source, groupId)).filter(({ id }) => {
    const inside = channels.filter(({ categoryId }) => categoryId === id);
    return inside.length > 0
      ? inside.some((channel) => groupAccess.shows(userId, channel.id))
      : groupAccess.allows(userId, "category.edit");
  });
}

export function createCategories({ db, access, groups }) {
  async function change(groupId, work) {
    const result = await access.change(groupId, work);
    await groups.announce(groupId);
    return result;
  }

  /** Runs `work(tx, category, allShown)` for someone who may edit the category. */
  async function edit(userId, categoryId, work) {
    const stored = await queries.findCategory(db, categoryId);
    if (!stored) throw notFound();
    await change(stored.groupId, async (tx, before) => {
      const shown = await listShownCategories(tx, before, userId);
      const category = shown.find(({ id }) => id === categoryId);
      if (!category) throw notFound();
      before.demand(userId, "category.edit");
      await work(tx, category, shown);
    });
  }

  return {
    async list(userId, groupId) {
      const groupAccess = await access.demand(userId, "group.view", {
        groupId,
      });
      const shown = await listShownCategories(db, groupAccess, userId);
      // Stored positions would have gaps where hidden categories are.
      return shown.map((category, position) => ({ ...category, position }));
    },

    create: (userId, groupId, { name }) =>
      change(groupId, async (tx, before) => {
        before.demand(userId, "category.edit");
        const others = await queries.listCategories(tx, groupId);
        if (others.length >= MAX_CATEGORIES_PER_GROUP)
          throw conflict(
            `A group can have at most ${MAX_CATEGORIES_PER_GROUP} categories.`,
          );
        const { length: position } = await listShownCategories(
          tx,
          before,
          userId,
        );
        const category = {
          id: newId(),
          groupId,
          name,
          position: positionAfter(others),
        };
        await queries.insertCategory(tx, category);
        return { ...category, position };
      }),

    rename: (userId, categoryId, { name }) =>
      edit(userId, categoryId, (tx) =>
        queries.updateRow(tx, "categories", categoryId, { name }),
      ),

    move: (userId, categoryId, { direction }) =>
      edit(userId, categoryId, (tx, category, shown) =>
        moveAmong(tx, "categories", shown, categoryId, direction),
      ),

    /** Its channels stay, with no category. */
    remove: (userId, categoryId) =>
      edit(userId, categoryId, async (tx, category) => {
        await queries.emptyCategory(tx, category);
        await queries.deleteRow(tx, "categories", categoryId);
      }),
  };
}
