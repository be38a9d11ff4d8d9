import { createContext, useContext } from 'react';
import { dark, light } from '@civar/domain/palette';

export const THEMES = {
  light: { colors: light, dark: false },
  dark: { colors: dark, dark: true },
};

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that provides `makeStyles(colors)` for the current theme. */
export function createThemedStyles(makeStyles) {
  const sheets = { light: makeStyles(light), dark: makeStyles(dark) };
  return function useStyles() {
    return useTheme().dark ? sheets.dark : sheets.light;
  };
}
