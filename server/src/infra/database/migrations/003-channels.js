import { belongsTo, defaultsTo, primary, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("categories")
    .addColumn("id", "text", primary)
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("name", "text", required)
    .addColumn("position", "integer", required)
    .execute();
  await schema
    .createIndex("categoriesByGroup")
    .on("categories")
    .column("groupId")
    .execute();

  await schema
    .createTable("channels")
    .addColumn("id", "text", primary)
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("name", "text", required)
    .addColumn("categoryId", "text")
    .addColumn("position", "integer", required)
    .addColumn("isPrivate", "boolean", required)
    .addColumn("allowedRoleIds", "json", required)
    .addColumn("lastPosition", "bigint", defaultsTo(0))
    .addColumn("lastRevision", "bigint", defaultsTo(0))
    .execute();
  await schema
    .createIndex("channelsByGroup")
    .on("channels")
    .column("groupId")
    .execute();

  await schema
    .createTable("marks")
    .addColumn("channelId", "text", belongsTo("channels"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("fromPosition", "bigint", required)
    .addColumn("deliveredPosition", "bigint", required)
    .addColumn("readPosition", "bigint", required)
    .addPrimaryKeyConstraint("marksKey", ["channelId", "userId"])
    .execute();
  await schema
    .createIndex("marksByUser")
    .on("marks")
    .column("userId")
    .execute();
}
