/** Pinning, archiving and ordering. They belong to one person, and follow them to their other devices. */
import { z } from "zod";
import { reordered } from "#protocol/cards";
import { cardFlags, cardOrder } from "#protocol/schemas/cards";
import { id } from "#protocol/schemas/fields";
import * as queries from "./arrangingQueries.js";

export function setUpArranging({ db, http, access }) {
  const announce = (userId) =>
    access.audience.toUser(userId, { type: "cards.arranged" });

  async function reorder(tx, userId, groupIds) {
    const cards = await queries.lockPlaces(tx, userId);
    const unmoved = new Set(cards);
    for (const card of reordered(cards, groupIds))
      if (!unmoved.has(card))
        await queries.updateMembership(tx, userId, card.id, {
          sortIndex: card.sortIndex,
        });
  }

  http.route({
    method: "PATCH",
    url: "/groups/:groupId/card",
    summary: "Pin or archive one of my cards",
    params: z.object({ groupId: id }),
    body: cardFlags,
    async handle({ userId, params, body }) {
      await access.demand(userId, "group.view", params);
      if (Object.keys(body).length === 0) return;
      await queries.updateMembership(db, userId, params.groupId, body);
      announce(userId);
    },
  });

  http.route({
    method: "PUT",
    url: "/me/card-order",
    summary:
      "Reorder some of my cards. Groups that I am not in are passed over",
    body: cardOrder,
    async handle({ userId, body }) {
      await db
        .transaction()
        .execute((tx) => reorder(tx, userId, body.groupIds));
      announce(userId);
    },
  });
}
