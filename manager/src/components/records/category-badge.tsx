import { clsx } from 'clsx';

import type { TriageCategory } from '@/lib/worksites/types';
import common from '@/translations/en/common.json';

const categoryStyles = {
  A: { className: 'bg-triage-a text-on-accent', glyph: 'A' },
  B: { className: 'bg-triage-b text-banner', glyph: 'B' },
  C: { className: 'bg-triage-c text-banner', glyph: 'C' },
  D: { className: 'bg-triage-d text-on-accent dark:border dark:border-outline', glyph: 'D' },
  none: { className: 'bg-inset text-muted', glyph: '–' },
  unknown: { className: 'bg-inset text-muted', glyph: '?' },
};

export const symbolSizeClasses = {
  regular: 'size-8 rounded-lg text-body',
  large: 'size-12 rounded-card text-title',
};

export type SymbolSize = keyof typeof symbolSizeClasses;

interface CategoryBadgeProps {
  category: TriageCategory | null;
  size?: SymbolSize;
}

export function CategoryBadge({ category, size = 'regular' }: CategoryBadgeProps) {
  const categoryKey = category ?? 'unknown';
  const { className, glyph } = categoryStyles[categoryKey];
  return (
    <span
      role="img"
      data-symbol
      aria-label={common.category[categoryKey]}
      className={clsx(
        'grid shrink-0 place-items-center font-bold [print-color-adjust:exact]',
        symbolSizeClasses[size],
        className,
      )}
    >
      {glyph}
    </span>
  );
}

export const categoryOptions = (['A', 'B', 'C', 'D', 'none'] as const).map((category) => ({
  value: category,
  label: common.category[category],
}));
