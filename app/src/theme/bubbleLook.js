import { colord } from "colord";

/** The colours inside a bubble. Mine take the group's `tint`, and their insets lean away from its ink. */
export function bubbleLook({ colors }, tint) {
  if (!tint)
    return {
      ink: colors.text,
      soft: colors.muted,
      link: colors.link,
      bar: colors.accent,
      inset: colors.inset,
    };
  const { ink } = tint;
  const inset = colord(ink).isLight() ? "#00000038" : "#ffffff66";
  return { ink, soft: ink, link: ink, bar: ink, inset };
}
