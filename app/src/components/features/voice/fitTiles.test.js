import { fitTiles } from "./fitTiles";

const gap = 10;

test.each([
  [300, 370, 9],
  [370, 650, 24],
  [920, 600, 50],
])(
  "in %i by %i, up to %i people show at once, and any number get tiles a thumb can hit",
  (width, height, shownAtOnce) => {
    for (let count = 1; count <= 100; count++) {
      const tile = fitTiles(count, { width, height, gap });
      const rows = Math.ceil(
        count / Math.floor((width + gap) / (tile.width + gap)),
      );
      expect(Math.min(tile.width, tile.height)).toBeGreaterThanOrEqual(84);
      expect(tile.width).toBeLessThanOrEqual(width);
      if (count <= shownAtOnce)
        expect(rows * (tile.height + gap) - gap).toBeLessThanOrEqual(height);
    }
  },
);
