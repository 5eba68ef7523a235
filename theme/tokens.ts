/** Design tokens of the app and the manager. Each color is also a Tailwind class in kebab case. */

const lightColors = {
  background: '#F1F5F9',
  surface: '#FFFFFF',
  /** A recessed area on a surface: icon tiles, stepper buttons, statistics. */
  inset: '#F1F5F9',
  border: '#E2E8F0',
  /** The outline of an input or a secondary button; 3:1 against a surface. */
  outline: '#8190A5',
  foreground: '#0F172A',
  muted: '#475569',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  accentText: '#C2410C',
  accentSoft: '#FFF7ED',
  /** A selected chip or segment. */
  selected: '#0F172A',
  onSelected: '#FFFFFF',
  danger: '#B91C1C',
  dangerSoft: '#FEE2E2',
  warning: '#92400E',
  warningSoft: '#FEF3C7',
  success: '#166534',
  successSoft: '#DCFCE7',
  info: '#075985',
  infoSoft: '#E0F2FE',

  /** The dark band of Home and of the manager's sidebar, the same in both themes. */
  banner: '#0F172A',
  bannerInset: '#1E293B',
  onBanner: '#F8FAFC',
  onBannerMuted: '#CBD5E1',
  onBannerAccent: '#FB923C',
  onBannerWarning: '#FCD34D',
  onBannerSuccess: '#86EFAC',
  /** Fills that carry white text in both themes. */
  slateFill: '#334155',
  dangerFill: '#B91C1C',
  successFill: '#166534',
  scrim: '#020617',

  triageA: '#B91C1C',
  triageB: '#FB923C',
  triageC: '#FDE047',
  triageD: '#334155',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;
export type ThemeName = 'light' | 'dark';

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#020617',
  surface: '#0F172A',
  inset: '#1E293B',
  border: '#1E293B',
  outline: '#64748B',
  foreground: '#F1F5F9',
  muted: '#94A3B8',
  accentText: '#FB923C',
  accentSoft: '#2B1608',
  selected: '#F1F5F9',
  onSelected: '#0F172A',
  danger: '#FCA5A5',
  dangerSoft: '#3F1215',
  warning: '#FCD34D',
  warningSoft: '#3A2606',
  success: '#86EFAC',
  successSoft: '#0B2E1A',
  info: '#7DD3FC',
  infoSoft: '#0B2A40',
};

export const themeColors: Record<ThemeName, ThemeColors> = { light: lightColors, dark: darkColors };

/** Font size and line height in rem, so that both follow the user's text size. */
export const fontSizes: Record<string, [string, string]> = {
  display: ['2rem', '2.375rem'],
  title: ['1.5rem', '1.875rem'],
  heading: ['1.125rem', '1.5rem'],
  body: ['1rem', '1.375rem'],
  label: ['0.9375rem', '1.25rem'],
  caption: ['0.8125rem', '1.125rem'],
};

export const cardRadius = 12;
