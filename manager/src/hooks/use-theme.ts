import type { ThemeName } from '@theme/tokens';
import { create } from 'zustand';

const storageKey = 'sectormark.theme';
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function getSystemTheme(): ThemeName {
  return darkSchemeQuery.matches ? 'dark' : 'light';
}

function resolveTheme(): ThemeName {
  const storedTheme = localStorage.getItem(storageKey);
  return storedTheme === 'light' || storedTheme === 'dark' ? storedTheme : getSystemTheme();
}

export const useTheme = create<ThemeName>(resolveTheme);

function applyTheme(): void {
  const theme = resolveTheme();
  document.documentElement.dataset.theme = theme;
  useTheme.setState(theme, true);
}

export function initializeTheme(): void {
  applyTheme();
  darkSchemeQuery.addEventListener('change', applyTheme);
}

/** Choosing the system's own theme removes the override, so the page follows the system again. */
export function setTheme(theme: ThemeName): void {
  if (theme === getSystemTheme()) localStorage.removeItem(storageKey);
  else localStorage.setItem(storageKey, theme);
  applyTheme();
}
