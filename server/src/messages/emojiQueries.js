export const listEmoji = (db, groupId) =>
  db
    .selectFrom("customEmoji")
    .selectAll()
    .where("groupId", "=", groupId)
    .orderBy("shortcode")
    .execute();

export const insertEmoji = (db, emoji) =>
  db.insertInto("customEmoji").values(emoji).execute();

export const deleteEmoji = (db, groupId, emojiId) =>
  db
    .deleteFrom("customEmoji")
    .where("groupId", "=", groupId)
    .where("id", "=", emojiId)
    .returning("mediaId")
    .executeTakeFirst();
