import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";
import { palettes, type Colors } from "./tokens";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
}

const themes = {
  light: { scheme: "light", colors: palettes.light },
  dark: { scheme: "dark", colors: palettes.dark },
} satisfies Record<string, Theme>;

const themeOf = (scheme: unknown): Theme => (scheme === "dark" ? themes.dark : themes.light);

// The scheme is read once and then only heard. Chromium sends no change event for a media query
// that was read since the change, as `useColorScheme` does in each component that mounts.
const useCurrentTheme = create(() => themeOf(Appearance.getColorScheme()));
Appearance.addChangeListener(({ colorScheme }) =>
  useCurrentTheme.setState(themeOf(colorScheme), true)
);

export function useTheme(): Theme {
  return useCurrentTheme();
}

/** Makes the hook that a `.styles.ts` file exports. Both sheets are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T
): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
