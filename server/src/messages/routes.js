import { z } from "zod";
import { id } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/messages";

const ofChannel = z.object({ channelId: id });

export function addRoutes({ http, sending, history }) {
  http.route({
    method: "GET",
    url: "/channels/:channelId/messages",
    summary: "A page of history, oldest first; with no anchor, the latest",
    params: ofChannel,
    query: schemas.pageQuery,
    answer: schemas.page,
    handle: ({ userId, params, query }) =>
      history.page(userId, params.channelId, query),
  });

  http.route({
    method: "GET",
    url: "/channels/:channelId/changes",
    summary: "The messages that changed after a revision",
    params: ofChannel,
    query: schemas.changesQuery,
    answer: schemas.changes,
    handle: ({ userId, params, query }) =>
      history.changes(userId, params.channelId, query.since),
  });

  http.route({
    method: "POST",
    url: "/channels/:channelId/messages",
    summary: "Send a message; a repeated `clientId` stores nothing more",
    params: ofChannel,
    body: schemas.newMessage,
    answer: schemas.message,
    handle: ({ userId, params, body }) =>
      sending.send(userId, { ...body, ...params }),
  });
}
