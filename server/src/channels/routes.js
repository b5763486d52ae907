import { z } from "zod";
import * as schemas from "#protocol/schemas/channels";
import { id, listOf } from "#protocol/schemas/fields";

const ofGroup = z.object({ groupId: id });

export function addRoutes({ http, access, channels }) {
  http.route({
    method: "GET",
    url: "/groups/:groupId/channels",
    summary: "The group's channels that I can see",
    params: ofGroup,
    answer: listOf(schemas.channel),
    async handle({ userId, params }) {
      await access.demand(userId, "group.view", params);
      return { items: await channels.listOf(userId, params.groupId) };
    },
  });

  http.route({
    method: "POST",
    url: "/groups/:groupId/channels",
    summary: "Add a channel",
    params: ofGroup,
    body: schemas.newChannel,
    answer: schemas.channel,
    handle: ({ userId, params, body }) =>
      channels.create(userId, params.groupId, body),
  });
}
