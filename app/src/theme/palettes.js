/** Ready-made gradients: offered for groups, and dealt out to people who have no picture. */
export const PALETTES = {
  sunset: ["#ff7a59", "#7b2ff7"],
  lagoon: ["#13c2b3", "#1d5fe0"],
  berry: ["#f0478f", "#6a1bb0"],
  forest: ["#5cb85c", "#0b6b63"],
  ember: ["#f7a531", "#d6283c"],
  dusk: ["#6f86ff", "#2a1a7a"],
  peach: ["#ffe29a", "#ffa99f"],
  slate: ["#6d8796", "#232f3e"],
};

const GRADIENTS = Object.values(PALETTES);

/** The same colours for a person on every device. */
export function paletteOf(id) {
  const [colorA, colorB] =
    GRADIENTS[(parseInt(id.slice(-4), 16) || 0) % GRADIENTS.length];
  return { colorA, colorB };
}
