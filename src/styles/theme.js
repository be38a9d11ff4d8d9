import { createContext, useContext } from 'react';
import { memoizeByReference } from '@civar/domain/memoize';
import { dark, light } from '@civar/domain/palette';

export const THEMES = {
  light: { colors: light, dark: false },
  dark: { colors: dark, dark: true },
};

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that provides `makeStyles(colors)` for the current theme. */
export function createThemedStyles(makeStyles) {
  const getStyles = memoizeByReference(makeStyles);
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
