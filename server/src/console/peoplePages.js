import { z } from "zod";
import { id } from "#protocol/schemas/fields";
import { listSearch } from "#protocol/schemas/groups";

export function addPeoplePages({ site, accounts, moderation }) {
  site.page({
    url: "/reports",
    summary: "The reports of one status",
    view: "reports",
    query: listSearch.omit({ q: true }).extend({
      status: z.enum(["open", "handled", "dismissed"]).default("open"),
    }),
    load: ({ query }) => moderation.reports.queue(query),
  });

  site.form({
    url: "/reports/:reportId",
    summary: "Close a report; `erased` also deletes its message",
    params: z.object({ reportId: id }),
    body: z.object({ outcome: z.enum(["dismissed", "handled", "erased"]) }),
    async act({ params, body }) {
      await moderation.reports.close(params.reportId, body.outcome);
      return "/reports";
    },
  });

  site.page({
    url: "/people",
    summary: "Accounts, by name or id",
    view: "people",
    query: listSearch,
    load: ({ query }) => moderation.searchPeople(query),
  });

  site.form({
    url: "/people/:userId/suspension",
    summary: "Suspend an account, which signs it out everywhere, or restore it",
    params: z.object({ userId: id }),
    body: z.object({
      isSuspended: z.stringbool(),
      isFromReports: z.stringbool().optional(),
    }),
    async act({ params: { userId }, body }) {
      await accounts.standing.setSuspended(userId, body.isSuspended);
      return body.isFromReports ? "/reports" : `/people?q=${userId}`;
    },
  });
}
