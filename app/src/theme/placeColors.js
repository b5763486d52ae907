/** Derives readable colours from any two that a group picks. */
import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

extend([a11y]);

const MIN_CONTRAST = 4.6;
/** More than text needs, so that a wash stays behind the cards and bubbles that lie on it. */
const WASH_CONTRAST = 7;
const SHADE_CONTRAST = 13;
const PASTEL_WHITE = 0.45;
const WHITE = "#ffffff";
const NIGHT = "#06141f";
const STEPS = Array.from({ length: 51 }, (_, step) => step / 50);
const SAMPLES = [0, 0.25, 0.5, 0.75, 1];

/** How white each ring of light around a card's emoji is. Words may lie over the outermost. */
export const HALO_OPACITY = 0.07;

/** What `top` looks like at `opacity` over `ground`. Screens blend in sRGB, and so does this. */
export function blend(ground, top, opacity) {
  const [from, to] = [colord(ground).toRgb(), colord(top).toRgb()];
  const mix = (channel) =>
    from[channel] + (to[channel] - from[channel]) * opacity;
  return colord({ r: mix("r"), g: mix("g"), b: mix("b") }).toHex();
}

export const withOpacity = (color, opacity) =>
  colord(color).alpha(opacity).toHex();

/** The thinnest `veil` over a gradient that lets `ink` read everywhere on it. */
function veilOpacity([from, to], veil, ink) {
  const grounds = SAMPLES.map((along) => blend(from, to, along));
  return STEPS.find((opacity) =>
    grounds.every(
      (ground) =>
        colord(blend(ground, veil, opacity)).contrast(ink) >= MIN_CONTRAST,
    ),
  );
}

/** A dark veil alone turns orange to mud, so a colour is also deepened, which keeps it rich. */
const deepened = (color, ink, contrast = MIN_CONTRAST) => {
  const shadeAt = (share) =>
    blend(
      colord(color)
        .darken(share * 0.6)
        .toHex(),
      NIGHT,
      share,
    );
  return shadeAt(
    STEPS.find((share) => colord(shadeAt(share)).contrast(ink) >= contrast),
  );
};

function paled(gradient, ink, least = 0) {
  const opacity = Math.max(least, veilOpacity(gradient, WHITE, ink));
  return gradient.map((color) => blend(color, WHITE, opacity));
}

/** The darker of a gradient's colours, deepened: a shadow in the place's own light. */
const shadeOf = ([a, b]) =>
  deepened(
    colord(a).luminance() < colord(b).luminance() ? a : b,
    WHITE,
    SHADE_CONTRAST,
  );

function derive(gradient, { name, colors }) {
  const ink =
    veilOpacity(gradient, WHITE, NIGHT) === 0 &&
    veilOpacity(gradient, NIGHT, WHITE) > 0.35
      ? NIGHT
      : WHITE;
  const veil = ink === WHITE ? shadeOf(gradient) : WHITE;
  const underWords =
    ink === WHITE
      ? gradient.map((color) => blend(color, WHITE, HALO_OPACITY))
      : gradient;
  return {
    /** The colours as picked. Text on them is `ink`, over `veil`. */
    gradient,
    ink,
    veil: withOpacity(veil, veilOpacity(underWords, veil, ink)),
    /** The gradient made fit for `ink` with no veil, for my bubbles. */
    fill:
      ink === WHITE
        ? gradient.map((color) => deepened(color, ink))
        : paled(gradient, ink),
    /** Behind the top of the group's screens, under the theme's own text colours. */
    wash:
      name === "dark"
        ? gradient.map((color) => deepened(color, colors.muted, WASH_CONTRAST))
        : paled(gradient, colors.muted),
    /** Pale, for a face with no photo, so that it stands out on any card. */
    pastel: paled(gradient, NIGHT, PASTEL_WHITE),
    onPastel: NIGHT,
  };
}

const derived = new Map();

export function placeColors({ colorA, colorB }, theme) {
  const key = colorA + colorB + theme.name;
  if (!derived.has(key)) derived.set(key, derive([colorA, colorB], theme));
  return derived.get(key);
}
