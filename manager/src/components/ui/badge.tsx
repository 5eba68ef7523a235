import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { type Tone, toneClasses } from './tones';

interface BadgeProps {
  tone?: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon: Icon, children }: BadgeProps) {
  return (
    <span
      className={clsx(
        'inline-flex items-center gap-1 rounded-xl px-2 py-0.5 font-semibold text-caption',
        toneClasses[tone],
      )}
    >
      {Icon ? <Icon size={13} strokeWidth={2.5} className="shrink-0" /> : null}
      {children}
    </span>
  );
}
