/** Derives readable colours from any two that a group picks. */
import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

extend([a11y]);

const MIN_CONTRAST = 4.6;
const WHITE = "#ffffff";
const NIGHT = "#06141f";
const STEPS = Array.from({ length: 51 }, (_, step) => step / 50);
const SAMPLES = [0, 0.25, 0.5, 0.75, 1];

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

function veiled(gradient, veil, ink) {
  const opacity = veilOpacity(gradient, veil, ink);
  return gradient.map((color) => blend(color, veil, opacity));
}

function derive(gradient, { name, colors }) {
  const ink =
    veilOpacity(gradient, WHITE, NIGHT) === 0 &&
    veilOpacity(gradient, NIGHT, WHITE) > 0.35
      ? NIGHT
      : WHITE;
  const veil = ink === WHITE ? NIGHT : WHITE;
  return {
    /** The colours as picked. Text on them is `ink`, over `veil`. */
    gradient,
    ink,
    veil: withOpacity(veil, veilOpacity(gradient, veil, ink)),
    /** The gradient with its veil already in it, for my bubbles. */
    fill: veiled(gradient, veil, ink),
    /** Behind the top of the group's screens, under the theme's own text colours. */
    wash: veiled(gradient, name === "dark" ? NIGHT : WHITE, colors.muted),
  };
}

const derived = new Map();

export function placeColors({ colorA, colorB }, theme) {
  const key = colorA + colorB + theme.name;
  if (!derived.has(key)) derived.set(key, derive([colorA, colorB], theme));
  return derived.get(key);
}
