import { z } from "zod";
import { id } from "#protocol/schemas/fields";
import * as schemas from "#protocol/schemas/notifications";

export function addRoutes({ http, items, settings }) {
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
}
