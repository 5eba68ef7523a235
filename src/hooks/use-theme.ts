import { type ThemeColors, themeColors, type ThemeName } from '@theme/tokens';
import { createContext, use } from 'react';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

/** For props that take a color value. Views and text use the Tailwind classes. */
export function useThemeColors(): ThemeColors {
  return themeColors[useThemeName()];
}
