import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { cardsQuery } from "@/services/groups/cards";

/** The cards' query. With `select`, only a change in what it picks redraws the caller. */
export const useCards = (select) => useQuery({ ...cardsQuery, select });

/** One card's query; its data is null when I am not in the group. */
export const useCard = (groupId) =>
  useCards(
    useCallback(
      (cards) => cards.find(({ id }) => id === groupId) ?? null,
      [groupId],
    ),
  );
