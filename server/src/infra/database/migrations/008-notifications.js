import { belongsTo, defaultsTo, primary, required } from "../columns.js";

export async function up({ schema }) {
  const index = (name, table, ...columns) =>
    schema.createIndex(name).on(table).columns(columns).execute();

  await schema
    .createTable("notificationItems")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("kind", "text", required)
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("channelId", "text")
    .addColumn("messageId", "text")
    .addColumn("detail", "json", required)
    .addColumn("read", "boolean", defaultsTo(false))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await index("notificationItemsByUser", "notificationItems", "userId", "id");
  await index("notificationItemsByGroup", "notificationItems", "groupId");

  await schema
    .createTable("notificationSettings")
    .addColumn("userId", "text", (column) =>
      belongsTo("users")(column.primaryKey()),
    )
    .addColumn("quietHours", "json")
    .addColumn("screenshotAlerts", "boolean", defaultsTo(true))
    .execute();

  // `placeId` is the group itself, or one of its channels.
  await schema
    .createTable("notificationLevels")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("placeId", "text", required)
    .addColumn("level", "text", required)
    .addPrimaryKeyConstraint("notificationLevelsKey", ["userId", "placeId"])
    .execute();
  await index("notificationLevelsByGroup", "notificationLevels", "groupId");

  await schema
    .createTable("devices")
    .addColumn("sessionId", "text", (column) =>
      belongsTo("sessions")(column.primaryKey()),
    )
    .addColumn("pushToken", "text", required)
    .addColumn("platform", "text", required)
    .execute();

  await schema
    .createTable("bubbles")
    .addColumn("sessionId", "text", belongsTo("sessions"))
    .addColumn("channelId", "text", belongsTo("channels"))
    .addColumn("ticketHash", "text", (column) => column.unique())
    .addColumn("ticketExpiresAt", "bigint", required)
    .addColumn("passHash", "text", (column) => column.unique())
    .addPrimaryKeyConstraint("bubblesKey", ["sessionId", "channelId"])
    .execute();
  await index("bubblesByChannel", "bubbles", "channelId");
}
