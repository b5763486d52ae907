import { belongsTo, defaultsTo, primary, required } from "../columns.js";

const mayOutlive = (table) => (column) =>
  column.references(`${table}.id`).onDelete("set null");

export async function up({ schema }) {
  const index = (name, table, columns) =>
    schema.createIndex(name).on(table).columns(columns).execute();

  await schema
    .createTable("tickets")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("groupId", "text", mayOutlive("groups"))
    .addColumn("subject", "text", required)
    .addColumn("status", "text", required)
    .addColumn("updatedAt", "bigint", required)
    .execute();
  await index("ticketsByUser", "tickets", ["userId"]);
  await index("ticketsByGroup", "tickets", ["groupId"]);
  await index("ticketsByStatus", "tickets", ["status", "updatedAt"]);

  await schema
    .createTable("ticketMessages")
    .addColumn("id", "text", primary)
    .addColumn("ticketId", "text", belongsTo("tickets"))
    .addColumn("author", "text", required)
    .addColumn("text", "text", required)
    .addColumn("at", "bigint", required)
    .execute();
  await index("ticketMessagesByTicket", "ticketMessages", ["ticketId"]);

  await schema
    .createTable("affiliations")
    .addColumn("verifiedGroupId", "text", belongsTo("groups"))
    .addColumn("vouchedGroupId", "text", belongsTo("groups"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("affiliationsKey", [
      "verifiedGroupId",
      "vouchedGroupId",
    ])
    .execute();
  await index("affiliationsByVouched", "affiliations", ["vouchedGroupId"]);

  await schema
    .createTable("reports")
    .addColumn("id", "text", primary)
    .addColumn("reporterId", "text", belongsTo("users"))
    .addColumn("kind", "text", required)
    .addColumn("targetId", "text", required)
    .addColumn("groupId", "text", mayOutlive("groups"))
    .addColumn("accusedId", "text")
    .addColumn("evidence", "text", required)
    .addColumn("reason", "text", required)
    .addColumn("note", "text", required)
    .addColumn("status", "text", defaultsTo("open"))
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("reportsByReporter", ["reporterId", "targetId"])
    .execute();
  await index("reportsByStatus", "reports", ["status", "createdAt"]);
  await index("reportsByAccused", "reports", ["accusedId"]);
  await index("reportsByGroup", "reports", ["groupId"]);
}
