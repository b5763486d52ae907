import { z } from "zod";
import { person } from "#protocol/schemas/accounts";
import { id, listOf } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/messages";

const ofChannel = z.object({ channelId: id });
const ofMessage = z.object({ messageId: id });
const ofReaction = ofMessage.extend({ emoji: z.string() });

export function addRoutes({
  http,
  accounts,
  sending,
  history,
  revising,
  reactions,
  ticks,
}) {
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

  http.route({
    method: "GET",
    url: "/channels/:channelId/ticks",
    summary: "How far my messages in a channel are delivered and read",
    params: ofChannel,
    query: schemas.ticksQuery,
    answer: schemas.ticks,
    handle: ({ userId, params, query }) =>
      ticks.of(userId, params.channelId, query.from),
  });

  http.route({
    method: "GET",
    url: "/messages/:messageId",
    summary: "One message",
    params: ofMessage,
    answer: schemas.message,
    handle: ({ userId, params }) => history.find(userId, params.messageId),
  });

  http.route({
    method: "PATCH",
    url: "/messages/:messageId",
    summary: "Edit my message",
    params: ofMessage,
    body: schemas.messageEdit,
    answer: schemas.message,
    handle: ({ userId, params, body }) =>
      revising.edit(userId, params.messageId, body.text),
  });

  http.route({
    method: "DELETE",
    url: "/messages/:messageId",
    summary: "Delete my message, or as an admin anyone's, with its files",
    params: ofMessage,
    answer: schemas.message,
    handle: ({ userId, params }) => revising.remove(userId, params.messageId),
  });

  http.route({
    method: "GET",
    url: "/messages/:messageId/reactions",
    summary: "Who reacted to a message, by emoji",
    params: ofMessage,
    answer: listOf(schemas.reactors),
    handle: async ({ userId, params }) => ({
      items: await reactions.list(userId, params.messageId),
    }),
  });

  for (const [method, isOn, summary] of [
    ["PUT", true, "React with an emoji or a `:shortcode:`"],
    ["DELETE", false, "Take back my reaction"],
  ]) {
    http.route({
      method,
      url: "/messages/:messageId/reactions/:emoji",
      summary,
      params: ofReaction,
      answer: schemas.message,
      handle: ({ userId, params }) =>
        reactions.set(userId, { ...params, isOn }),
    });
  }

  http.route({
    method: "POST",
    url: "/people/lookup",
    summary:
      "The current names and avatars of the people in my cached messages",
    body: schemas.peopleLookup,
    answer: listOf(person),
    handle: async ({ body }) => ({
      items: [...(await accounts.profiles.peopleById(body.ids)).values()],
    }),
  });
}
