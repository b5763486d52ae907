import { invalid, notFound } from "../infra/errors.js";
import { newId } from "../infra/ids.js";
import { pageAcross } from "../infra/paging.js";
import * as queries from "./queries.js";

export function createReports({
  db,
  clock,
  access,
  accounts,
  groups,
  media,
  messages,
}) {
  /** By kind: what the reporter could see of the target. It is kept, so that an edit hides nothing. */
  const witness = {
    async message(userId, { targetId }) {
      const { groupId, authorId, text, attachmentCount } =
        await messages.findForReport(userId, targetId);
      const files = attachmentCount > 0 ? `[${attachmentCount} attached]` : "";
      return {
        groupId,
        accusedId: authorId,
        evidence: `${text}\n${files}`.trim(),
      };
    },

    async member(userId, { targetId, groupId }) {
      if (!groupId) throw invalid("Say in which group you met them.");
      const groupAccess = await access.demand(userId, "group.view", {
        groupId,
      });
      if (!groupAccess.shows(targetId)) throw notFound();
      const { displayName } = await accounts.profiles.find(targetId);
      return { groupId, accusedId: targetId, evidence: displayName };
    },

    async group(userId, { targetId: groupId }) {
      const { name, description, visibility } = await groups.find(groupId);
      if (visibility !== "public")
        await access.demand(userId, "group.view", { groupId });
      return { groupId, evidence: `${name}\n${description}`.trim() };
    },
  };

  return {
    async file(reporterId, { groupId, ...report }) {
      const seen = await witness[report.kind](reporterId, {
        ...report,
        groupId,
      });
      await queries.saveReport(db, {
        ...report,
        ...seen,
        id: newId(),
        reporterId,
        createdAt: clock.now(),
      });
    },

    /** An open report comes with the `attachments` that its message still has. */
    async queue({ status, offset }) {
      const page = await pageAcross(
        [(limit) => queries.listReports(db, status, limit)],
        offset,
      );
      if (status !== "open" || page.items.length === 0) return page;
      const albums = await media.attachmentsOf(
        page.items.map(({ targetId }) => targetId),
      );
      const items = page.items.map((report) => ({
        ...report,
        attachments: albums.get(report.targetId),
      }));
      return { ...page, items };
    },

    isEvidence: async (userId, messageId) =>
      (await accounts.profiles.find(userId)).isModerator &&
      Boolean(await queries.findOpenReport(db, messageId)),

    /** `outcome` is "dismissed", "handled", or "erased" to also delete a reported message. */
    async close(reportId, outcome) {
      const report = await queries.findReport(db, reportId);
      if (!report) throw notFound();
      const { id, kind, targetId, evidence } = report;
      if (outcome === "erased") await messages.removeAsModerator(targetId);
      // The same words need one verdict, whereas a person or a group is reported for many things.
      await queries.closeReports(
        db,
        kind === "message" ? { targetId, evidence } : { id },
        outcome === "dismissed" ? outcome : "handled",
      );
    },

    /** Drops the reports of one kind about a person, since they hold a copy of the person's name or words. */
    forgetAbout: (userId, kind) => queries.deleteReportsAbout(db, userId, kind),
  };
}
