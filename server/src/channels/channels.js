import { MAX_CHANNELS_PER_GROUP } from "#protocol/limits";
import { ROLES } from "#protocol/permissions";
import { conflict } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import * as queries from "./queries.js";

const FIRST_CHANNEL = { name: "general", isPrivate: false, allowedRoleIds: [] };

const present = (row) => ({ ...row, kind: "text" });

export function createChannels({ db, access }) {
  async function add(tx, groupId, { name, isPrivate, allowedRoleIds }) {
    const allowed = isPrivate
      ? ROLES.filter(
          (role) => role === "owner" || allowedRoleIds.includes(role),
        )
      : [];
    const channel = {
      id: newId(),
      groupId,
      name,
      isPrivate,
      allowedRoleIds: allowed,
    };
    await queries.insertChannel(tx, channel);
    return present(channel);
  }

  return {
    addFirst: (tx, groupId) => add(tx, groupId, FIRST_CHANNEL),

    create: (userId, groupId, fields) =>
      access.change(groupId, (tx, before) => {
        before.demand(userId, "channel.create");
        if (before.channels.size >= MAX_CHANNELS_PER_GROUP) {
          throw conflict(
            `A group can have at most ${MAX_CHANNELS_PER_GROUP} channels.`,
          );
        }
        return add(tx, groupId, fields);
      }),

    /** The channels that a person can see, in all their groups or in one, each with their read mark. */
    listOf: async (userId, groupId) =>
      (await queries.listChannelsOf(db, userId, groupId)).map(present),
  };
}
