import { colord } from "colord";
import fc from "fast-check";
import { bubbleLook } from "./bubbleLook";
import { blend, placeColors } from "./placeColors";
import { themes } from "./themes";

const color = fc
  .record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) })
  .map((rgb) => colord(rgb).toHex());

const under = (top, ground) => blend(ground, top, colord(top).alpha());

function expectReadable(look, grounds) {
  for (const ground of grounds.map((fill) => under(look.inset, fill)))
    for (const ink of [look.ink, look.link])
      expect(colord(ground).contrast(ink)).toBeGreaterThanOrEqual(4.5);
}

it.each(Object.values(themes))(
  "keeps quotes, code and pills readable in any bubble of the $name theme",
  (theme) => {
    const { backdrop, surface } = theme.colors;
    fc.assert(
      fc.property(color, color, (colorA, colorB) => {
        const tint = placeColors({ colorA, colorB }, theme);
        expectReadable(bubbleLook(theme, tint), tint.fill);
        expectReadable(
          bubbleLook(theme),
          [...backdrop, ...tint.wash].map((ground) => under(surface, ground)),
        );
      }),
      { seed: 6, numRuns: 50 },
    );
  },
);
