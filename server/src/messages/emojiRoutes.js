import { z } from "zod";
import { id, listOf } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/messages";

const ofGroup = z.object({ groupId: id });

export function addEmojiRoutes({ http, customEmoji }) {
  http.route({
    method: "GET",
    url: "/groups/:groupId/emoji",
    summary: "A group's custom emoji",
    params: ofGroup,
    answer: listOf(schemas.customEmoji),
    handle: async ({ userId, params }) => ({
      items: await customEmoji.list(userId, params.groupId),
    }),
  });

  http.route({
    method: "POST",
    url: "/groups/:groupId/emoji",
    summary: "Make an uploaded picture a custom emoji",
    params: ofGroup,
    body: schemas.newEmoji,
    answer: schemas.customEmoji,
    handle: ({ userId, params, body }) =>
      customEmoji.add(userId, params.groupId, body),
  });

  http.route({
    method: "DELETE",
    url: "/groups/:groupId/emoji/:emojiId",
    summary: "Remove a custom emoji",
    params: ofGroup.extend({ emojiId: id }),
    handle: ({ userId, params }) =>
      customEmoji.remove(userId, params.groupId, params.emojiId),
  });
}
