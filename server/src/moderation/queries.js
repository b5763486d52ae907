import { nameContains } from "../infra/database/search.js";

/** Resolves to nothing if it was there already. */
export const insertAffiliation = (db, affiliation) =>
  db
    .insertInto("affiliations")
    .values(affiliation)
    .onConflict((conflict) => conflict.doNothing())
    .returning("createdAt")
    .executeTakeFirst();

/** Resolves to nothing if it was not there. */
export const deleteAffiliation = (db, pair) =>
  db
    .deleteFrom("affiliations")
    .where((eb) => eb.and(pair))
    .returning("createdAt")
    .executeTakeFirst();

export const listVouchedIds = async (db, verifiedGroupId) =>
  (
    await db
      .selectFrom("affiliations")
      .select("vouchedGroupId")
      .where("verifiedGroupId", "=", verifiedGroupId)
      .orderBy("createdAt")
      .execute()
  ).map(({ vouchedGroupId }) => vouchedGroupId);

/** Reporting the same thing again renews the report, rather than adding one. */
export const saveReport = (db, { id, ...report }) =>
  db
    .insertInto("reports")
    .values({ id, ...report })
    .onConflict((conflict) =>
      conflict
        .columns(["reporterId", "targetId"])
        .doUpdateSet({ ...report, status: "open" }),
    )
    .execute();

export const findReport = (db, reportId) =>
  db
    .selectFrom("reports")
    .selectAll()
    .where("id", "=", reportId)
    .executeTakeFirst();

export const listReports = (db, status, limit) =>
  db
    .selectFrom("reports")
    .innerJoin("users as reporter", "reporter.id", "reports.reporterId")
    .leftJoin("users as accused", "accused.id", "reports.accusedId")
    .leftJoin("groups", "groups.id", "reports.groupId")
    .selectAll("reports")
    .select([
      "reporter.displayName as reporterName",
      "accused.displayName as accusedName",
      "accused.suspendedAt",
      "groups.name as groupName",
    ])
    .where("status", "=", status)
    .orderBy("reports.createdAt", status === "open" ? "asc" : "desc")
    .limit(limit)
    .execute();

export const findOpenReport = (db, targetId) =>
  db
    .selectFrom("reports")
    .select("id")
    .where((eb) => eb.and({ status: "open", targetId }))
    .limit(1)
    .executeTakeFirst();

export const closeReports = (db, alike, status) =>
  db
    .updateTable("reports")
    .set({ status })
    .where((eb) => eb.and({ status: "open", ...alike }))
    .execute();

export const deleteReportsAbout = (db, accusedId, kind) =>
  db
    .deleteFrom("reports")
    .where((eb) => eb.and({ accusedId, kind }))
    .execute();

const namedOrIdentified = (q) => (eb) =>
  eb.or([nameContains(q), eb("id", "=", q.toLowerCase())]);

/** Groups with no owner come first, since they wait for a moderator. */
export const searchGroups = (db, q, limit) =>
  db
    .selectFrom("groups")
    .selectAll()
    .where(namedOrIdentified(q))
    .orderBy((eb) => eb("ownerId", "is not", null))
    .orderBy("searchName")
    .orderBy("id")
    .limit(limit)
    .execute();

/** The suspended come first. */
export const searchPeople = (db, q, limit) =>
  db
    .selectFrom("users")
    .select(["id", "displayName", "isModerator", "suspendedAt", "createdAt"])
    .where("deletedAt", "is", null)
    .where(namedOrIdentified(q))
    .orderBy((eb) => eb("suspendedAt", "is", null))
    .orderBy("searchName")
    .orderBy("id")
    .limit(limit)
    .execute();
