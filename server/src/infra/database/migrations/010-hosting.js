import { primary, required } from "../columns.js";

export async function up({ schema }) {
  await schema
    .createTable("jobRuns")
    .addColumn("name", "text", primary)
    .addColumn("period", "bigint", required)
    .execute();

  await schema
    .createTable("signUpCodes")
    .addColumn("codeHash", "text", primary)
    .addColumn("expiresAt", "bigint", required)
    .execute();
}
