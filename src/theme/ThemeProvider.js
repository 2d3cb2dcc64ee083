import { createContext, useContext, useMemo } from 'react';

import { darkColors, lightColors } from './colors';

/** @typedef {{scheme: 'dark' | 'light', colors: import('./colors').Colors}} Theme */

const THEMES = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

const ThemeContext = createContext(THEMES.dark);

/**
 * May be nested to fix the scheme of one subtree, such as the camera screen.
 * @param {{scheme: 'dark' | 'light', children: import('react').ReactNode}} props
 */
export function ThemeProvider({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

/** @returns {Theme} */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * @template Styles
 * @param {(colors: import('./colors').Colors) => Styles} createStyles A module-level function.
 * @returns {Styles}
 */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
