import { z } from "zod";
import { id } from "#protocol/schemas/fields";
import { listSearch, ofGroup } from "#protocol/schemas/groups";

export function addGroupPages({ site, groups, moderation }) {
  const { verification } = moderation;

  /** A form on a group's page, which leads back there. */
  const groupForm = ({ name, act, ...form }) =>
    site.form({
      ...form,
      url: `/groups/:groupId/${name}`,
      params: ofGroup,
      async act({ params: { groupId }, body }) {
        await act(groupId, body);
        return `/groups/${groupId}`;
      },
    });

  site.page({
    url: "/groups",
    summary: "Groups, private ones too, by name or id",
    view: "groups",
    query: listSearch,
    load: ({ query }) => moderation.searchGroups(query),
  });

  site.page({
    url: "/groups/:groupId",
    summary:
      "A group, its members that match `q`, and groups to vouch for that match `vouch`",
    view: "group",
    params: ofGroup,
    query: listSearch.extend({ vouch: listSearch.shape.q }),
    load: async ({ params: { groupId }, query }) => ({
      group: await groups.find(groupId),
      members: await groups.members.list(groupId, query),
      vouched: await verification.vouchedBy(groupId),
      candidates:
        query.vouch &&
        (await moderation.searchGroups({ q: query.vouch })).items,
    }),
  });

  groupForm({
    name: "verification",
    summary:
      "Grant the badge to a group that still has this name, or take it away",
    body: z.object({ isVerified: z.stringbool(), name: z.string() }),
    act: verification.setVerified,
  });

  groupForm({
    name: "vouches",
    summary: "Make a verified group vouch for another, or stop",
    body: z.object({ vouchedGroupId: id, isVouched: z.stringbool() }),
    act: verification.setVouch,
  });

  groupForm({
    name: "owner",
    summary: "Name one of a group's members as its owner",
    body: z.object({ userId: id }),
    act: (groupId, { userId }) => groups.ownership.appoint(groupId, userId),
  });

  site.form({
    url: "/groups/:groupId/removal",
    summary: "Delete a group with everything in it",
    params: ofGroup,
    body: z.object({ isSure: z.literal("on", "Tick the box to confirm.") }),
    async act({ params }) {
      await groups.remove(params.groupId);
      return "/groups";
    },
  });
}
