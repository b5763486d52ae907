import { duration } from "./tokens";

/** Eases hover and press colours in and out. */
export const fade = {
  transitionProperty: "background-color",
  transitionDuration: `${duration.quick}ms`,
};
