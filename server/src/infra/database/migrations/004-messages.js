import { primary, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("messages")
    .addColumn("id", "text", primary)
    // Not a foreign key: deleting a long history in one commit would hold up every other write.
    .addColumn("channelId", "text", required)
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

  // Deleted channels whose messages may not all be gone yet.
  await schema
    .createTable("deletedChannels")
    .addColumn("id", "text", primary)
    .execute();
}
