import { toJson } from "../infra/database/index.js";

export const insertChannel = (tx, channel) =>
  tx
    .insertInto("channels")
    .values({ ...channel, allowedRoleIds: toJson(channel.allowedRoleIds) })
    .execute();

/** A person has marks in exactly the channels that they can see. */
export const listChannelsOf = (db, userId, groupId) =>
  db
    .selectFrom("marks")
    .innerJoin("channels", "channels.id", "marks.channelId")
    .selectAll("channels")
    .select("readPosition")
    .where("userId", "=", userId)
    .$if(Boolean(groupId), (query) => query.where("groupId", "=", groupId))
    .orderBy("channels.id")
    .execute();
