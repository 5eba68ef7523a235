import type { ColorToken } from '@theme/tokens';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** A soft background and the text and icon color that is legible on it. */
export const toneStyles: Record<Tone, { backgroundClass: string; color: ColorToken }> = {
  neutral: { backgroundClass: 'bg-inset', color: 'muted' },
  info: { backgroundClass: 'bg-info-soft', color: 'info' },
  success: { backgroundClass: 'bg-success-soft', color: 'success' },
  warning: { backgroundClass: 'bg-warning-soft', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
};
