import { belongsTo, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("lamps")
    .addColumn("groupId", "text", belongsTo("groups"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("endsAt", "bigint", required)
    .addColumn("wasNudged", "boolean", required)
    .addPrimaryKeyConstraint("lampsKey", ["groupId", "userId"])
    .execute();
}
