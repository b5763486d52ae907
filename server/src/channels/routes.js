import { z } from "zod";
import * as schemas from "#protocol/schemas/channels";
import { id, listOf } from "#protocol/schemas/fields";
import { ofGroup } from "#protocol/schemas/groups";

const ofChannel = z.object({ channelId: id });

export function addRoutes({ http, access, channels }) {
  http.route({
    method: "GET",
    url: "/groups/:groupId/channels",
    summary: "The group's channels that I can see, in order",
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

  http.route({
    method: "PATCH",
    url: "/channels/:channelId",
    summary: "Change a channel's name, category or privacy",
    params: ofChannel,
    body: schemas.channelChanges,
    answer: schemas.channel,
    handle: ({ userId, params, body }) =>
      channels.update(userId, params.channelId, body),
  });

  http.route({
    method: "POST",
    url: "/channels/:channelId/move",
    summary: "Move a channel up or down in its category",
    params: ofChannel,
    body: schemas.move,
    handle: ({ userId, params, body }) =>
      channels.move(userId, params.channelId, body),
  });

  http.route({
    method: "DELETE",
    url: "/channels/:channelId",
    summary: "Delete a channel with its messages",
    params: ofChannel,
    handle: ({ userId, params }) => channels.remove(userId, params.channelId),
  });
}
