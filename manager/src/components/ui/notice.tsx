import { clsx } from 'clsx';
import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { type Tone, toneClasses } from './tones';

const toneIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  action?: ReactNode;
  role?: 'alert' | 'status';
  children?: ReactNode;
}

export function Notice({ tone, icon, title, action, role, children }: NoticeProps) {
  const Icon = icon ?? toneIcons[tone];
  return (
    <div
      role={role}
      className={clsx(
        'flex flex-wrap items-center gap-3 rounded-card px-4 py-3 print:border print:border-outline',
        tone === 'neutral' ? 'border bg-surface text-muted' : toneClasses[tone],
      )}
    >
      <div className="flex min-w-48 flex-1 gap-3">
        <Icon size={20} className="shrink-0" />
        <div className="min-w-0 [overflow-wrap:anywhere]">
          {title ? <p className="font-semibold">{title}</p> : null}
          {children}
        </div>
      </div>
      {action}
    </div>
  );
}
