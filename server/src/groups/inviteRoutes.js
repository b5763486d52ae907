import { z } from "zod";
import { MINUTE } from "#protocol/limits";
import { listOf } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/groups";
import { originOf } from "../infra/http/credentials.js";

const { ofGroup } = schemas;
const ofInvite = z.object({ code: schemas.inviteCode });

/** With 32^8 codes, this makes guessing one hopeless. */
const CODE_GUESSES = { max: 200, per: 10 * MINUTE };

export function addInviteRoutes({ config, http, invites }) {
  http.route({
    method: "GET",
    url: "/groups/:groupId/invites",
    summary: "The group's invites that still work, newest first",
    params: ofGroup,
    answer: listOf(schemas.invite),
    handle: async (request) => ({
      items: await invites.list(
        request.userId,
        request.params.groupId,
        originOf(request, config),
      ),
    }),
  });

  http.route({
    method: "POST",
    url: "/groups/:groupId/invites",
    summary: "Make an invite that lasts 7 days",
    params: ofGroup,
    answer: schemas.invite,
    handle: (request) =>
      invites.create(
        request.userId,
        request.params.groupId,
        originOf(request, config),
      ),
  });

  http.route({
    method: "GET",
    url: "/invites/:code",
    summary: "What an invite leads to",
    isPublic: true,
    limit: CODE_GUESSES,
    params: ofInvite,
    answer: schemas.invitePreview,
    handle: ({ userId, params }) => invites.preview(userId, params.code),
  });

  http.route({
    method: "POST",
    url: "/invites/:code/join",
    summary: "Join by an invite",
    limit: CODE_GUESSES,
    params: ofInvite,
    answer: schemas.group,
    handle: ({ userId, params }) => invites.join(userId, params.code),
  });

  http.route({
    method: "DELETE",
    url: "/invites/:code",
    summary: "Revoke an invite",
    limit: CODE_GUESSES,
    params: ofInvite,
    handle: ({ userId, params }) => invites.revoke(userId, params.code),
  });
}
