import { updateRow } from "./queries.js";

export const positionAfter = (rows) =>
  Math.max(-1, ...rows.map(({ position }) => position)) + 1;

/** Swaps a row with its neighbour among `siblings`, which are in order. At either end nothing moves. */
export async function moveAmong(tx, table, siblings, id, direction) {
  const index = siblings.findIndex((row) => row.id === id);
  const neighbour = siblings[index + (direction === "up" ? -1 : 1)];
  if (!neighbour) return;
  await updateRow(tx, table, id, { position: neighbour.position });
  await updateRow(tx, table, neighbour.id, {
    position: siblings[index].position,
  });
}
