import { MAX_CHANNELS_PER_GROUP } from "#protocol/limits";
import { ROLES } from "#protocol/permissions";
import { conflict, invalid, notFound } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import { listShownCategories } from "./categories.js";
import { moveAmong, positionAfter } from "./order.js";
import * as queries from "./queries.js";

const BLANK = { categoryId: null, isPrivate: false, allowedRoleIds: [] };

const present = (row) => ({ ...row, kind: "text" });

/** What is stored of a channel's settings. A private channel always allows the owner. */
const settingsOf = ({ name, categoryId, isPrivate, allowedRoleIds }) => ({
  name,
  categoryId,
  isPrivate,
  allowedRoleIds: ROLES.filter(
    (role) => isPrivate && (role === "owner" || allowedRoleIds.includes(role)),
  ),
});

async function demandCategory(tx, groupAccess, userId, categoryId) {
  if (!categoryId) return;
  const shown = await listShownCategories(tx, groupAccess, userId);
  if (!shown.some(({ id }) => id === categoryId))
    throw invalid("That category no longer exists.");
}

const lastPlaceIn = async (tx, groupId) =>
  positionAfter(await queries.listChannels(tx, groupId));

async function add(tx, groupId, fields) {
  const id = newId();
  await queries.insertChannel(tx, {
    ...settingsOf({ ...BLANK, ...fields }),
    id,
    groupId,
    position: await lastPlaceIn(tx, groupId),
  });
  return present(await queries.findChannel(tx, id));
}

export function createChannels({ db, access, groups }) {
  /** Runs `work(tx, channel, access)` for someone who may edit the channel, then tells those who see it. */
  async function edit(userId, channelId, work) {
    const groupId = await access.groupIdOf(channelId);
    if (!groupId) throw notFound();
    const result = await access.change(groupId, async (tx, before) => {
      before.demand(userId, "channel.edit", { channelId });
      return work(tx, await queries.findChannel(tx, channelId), before);
    });
    await groups.announce(groupId, channelId);
    return result;
  }

  return {
    addFirst: (tx, groupId) => add(tx, groupId, { name: "general" }),

    create: (userId, groupId, fields) =>
      access.change(groupId, async (tx, before) => {
        before.demand(userId, "channel.create");
        if (before.channels.size >= MAX_CHANNELS_PER_GROUP) {
          throw conflict(
            `A group can have at most ${MAX_CHANNELS_PER_GROUP} channels.`,
          );
        }
        await demandCategory(tx, before, userId, fields.categoryId);
        return add(tx, groupId, fields);
      }),

    /** A channel that changes category goes last in its new one. */
    update: (userId, channelId, changes) =>
      edit(userId, channelId, async (tx, channel, before) => {
        await demandCategory(tx, before, userId, changes.categoryId);
        const settings = settingsOf({ ...channel, ...changes });
        const position =
          settings.categoryId === channel.categoryId
            ? channel.position
            : await lastPlaceIn(tx, channel.groupId);
        await queries.updateChannel(tx, channelId, { ...settings, position });
        return present(await queries.findChannel(tx, channelId));
      }),

    move: (userId, channelId, { direction }) =>
      edit(userId, channelId, async (tx, { groupId, categoryId }) => {
        const siblings = (
          await queries.listChannelsOf(tx, userId, groupId)
        ).filter((channel) => channel.categoryId === categoryId);
        await moveAmong(tx, "channels", siblings, channelId, direction);
      }),

    remove: (userId, channelId) =>
      edit(userId, channelId, async (tx, channel, before) => {
        if (before.channelIdsShownTo(userId).length === 1)
          throw conflict("A group needs a channel. Add another one first.");
        await queries.deleteRow(tx, "channels", channelId);
      }),

    /** The channels that a person can see, in all their groups or in one, each with their read mark. */
    listOf: async (userId, groupId) =>
      (await queries.listChannelsOf(db, userId, groupId)).map(present),
  };
}
