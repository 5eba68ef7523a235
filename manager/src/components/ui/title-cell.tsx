import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

interface TitleCellProps {
  symbol?: ReactNode;
  title: string;
  /** Makes the whole table row or list item a link. */
  to?: string;
  subtitle?: ReactNode;
  children?: ReactNode;
}

export function TitleCell({ symbol, title, to, subtitle, children }: TitleCellProps) {
  const { pathname } = useLocation();
  return (
    <div className="flex min-w-36 items-center gap-3">
      {symbol}
      <div className="min-w-0">
        <p className="user-text font-semibold">
          {to ? (
            <Link to={to} state={{ previousPathname: pathname }} className="stretched-link">
              {title}
            </Link>
          ) : (
            title
          )}
        </p>
        {subtitle ? (
          <p className="user-text line-clamp-2 text-caption text-muted">{subtitle}</p>
        ) : null}
        {children}
      </div>
    </div>
  );
}
