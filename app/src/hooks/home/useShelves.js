import { useCards } from "@/hooks/groups/useCards";

/** My cards, parted into those on Home and those under Archived. Both are empty until `query` has data. */
export function useShelves() {
  const query = useCards();
  const cards = query.data ?? [];

  return {
    query,
    onHome: cards.filter((card) => !card.archived),
    archived: cards.filter((card) => card.archived),
  };
}
