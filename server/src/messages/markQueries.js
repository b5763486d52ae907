import { UNREAD_CAP } from "#protocol/limits";

export const listMarks = (db, channelId) =>
  db
    .selectFrom("marks")
    .select(["userId", "fromPosition", "deliveredPosition", "readPosition"])
    .where("channelId", "=", channelId)
    .execute();

/** Moves the `column` of several people up to one position, and resolves to those who were behind it. */
export const advanceMarks = (tx, { channelId, column, position, userIds }) =>
  tx
    .updateTable("marks")
    .set(column, position)
    .where("channelId", "=", channelId)
    .where("userId", "in", userIds)
    .where(column, "<", position)
    .returning("userId")
    .execute();

/** Only channels with something past the read mark are looked into, and only as far as the cap. */
export const countUnread = (db, userId, groupId) =>
  db
    .selectFrom("marks")
    .innerJoin("channels", "channels.id", "marks.channelId")
    .select((eb) => {
      const unread = eb
        .selectFrom("messages")
        .select("position")
        .whereRef("messages.channelId", "=", "marks.channelId")
        .whereRef("position", ">", "readPosition")
        .where("authorId", "!=", userId)
        .where("deletedAt", "is", null)
        .orderBy("position")
        .limit(UNREAD_CAP);
      return [
        "channelId",
        eb
          .selectFrom(unread.as("unread"))
          .select(eb.fn.countAll().as("count"))
          .as("count"),
      ];
    })
    .where("userId", "=", userId)
    .whereRef("lastPosition", ">", "readPosition")
    .$if(Boolean(groupId), (query) => query.where("groupId", "=", groupId))
    .execute();
