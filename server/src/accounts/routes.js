import { z } from "zod";
import * as schemas from "#protocol/schemas/accounts";
import { id, listOf } from "#protocol/schemas/fields";

const ofPerson = z.object({ userId: id });

export function addRoutes({ http, profiles, blocks }) {
  http.route({
    method: "GET",
    url: "/me",
    summary: "My profile",
    answer: schemas.profile,
    handle: ({ userId }) => profiles.find(userId),
  });

  http.route({
    method: "PATCH",
    url: "/me",
    summary: "Change my profile or settings",
    body: schemas.profileChanges,
    answer: schemas.profile,
    handle: ({ userId, body }) => profiles.update(userId, body),
  });

  http.route({
    method: "GET",
    url: "/blocks",
    summary: "The people whom I have blocked",
    answer: listOf(schemas.person),
    handle: async ({ userId }) => ({ items: await blocks.listOf(userId) }),
  });

  http.route({
    method: "PUT",
    url: "/blocks/:userId",
    summary: "Block a person",
    params: ofPerson,
    handle: ({ userId, params }) => blocks.add(userId, params.userId),
  });

  http.route({
    method: "DELETE",
    url: "/blocks/:userId",
    summary: "Unblock a person",
    params: ofPerson,
    handle: ({ userId, params }) => blocks.remove(userId, params.userId),
  });
}
