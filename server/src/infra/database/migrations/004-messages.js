import { belongsTo, primary, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("messages")
    .addColumn("id", "text", primary)
    .addColumn("channelId", "text", belongsTo("channels"))
    .addColumn("position", "bigint", required)
    .addColumn("revision", "bigint", required)
    .addColumn("kind", "text", required)
    .addColumn("authorId", "text", required)
    .addColumn("clientId", "text", required)
    .addColumn("text", "text", required)
    .addColumn("parentId", "text")
    .addColumn("mentions", "json")
    .addColumn("reactions", "json")
    .addColumn("attachmentCount", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("editedAt", "bigint")
    .addColumn("deletedAt", "bigint")
    .addUniqueConstraint("messagesByPosition", ["channelId", "position"])
    .addUniqueConstraint("messagesByRevision", ["channelId", "revision"])
    .addUniqueConstraint("messagesByClientId", ["clientId", "authorId"])
    .execute();
}
