/** Colours by role. Every theme has every role, and each text colour reads on its theme's grounds. */
import * as tokens from "./tokens";

const shared = {
  accent: "#55a8e1",
  onAccent: "#06192a",
  presence: "#44b244",
  onPresence: "#04200a",
  danger: "#eb4444",
  onDanger: "#1f0303",
  warning: "#e49f0c",
  onWarning: "#241700",
  hover: "#0000001a",
  pressed: "#0000004d",
  scrim: "#00000080",
  onScrim: "#ffffff",
  welcome: ["#013480", "#177fc0"],
  welcomeCard: "#ffffffeb",
};

const dark = {
  ...shared,
  backdrop: ["#0e283a", "#16638e"],
  surface: "#06141f73",
  raised: "#143247",
  frost: "#0a1e2db3",
  inset: "#ffffff14",
  hairline: "#ffffff0d",
  outline: "#ffffff40",
  text: "#ffffff",
  muted: "#cfe1ed",
  link: "#bfe3ff",
  error: "#ffd0cc",
};

const light = {
  ...shared,
  backdrop: ["#f1f7fb", "#c4e0f3"],
  surface: "#ffffffb8",
  raised: "#ffffff",
  frost: "#ffffffc4",
  inset: "#0e283a12",
  hairline: "#0e283a14",
  outline: "#0e283a40",
  text: "#0e283a",
  muted: "#3d566a",
  link: "#0b5488",
  error: "#a11d16",
};

export const themes = {
  dark: { ...tokens, name: "dark", colors: dark },
  light: { ...tokens, name: "light", colors: light },
};
