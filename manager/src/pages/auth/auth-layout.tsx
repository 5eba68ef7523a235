import { Logo } from '@manager/components/layout/logo';
import { CategoryBadge } from '@manager/components/records/category-badge';
import type { ReactNode } from 'react';

import auth from '@/translations/en/auth.json';

const streetOffsets = Array.from({ length: 13 }, (_, index) => index * 120 - 240);

function StreetPattern() {
  return (
    <svg
      aria-hidden
      viewBox="0 0 800 900"
      preserveAspectRatio="xMidYMid slice"
      className="absolute inset-0 hidden size-full lg:block"
    >
      <g transform="rotate(14 400 450)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        {streetOffsets.map((offset, index) => (
          <path
            key={offset}
            d={`M${offset} -300V1300M-300 ${offset}H1300`}
            strokeWidth={index % 3 === 0 ? 14 : 5}
            className="stroke-banner-inset"
          />
        ))}
        <path d="M240 600V480H360V360H480V240H600" strokeWidth={6} className="stroke-accent" />
      </g>
      {(
        [
          ['A', 400, 328],
          ['B', 560, 470],
          ['C', 230, 230],
        ] as const
      ).map(([category, x, y]) => (
        <foreignObject key={category} x={x} y={y} width={48} height={48}>
          <CategoryBadge category={category} size="large" />
        </foreignObject>
      ))}
    </svg>
  );
}

interface AuthLayoutProps {
  title: string;
  introduction?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, introduction, footer, children }: AuthLayoutProps) {
  return (
    <div className="flex min-h-dvh flex-col bg-surface lg:flex-row">
      <title>{`${title} · Sectormark`}</title>
      <header className="relative flex flex-col justify-between bg-banner p-6 dark:bg-scrim lg:w-1/2 lg:p-10">
        <StreetPattern />
        <div className="relative">
          <Logo />
        </div>
        <p className="relative hidden max-w-md font-bold text-display text-on-banner lg:block">
          {auth.tagline}
        </p>
      </header>
      <main className="m-auto flex w-full max-w-[27rem] flex-col gap-5 px-6 py-10">
        <div>
          <h1 className="user-text font-bold text-title">{title}</h1>
          {introduction ? <p className="user-text mt-1.5 text-muted">{introduction}</p> : null}
        </div>
        {children}
        {footer ? <p className="user-text border-t pt-5 text-muted">{footer}</p> : null}
      </main>
    </div>
  );
}
