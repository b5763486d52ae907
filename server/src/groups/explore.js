/** Public groups by name. The order depends on nothing but the names and what was typed. */
import { distinct } from "../infra/collections.js";
import { toSearchName } from "../infra/database/search.js";
import { listMatches, RANKS } from "./exploreQueries.js";
import { pageAcross } from "../infra/paging.js";

const MAX_WORDS = 6;

/** The text as typed, at each rank; then its words in any order, led by the longest as the rarest. */
function searchesFor(text) {
  if (!text) return [{ rank: RANKS.name, text }];
  const atEachRank = (search) =>
    Object.values(RANKS).map((rank) => ({ rank, ...search }));
  const [longest, ...words] = distinct(text.split(" "))
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_WORDS);
  return [
    ...atEachRank({ text }),
    ...(words.length > 0 ? atEachRank({ text: longest, words }) : []),
  ];
}

export const createExplore =
  ({ db, clock, groups }) =>
  async ({ q, offset }) => {
    const now = clock.now();
    const { items, nextOffset } = await pageAcross(
      searchesFor(toSearchName(q)).map(
        (search) => (limit) => listMatches(db, { ...search, now, limit }),
      ),
      offset,
    );
    return {
      items: await groups.findAll(items.map(({ id }) => id)),
      nextOffset,
    };
  };
