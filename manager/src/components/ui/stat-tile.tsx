import { clsx } from 'clsx';
import type { ReactNode } from 'react';

const toneClasses = { danger: 'text-danger', success: 'text-success' };

export function StatTiles({ children }: { children: ReactNode }) {
  return (
    <dl className="grid grid-cols-2 gap-3 sm:grid-cols-[repeat(5,auto)] xl:gap-4">{children}</dl>
  );
}

interface StatTileProps {
  label: string;
  value: string;
  tone?: keyof typeof toneClasses;
  /** Continues the value, as in "17 and 1 site unknown". */
  qualifier?: string;
  footnote?: ReactNode;
}

export function StatTile({ label, value, tone, qualifier, footnote }: StatTileProps) {
  return (
    <div className="row-span-2 grid grid-rows-subgrid gap-0 rounded-card border bg-surface p-3 max-sm:first:col-span-2 lg:p-4 print:p-2">
      <dt className="font-medium text-caption text-muted">{label}</dt>
      <dd>
        <p className="flex flex-wrap items-baseline gap-x-2">
          <span className={clsx('font-bold text-display tabular-nums', tone && toneClasses[tone])}>
            {value}
          </span>{' '}
          {qualifier ? <span className="font-medium text-caption">{qualifier}</span> : null}
        </p>
        {footnote ? <p className="user-text text-caption text-muted">{footnote}</p> : null}
      </dd>
    </div>
  );
}
