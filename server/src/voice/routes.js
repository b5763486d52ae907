import { z } from "zod";
import { HOUR } from "#protocol/limits";
import { id, listOf } from "#protocol/schemas/fields";
import { lamp } from "#protocol/schemas/voice";

const groupLamp = {
  url: "/groups/:groupId/lamp",
  params: z.object({ groupId: id }),
  answer: listOf(lamp),
};

export function addRoutes({ http, lamps }) {
  http.route({
    method: "GET",
    url: "/lamps",
    summary: "Who is up for talking, in all my groups",
    answer: listOf(lamp),
    handle: async ({ userId }) => ({ items: await lamps.listFor(userId) }),
  });

  http.route({
    ...groupLamp,
    method: "PUT",
    summary: "Say that I am up for talking, for 30 minutes",
    limit: { max: 120, per: HOUR },
    handle: async ({ userId, params }) => ({
      items: await lamps.light(userId, params.groupId),
    }),
  });

  http.route({
    ...groupLamp,
    method: "DELETE",
    summary: "Put my lamp out",
    handle: async ({ userId, params }) => ({
      items: await lamps.putOut(userId, params.groupId),
    }),
  });
}
