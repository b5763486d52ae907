import { belongsTo, primary, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("customEmoji")
    .addColumn("id", "text", primary)
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("shortcode", "text", required)
    .addColumn("mediaId", "text", required)
    .addColumn("imageUrl", "text", required)
    .addUniqueConstraint("customEmojiByShortcode", ["groupId", "shortcode"])
    .execute();
}
