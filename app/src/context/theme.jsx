import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { useStore } from "zustand";
import { preferencesStore } from "@/store/preferences";
import { placeColors } from "@/theme/placeColors";
import { themes } from "@/theme/themes";

const ThemeContext = createContext(themes.dark);

/** Follows the person's choice, or else the system. `name` fixes the theme for one part of a screen. */
export const ThemeProvider = ({ name, children }) => {
  const system = useColorScheme();
  const chosen = useStore(preferencesStore, (preferences) => preferences.theme);
  return (
    <ThemeContext
      value={themes[name ?? chosen] ?? themes[system] ?? themes.dark}
    >
      {children}
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);

export const usePlaceColors = (group) => placeColors(group, useTheme());

const sheets = new WeakMap();

/** A component's styles, made once per theme. */
export function useStyles(stylesFor) {
  const theme = useTheme();
  if (!sheets.has(stylesFor)) sheets.set(stylesFor, {});
  return (sheets.get(stylesFor)[theme.name] ??= StyleSheet.create(
    stylesFor(theme),
  ));
}
