import { z } from "zod";
import { person } from "#protocol/schemas/accounts";
import { id, listOf } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/groups";

const { ofGroup } = schemas;
const ofMember = ofGroup.extend({ userId: id });

export function addMemberRoutes({ http, access, members, ownership }) {
  http.route({
    method: "POST",
    url: "/groups/:groupId/join",
    summary: "Join a public group",
    params: ofGroup,
    answer: schemas.group,
    handle: ({ userId, params }) => members.joinPublic(userId, params.groupId),
  });

  http.route({
    method: "GET",
    url: "/groups/:groupId/members",
    summary: "A page of members: the owner, the admins, then the rest",
    params: ofGroup,
    query: schemas.listSearch,
    answer: schemas.pageOf(schemas.member),
    async handle({ userId, params, query }) {
      await access.demand(userId, "group.view", params);
      return members.list(params.groupId, query);
    },
  });

  http.route({
    method: "PATCH",
    url: "/groups/:groupId/members/:userId",
    summary: "Make someone an admin, or a member again",
    params: ofMember,
    body: schemas.roleChange,
    handle: ({ userId, params, body }) =>
      members.setRole(userId, params.groupId, params.userId, body.role),
  });

  http.route({
    method: "DELETE",
    url: "/groups/:groupId/members/:userId",
    summary: "Leave a group, or remove a member",
    params: ofMember,
    handle: ({ userId, params }) =>
      members.remove(userId, params.groupId, params.userId),
  });

  http.route({
    method: "PUT",
    url: "/groups/:groupId/owner",
    summary: "Hand a group over to one of its members",
    params: ofGroup,
    body: schemas.handOver,
    handle: ({ userId, params, body }) =>
      ownership.handOver(userId, params.groupId, body),
  });

  http.route({
    method: "GET",
    url: "/me/bequests",
    summary:
      "The groups that I own, and who would get each if I deleted my account",
    answer: listOf(z.object({ group: schemas.group, heir: person.nullable() })),
    handle: async ({ userId }) => ({
      items: await ownership.bequestsOf(userId),
    }),
  });

  http.route({
    method: "GET",
    url: "/groups/:groupId/bans",
    summary: "A page of the people banned from a group",
    params: ofGroup,
    query: schemas.listSearch,
    answer: schemas.pageOf(person),
    handle: ({ userId, params, query }) =>
      members.listBanned(userId, params.groupId, query),
  });

  http.route({
    method: "PUT",
    url: "/groups/:groupId/bans/:userId",
    summary: "Keep someone from joining, and remove them if they are a member",
    params: ofMember,
    handle: ({ userId, params }) =>
      members.ban(userId, params.groupId, params.userId),
  });

  http.route({
    method: "DELETE",
    url: "/groups/:groupId/bans/:userId",
    summary: "Lift a ban",
    params: ofMember,
    handle: ({ userId, params }) =>
      members.unban(userId, params.groupId, params.userId),
  });
}
