// Resolves the appearance setting to a theme, and builds style sheets from it.
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from './colors.js';

const THEMES = {
  dark: { colorScheme: 'dark', colors: PALETTES.dark },
  light: { colorScheme: 'light', colors: PALETTES.light },
};
const styleSheetCaches = { dark: new WeakMap(), light: new WeakMap() };
const ThemeContext = createContext(THEMES.dark);

export function ThemeProvider({ appearance, children }) {
  const systemColorScheme = useColorScheme();
  const theme = THEMES[appearance] ?? THEMES[systemColorScheme] ?? THEMES.dark;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Runs `createStyles(colors)` once per theme, however many components use it. */
export function useStyles(createStyles) {
  const { colorScheme, colors } = useTheme();
  const cache = styleSheetCaches[colorScheme];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(colors));
  return cache.get(createStyles);
}
