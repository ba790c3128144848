import { createContext, useContext } from 'react';
import { palettes } from './palettes';

export const themes = {
  light: { isDark: false, colors: palettes.light },
  dark: { isDark: true, colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}
