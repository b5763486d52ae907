const MIN_SIDE = 84;
const MAX_SIDE = 340;
const WIDEST = 1.6;
const TALLEST = 1.15;

/** The largest tiles that show `count` people in a space. When those would be too small, the grid scrolls. */
export function fitTiles(count, { width, height, gap }) {
  const share = (length, parts) => Math.floor((length + gap) / parts - gap);
  const maxColumns = Math.max(1, Math.floor((width + gap) / (MIN_SIDE + gap)));

  let best = { width: 0, height: 0 };
  for (let columns = 1; columns <= Math.min(count, maxColumns); columns++) {
    const across = share(width, columns);
    const down = share(height, Math.ceil(count / columns));
    const tileHeight = Math.floor(Math.min(down, across * TALLEST, MAX_SIDE));
    const tileWidth = Math.floor(Math.min(across, tileHeight * WIDEST));
    if (
      tileHeight >= MIN_SIDE &&
      tileWidth * tileHeight > best.width * best.height
    )
      best = { width: tileWidth, height: tileHeight };
  }
  const side = share(width, maxColumns);
  return best.width > 0 ? best : { width: side, height: side };
}
