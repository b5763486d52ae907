import { defaultsTo, primary, required } from "../columns.js";

/** A custom emoji's row outlives its group, so that the sweep can find the files to remove. */
const outlivesGroup = (column) =>
  column.references("groups.id").onDelete("set null");

const INDEXES = {
  mediaByOwner: ["ownerId", "sizeBytes"],
  mediaByMessage: ["messageId"],
  mediaByChannel: ["channelId", "role", "attachedAt"],
  mediaByType: ["channelId", "role", "type", "attachedAt"],
  mediaByGroup: ["groupId", "role"],
  mediaByRole: ["role", "createdAt"],
  mediaByState: ["state", "claimedUntil"],
};

export async function up({ schema }) {
  await schema
    .createTable("media")
    .addColumn("id", "text", primary)
    .addColumn("ownerId", "text", required)
    .addColumn("createdAt", "bigint", required)
    // One of upload, attachment, avatar, emoji and discarded.
    .addColumn("role", "text", required)
    .addColumn("messageId", "text")
    // Not a foreign key: a deleted channel's files are swept away with its messages.
    .addColumn("channelId", "text")
    .addColumn("groupId", "text", outlivesGroup)
    .addColumn("attachedAt", "bigint")
    .addColumn("albumIndex", "integer")
    .addColumn("type", "text", required)
    .addColumn("state", "text", required)
    .addColumn("mime", "text", required)
    .addColumn("sizeBytes", "integer", required)
    .addColumn("durationMs", "integer")
    .addColumn("width", "integer")
    .addColumn("height", "integer")
    .addColumn("placeholder", "text")
    .addColumn("waveform", "json")
    .addColumn("claimedUntil", "bigint", defaultsTo(0))
    .addColumn("attempts", "integer", defaultsTo(0))
    .execute();

  for (const [name, columns] of Object.entries(INDEXES))
    await schema.createIndex(name).on("media").columns(columns).execute();
}
