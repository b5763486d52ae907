/** Ready-made gradients, offered for groups. */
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

/** Dealt out to people. Each keeps to one hue, so that it stays clean when made paler or darker. */
const PERSONAL_GRADIENTS = [
  ["#ff6b81", "#d6285a"],
  ["#ff8f5a", "#e8443a"],
  ["#ffc233", "#f2722b"],
  ["#8fd94f", "#1f9d55"],
  ["#2fdba4", "#0b8f82"],
  ["#2ed3ea", "#1278c4"],
  ["#5aa2ff", "#2f4fd8"],
  ["#9485ff", "#5632d0"],
  ["#c977ff", "#8226c9"],
  ["#ff74c8", "#c0238f"],
];

/** The same colours for a person on every device. */
export function paletteOf(id) {
  const [colorA, colorB] =
    PERSONAL_GRADIENTS[
      (parseInt(id.slice(-4), 16) || 0) % PERSONAL_GRADIENTS.length
    ];
  return { colorA, colorB };
}
