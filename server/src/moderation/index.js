/** What reaches the platform's moderators, and what they can do about it. */
import { pageAcross } from "../infra/paging.js";
import { searchGroups, searchPeople } from "./queries.js";
import { createReports } from "./reports.js";
import { addRoutes } from "./routes.js";
import { createVerification } from "./verification.js";

export function setUp(parts) {
  const { db, log, groups, media } = parts;
  const reports = createReports(parts);
  const verification = createVerification(parts);
  const paged =
    (search) =>
    ({ q, offset = 0 }) =>
      pageAcross([(limit) => search(db, q, limit)], offset);

  groups.events.on("badge.lost", (rename) =>
    verification
      .reviewRename(rename)
      .catch((error) => log.error({ err: error }, "could not queue a review")),
  );
  media.acceptEvidence(reports.isEvidence);

  addRoutes({ ...parts, reports, verification });
  return {
    reports,
    verification,
    searchGroups: paged(searchGroups),
    searchPeople: paged(searchPeople),
  };
}
