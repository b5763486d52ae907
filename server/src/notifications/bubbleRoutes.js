import { z } from "zod";
import { DAY, SECOND } from "#protocol/limits";
import { bubbleApiPath, bubblePagePath } from "#protocol/notifications";
import { id } from "#protocol/schemas/fields";
import { newMessage } from "#protocol/schemas/messages";
import * as schemas from "#protocol/schemas/notifications";
import { cookieOptions, demandOwnOrigin } from "../infra/http/credentials.js";

const COOKIE = "group_chat_bubble";
const PASS_COOKIE_LIFE = (30 * DAY) / SECOND;

const params = z.object({ channelId: id });

export function addBubbleRoutes({ config, http, messages, bubbles }) {
  /** Adds a route under a bubble's address. `handle(userId, channelId, body)` acts for the pass's holder. */
  const withPass = ({ url = "", handle, ...route }) =>
    http.route({
      ...route,
      url: bubbleApiPath(":channelId") + url,
      isPublic: true,
      params,
      async handle(request) {
        const { channelId } = request.params;
        if (route.method !== "GET") demandOwnOrigin(request, config);
        const pass = request.cookies[COOKIE];
        const userId = await bubbles.holderOf(channelId, pass);
        return handle(userId, channelId, request.body);
      },
    });

  http.route({
    method: "POST",
    url: "/channels/:channelId/bubble-ticket",
    summary: "A single-use ticket with which a chat bubble opens this channel",
    params,
    answer: schemas.bubbleTicket,
    handle: ({ session, params }) =>
      bubbles.issueTicket(session, params.channelId),
  });

  http.route({
    method: "POST",
    url: bubbleApiPath(":channelId"),
    summary: "Trade a ticket for a pass cookie, and go on to the bubble's page",
    isPublic: true,
    params,
    body: schemas.bubbleTicket,
    async handle(request, reply) {
      const { channelId } = request.params;
      const pass = await bubbles.redeem(channelId, request.body.ticket);
      // A bubble that is opened again brings its used ticket, and goes on with the pass that it has.
      if (pass)
        reply.setCookie(COOKIE, pass, {
          ...cookieOptions(request, config),
          path: bubbleApiPath(channelId),
          maxAge: PASS_COOKIE_LIFE,
        });
      return reply.redirect(bubblePagePath(channelId), 303);
    },
  });

  withPass({
    method: "GET",
    summary: "With a bubble's pass: its channel's latest messages, as text",
    answer: schemas.bubbleChat,
    handle: bubbles.chat,
  });

  withPass({
    method: "POST",
    url: "/messages",
    summary: "With a bubble's pass: send text to its channel",
    body: newMessage.safeExtend({ attachments: z.never().optional() }),
    handle: async (userId, channelId, { clientId, text }) =>
      void (await messages.send(userId, { clientId, channelId, text })),
  });

  withPass({
    method: "POST",
    url: "/read",
    summary: "With a bubble's pass: I have read its channel up to a message",
    body: z.object({ messageId: id }),
    handle: (userId, channelId, body) =>
      void messages.mark(userId, { ...body, channelId }, { isRead: true }),
  });
}
