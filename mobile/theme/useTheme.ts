import { StyleSheet, useColorScheme } from "react-native";
import { palettes, type Colors } from "./tokens";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
}

const themes = {
  light: { scheme: "light", colors: palettes.light },
  dark: { scheme: "dark", colors: palettes.dark },
} satisfies Record<string, Theme>;

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? themes.dark : themes.light;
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
