import { LIST_PAGE_SIZE } from "#protocol/places";

/**
 * One page of several lists laid end to end. Each of `sources` takes a limit and resolves to its first
 * rows; later ones are asked only if the page is not full yet, and an id counts where it comes first.
 */
export async function pageAcross(sources, offset) {
  const end = offset + LIST_PAGE_SIZE;
  const rows = new Map();
  for (const source of sources) {
    if (rows.size > end) break;
    for (const row of await source(end + 1)) rows.set(row.id, row);
  }
  return {
    items: [...rows.values()].slice(offset, end),
    nextOffset: rows.size > end ? end : null,
  };
}
