import { z } from "zod";
import { MINUTE } from "#protocol/limits";
import { id } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/notifications";

export function addRoutes({
  http,
  items,
  settings,
  devices,
  messages,
  missedPushes,
}) {
  http.route({
    method: "GET",
    url: "/notifications",
    summary: "My notification items, newest first",
    query: schemas.itemsQuery,
    answer: schemas.itemsPage,
    handle: ({ userId, query }) => items.page(userId, query.before),
  });

  http.route({
    method: "POST",
    url: "/notifications/read",
    summary: "Mark some or all of my notification items as read",
    body: schemas.readItems,
    handle: ({ userId, body }) => items.markRead(userId, body.ids),
  });

  http.route({
    method: "GET",
    url: "/notifications/settings",
    summary: "My levels, quiet hours and screenshot alerts",
    answer: schemas.settings,
    handle: ({ userId }) => settings.of(userId),
  });

  http.route({
    method: "PATCH",
    url: "/notifications/settings",
    summary: "Change my quiet hours or screenshot alerts",
    body: schemas.settingsChanges,
    answer: schemas.settings,
    handle: ({ userId, body }) => settings.update(userId, body),
  });

  http.route({
    method: "PUT",
    url: "/groups/:groupId/notify-level",
    summary: "Choose my level for a group, or for one of its channels",
    params: z.object({ groupId: id }),
    body: schemas.levelChange,
    answer: schemas.settings,
    handle: ({ userId, params, body }) =>
      settings.setLevel(userId, params.groupId, body),
  });

  http.route({
    method: "POST",
    url: "/devices",
    summary: "Have this sign-in's sockets receive `push` events",
    body: schemas.device,
    handle: ({ session, body }) => devices.register(session, body),
  });

  http.route({
    method: "GET",
    url: "/pushes",
    summary: "The pushes of the last day that are still unread, oldest first",
    query: schemas.pushesQuery,
    answer: schemas.missedPushes,
    handle: ({ userId, query }) => missedPushes(userId, query.after),
  });

  http.route({
    method: "POST",
    url: "/channels/:channelId/screenshots",
    summary: "Tell a channel that I took a screenshot of it",
    limit: { max: 60, per: MINUTE },
    params: z.object({ channelId: id }),
    body: schemas.screenshot,
    async handle({ userId, params, body }) {
      const fields = { ...params, ...body, text: "took a screenshot" };
      await messages.send(userId, fields, "system");
    },
  });
}
