import { belongsTo, defaultsTo, primary, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("issuer", "text")
    .addColumn("subject", "text")
    .addColumn("displayName", "text", required)
    .addColumn("searchName", "text", defaultsTo(""))
    .addColumn("avatarUrl", "text")
    .addColumn("hidePresence", "boolean", defaultsTo(false))
    .addColumn("createdAt", "bigint", required)
    .addColumn("isModerator", "boolean", defaultsTo(false))
    .addColumn("suspendedAt", "bigint")
    .addColumn("deletedAt", "bigint")
    .addUniqueConstraint("usersByIdentity", ["issuer", "subject"])
    .execute();

  // Deleted accounts whose traces in other areas may not all be gone yet.
  await schema
    .createTable("erasures")
    .addColumn("userId", "text", primary)
    .addColumn("withContent", "boolean", required)
    .addColumn("createdAt", "bigint", required)
    .execute();

  await schema
    .createTable("blocks")
    .addColumn("blockerId", "text", belongsTo("users"))
    .addColumn("blockedId", "text", belongsTo("users"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("blocksKey", ["blockerId", "blockedId"])
    .execute();
  await schema
    .createIndex("blocksByBlocked")
    .on("blocks")
    .column("blockedId")
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("id", "text", primary)
    .addColumn("tokenHash", "text", (column) => column.notNull().unique())
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("sessionsByUser")
    .on("sessions")
    .column("userId")
    .execute();

  await schema
    .createTable("providerAccounts")
    .addColumn("subject", "text", primary)
    .addColumn("username", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .addColumn("displayName", "text", required)
    .execute();

  await schema
    .createTable("providerTokens")
    .addColumn("tokenHash", "text", primary)
    .addColumn("issuer", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("displayName", "text", required)
    .addColumn("codeChallenge", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
}
