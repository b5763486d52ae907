/** What `Map.groupBy` does from Node 21 on. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const distinct = (items) => [...new Set(items)];

/** Small enough to stay under both engines' limits on bound values. */
const QUERY_CHUNK = 500;

/** Runs `query` over `items` a chunk at a time, and returns all of its rows. */
export async function inChunks(items, query) {
  const rows = [];
  for (let start = 0; start < items.length; start += QUERY_CHUNK) {
    rows.push(...(await query(items.slice(start, start + QUERY_CHUNK))));
  }
  return rows;
}
