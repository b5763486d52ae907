import { HOUR } from "#protocol/limits";
import { listOf } from "#protocol/schemas/fields";
import { listedGroup, ofGroup } from "#protocol/schemas/groups";
import { newReport } from "#protocol/schemas/moderation";
import { ticket, ticketReply } from "#protocol/schemas/support";

export function addRoutes({ http, reports, verification }) {
  http.route({
    method: "POST",
    url: "/reports",
    summary: "Report a message, a member or a group to the moderators",
    limit: { max: 100, per: HOUR },
    body: newReport,
    handle: ({ userId, body }) => reports.file(userId, body),
  });

  http.route({
    method: "POST",
    url: "/groups/:groupId/verification",
    summary: "Ask for the verified badge, which opens a support ticket",
    params: ofGroup,
    body: ticketReply,
    answer: ticket,
    handle: ({ userId, params, body }) =>
      verification.request(userId, params.groupId, body.text),
  });

  http.route({
    method: "GET",
    url: "/groups/:groupId/vouches",
    summary: "The public groups that a verified group vouches for",
    params: ofGroup,
    answer: listOf(listedGroup),
    handle: async ({ userId, params }) => ({
      items: await verification.shownVouchesOf(userId, params.groupId),
    }),
  });
}
