import { colord } from "colord";
import fc from "fast-check";
import { blend, HALO_OPACITY, placeColors } from "./placeColors";
import { themes } from "./themes";

const over = (ground, layer) =>
  blend(ground, colord(layer).alpha(1).toHex(), colord(layer).alpha());
const worstContrast = (ink, grounds) =>
  Math.min(...grounds.map((ground) => colord(ground).contrast(ink)));

const byte = fc.oneof(fc.constantFrom(0, 128, 255), fc.nat(255));
const color = fc
  .record({ r: byte, g: byte, b: byte })
  .map((rgb) => colord(rgb).toHex());

describe.each(Object.values(themes))("the $name theme", (theme) => {
  const { colors } = theme;

  it("has every role", () => {
    expect(Object.keys(colors).sort()).toEqual(
      Object.keys(themes.dark.colors).sort(),
    );
  });

  it.each(["text", "muted", "link", "error"])(
    "keeps %s readable on every ground",
    (role) => {
      const layered = colors.backdrop.flatMap((ground) => [
        ground,
        over(ground, colors.surface),
        over(ground, colors.frost),
      ]);
      expect(
        worstContrast(colors[role], [
          ...layered,
          colors.raised,
          over(colors.raised, colors.inset),
        ]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(["Accent", "Presence", "Danger", "Warning"])(
    "keeps on%s readable",
    (role) => {
      expect(
        worstContrast(colors[`on${role}`], [colors[role.toLowerCase()]]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it("keeps text readable on any two colours that a group picks", () => {
    const reads = (colorA, colorB, along) => {
      const { gradient, ink, veil, fill, wash, pastel, onPastel } = placeColors(
        { colorA, colorB },
        theme,
      );
      const grounds = [
        over(blend(...gradient, along), veil),
        over(blend(blend(...gradient, along), "#ffffff", HALO_OPACITY), veil),
        blend(...fill, along),
      ];
      expect(worstContrast(ink, grounds)).toBeGreaterThanOrEqual(4.5);
      expect(
        worstContrast(onPastel, [blend(...pastel, along)]),
      ).toBeGreaterThanOrEqual(4.5);
      expect(
        worstContrast(colors.muted, [blend(...wash, along)]),
      ).toBeGreaterThanOrEqual(4.5);
    };
    fc.assert(
      fc.property(
        color,
        color,
        fc.nat(100).map((percent) => percent / 100),
        reads,
      ),
      { seed: 7, numRuns: 200 },
    );
  });
});
