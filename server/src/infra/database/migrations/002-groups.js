import { belongsTo, defaultsTo, primary, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("groups")
    .addColumn("id", "text", primary)
    .addColumn("name", "text", required)
    .addColumn("searchName", "text", required)
    .addColumn("emoji", "text", required)
    .addColumn("colorA", "text", required)
    .addColumn("colorB", "text", required)
    .addColumn("visibility", "text", required)
    .addColumn("description", "text", defaultsTo(""))
    .addColumn("endsAt", "bigint")
    .addColumn("isEndAnnounced", "boolean", defaultsTo(false))
    .addColumn("verified", "boolean", defaultsTo(false))
    .addColumn("ownerId", "text")
    .addColumn("memberCount", "integer", defaultsTo(0))
    .addColumn("accessVersion", "bigint", defaultsTo(0))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await schema
    .createIndex("groupsByEnd")
    .on("groups")
    .columns(["isEndAnnounced", "endsAt"])
    .execute();

  await schema
    .createTable("memberships")
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("role", "text", required)
    .addColumn("joinedAt", "bigint", required)
    .addColumn("roleSince", "bigint", required)
    .addColumn("pinned", "boolean", defaultsTo(false))
    .addColumn("archived", "boolean", defaultsTo(false))
    .addColumn("sortIndex", "integer", required)
    .addPrimaryKeyConstraint("membershipsKey", ["groupId", "userId"])
    .execute();
  await schema
    .createIndex("membershipsByUser")
    .on("memberships")
    .column("userId")
    .execute();
  await schema
    .createIndex("membershipsBySeniority")
    .on("memberships")
    .columns(["groupId", "role", "roleSince", "userId"])
    .execute();

  await schema
    .createTable("bans")
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("bansKey", ["groupId", "userId"])
    .execute();

  // Every ending of every public group's name. As bytes, they sort alike on both engines.
  await schema
    .createTable("nameTails")
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("start", "integer", required)
    .addColumn("rank", "integer", required)
    .addColumn("tail", "bytea", required)
    .addPrimaryKeyConstraint("nameTailsKey", ["groupId", "start"])
    .execute();
  await schema
    .createIndex("nameTailsByMatch")
    .on("nameTails")
    .columns(["rank", "tail", "groupId", "start"])
    .execute();

  await schema
    .createTable("invites")
    .addColumn("code", "text", primary)
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("createdBy", "text", belongsTo("users"))
    .addColumn("createdAt", "bigint", required)
    .addColumn("expiresAt", "bigint")
    .addColumn("revoked", "boolean", defaultsTo(false))
    .execute();
  await schema
    .createIndex("invitesByGroup")
    .on("invites")
    .column("groupId")
    .execute();
}
