/** Public groups by name. The order depends on nothing but the names and what was typed. */
import { distinct } from "../infra/collections.js";
import { toSearchName } from "../infra/database/search.js";
import { pageAcross } from "../infra/paging.js";
import { commonnessOf, listMatches, RANKS } from "./exploreQueries.js";

const MAX_WORDS = 6;

export function createExplore({ db, clock, groups }) {
  function pageOf(search, offset) {
    const ranks = search.text ? Object.values(RANKS) : [RANKS.name];
    const now = clock.now();
    return pageAcross(
      ranks.map(
        (rank) => (limit) => listMatches(db, { ...search, rank, now, limit }),
      ),
      offset,
    );
  }

  /** The rarest word leads, since the others are checked against each name that has it. */
  async function inAnyOrder(words) {
    const counted = await Promise.all(
      words.map(async (word) => ({
        word,
        count: await commonnessOf(db, word),
      })),
    );
    const [text, ...others] = counted
      .sort((a, b) => a.count - b.count)
      .map(({ word }) => word);
    return { text, words: others };
  }

  /** Looks for the text as typed, and only if no name has it, for its words in any order. */
  async function find(text, offset) {
    const words = distinct(text.split(" ")).slice(0, MAX_WORDS);
    const page = await pageOf({ text }, offset);
    if (page.items.length > 0 || words.length === 1) return page;
    return pageOf(await inAnyOrder(words), offset);
  }

  return async ({ q, offset }) => {
    const { items, nextOffset } = await find(toSearchName(q), offset);
    return {
      items: await groups.findAll(items.map(({ id }) => id)),
      nextOffset,
    };
  };
}
