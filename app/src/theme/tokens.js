/** Measures that are the same in every theme. */

export const space = { tiny: 5, small: 10, medium: 15, large: 20, huge: 30 };

export const radius = { nested: 10, bubble: 18, card: 25, pill: 999 };

export const size = {
  control: 45,
  header: 50,
  sidePane: 340,
  dialog: 520,
  column: 768,
  /** From this window width, cards stay on the left and dialogs are centred. */
  wideWindow: 768,
};

export const fontSize = {
  tiny: 12,
  small: 14,
  body: 16,
  large: 18,
  title: 20,
  heading: 24,
  display: 32,
};

export const fontWeight = {
  regular: "400",
  medium: "500",
  semibold: "600",
  bold: "700",
};

export const duration = { quick: 200 };
