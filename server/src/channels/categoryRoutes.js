import { z } from "zod";
import * as schemas from "#protocol/schemas/channels";
import { id, listOf } from "#protocol/schemas/fields";
import { ofGroup } from "#protocol/schemas/groups";

const ofCategory = z.object({ categoryId: id });

export function addCategoryRoutes({ http, categories }) {
  http.route({
    method: "GET",
    url: "/groups/:groupId/categories",
    summary: "The group's categories that I can see, in order",
    params: ofGroup,
    answer: listOf(schemas.category),
    handle: async ({ userId, params }) => ({
      items: await categories.list(userId, params.groupId),
    }),
  });

  http.route({
    method: "POST",
    url: "/groups/:groupId/categories",
    summary: "Add a category",
    params: ofGroup,
    body: schemas.categoryFields,
    answer: schemas.category,
    handle: ({ userId, params, body }) =>
      categories.create(userId, params.groupId, body),
  });

  http.route({
    method: "PATCH",
    url: "/categories/:categoryId",
    summary: "Rename a category",
    params: ofCategory,
    body: schemas.categoryFields,
    handle: ({ userId, params, body }) =>
      categories.rename(userId, params.categoryId, body),
  });

  http.route({
    method: "POST",
    url: "/categories/:categoryId/move",
    summary: "Move a category up or down",
    params: ofCategory,
    body: schemas.move,
    handle: ({ userId, params, body }) =>
      categories.move(userId, params.categoryId, body),
  });

  http.route({
    method: "DELETE",
    url: "/categories/:categoryId",
    summary: "Delete a category, keeping its channels",
    params: ofCategory,
    handle: ({ userId, params }) =>
      categories.remove(userId, params.categoryId),
  });
}
