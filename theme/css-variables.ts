import { themeColors, type ThemeName } from './tokens';

function toKebabCase(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

/** Returns a theme's colors as CSS variables, such as `--accent-text: 194 65 12`. */
export function createCssVariables(themeName: ThemeName): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(themeColors[themeName]).map(([token, hexColor]) => [
      `--${toKebabCase(token)}`,
      toRgbChannels(hexColor),
    ]),
  );
}

/** Tailwind's `colors` setting. Each color reads its CSS variable, so no class needs `dark:`. */
export const tailwindColors: Record<string, string> = Object.fromEntries([
  ['transparent', 'transparent'],
  ...Object.keys(themeColors.light)
    .map(toKebabCase)
    .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
]);
