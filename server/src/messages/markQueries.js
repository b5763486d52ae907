import { UNREAD_CAP } from "#protocol/limits";
import { prepare } from "../infra/database/prepared.js";

export const listMarks = prepare((db, slot) =>
  db
    .selectFrom("marks")
    .select(["userId", "fromPosition", "deliveredPosition", "readPosition"])
    .where("channelId", "=", slot("channelId")),
);

/** Moves one mark forward to `position`. It returns no row when the mark was there already. */
const advancing = (column) =>
  prepare((db, slot) =>
    db
      .updateTable("marks")
      .set({ [column]: slot("position") })
      .where("channelId", "=", slot("channelId"))
      .where("userId", "=", slot("userId"))
      .where(column, "<", slot("position"))
      .returning(column),
  );

export const advanceDelivered = advancing("deliveredPosition");
export const advanceRead = advancing("readPosition");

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
