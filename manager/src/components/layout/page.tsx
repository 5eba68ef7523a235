import { useTeam } from '@manager/hooks/use-team';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation, useNavigate } from 'react-router';

export interface ParentPage {
  label: string;
  path: string;
}

/** Goes back in history when the user came from `parent`, which restores its filters and scroll. */
function ParentLink({ parent }: { parent: ParentPage }) {
  const { buildPath } = useTeam();
  const navigate = useNavigate();
  const state: { previousPathname?: string } | null = useLocation().state;
  return (
    <Link
      to={buildPath(parent.path)}
      aria-label={`Back to ${parent.label}`}
      className="-mb-2 -ms-1 flex h-7 items-center gap-0.5 self-start rounded pe-1 font-medium text-muted hover:text-foreground"
      onClick={(event) => {
        if (state?.previousPathname !== parent.path) return;
        event.preventDefault();
        void navigate(-1);
      }}
    >
      <ChevronLeft size={18} />
      {parent.label}
    </Link>
  );
}

interface PageProps {
  title: string;
  /** Defaults to the name of the incident on screen. */
  subtitle?: ReactNode;
  symbol?: ReactNode;
  parent?: ParentPage;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, symbol, parent, actions, children }: PageProps) {
  const { incident } = useTeam();
  return (
    <>
      <title>{`${title} · Sectormark`}</title>
      {parent ? <ParentLink parent={parent} /> : null}
      <header className="flex flex-wrap items-center gap-3">
        {symbol}
        <div className="min-w-48 flex-1">
          <h1 className="user-text font-bold text-title">{title}</h1>
          <p className="user-text text-caption text-muted">{subtitle ?? incident.name}</p>
        </div>
        {actions ? <div className="flex flex-wrap items-center gap-2">{actions}</div> : null}
      </header>
      {children}
    </>
  );
}
