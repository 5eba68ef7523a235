import { useSnapshotPolling } from '@manager/api/snapshot';
import { ConnectionBanner } from '@manager/components/layout/status-banners';
import { Button, ButtonLink } from '@manager/components/ui/button';
import { useTeam } from '@manager/hooks/use-team';
import { formatDateTime } from '@manager/lib/format';
import { ChevronLeft, Printer } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Outlet } from 'react-router';

import { joinDetails } from '@/lib/text';
import { toOffsetIsoString } from '@/lib/time';

export function PrintLayout() {
  useSnapshotPolling();
  return (
    <>
      <header>
        <ConnectionBanner />
      </header>
      <main className="mx-auto flex min-h-dvh max-w-[54rem] flex-col gap-4 p-4 print:block print:min-h-0 print:max-w-none print:p-0">
        <Outlet />
      </main>
    </>
  );
}

interface PrintSheetProps {
  /** What kind of document this is, such as `Structure Triage`. */
  documentType: string;
  title: string;
  symbol: ReactNode;
  backPath: string;
  options?: ReactNode;
  children: ReactNode;
}

/** A document for the local authority, with a toolbar that is not printed. */
export function PrintSheet(props: PrintSheetProps) {
  const { documentType, title, symbol, backPath, options, children } = props;
  const { user, membership, incident, buildPath } = useTeam();
  const [openedAt] = useState(Date.now);

  return (
    <>
      {/* The browser suggests the title as the name of the PDF file. */}
      <title>{joinDetails(incident.isExercise && 'EXERCISE', title, documentType)}</title>
      <div className="flex flex-wrap items-center justify-between gap-3 print:hidden">
        <ButtonLink icon={ChevronLeft} to={buildPath(backPath)}>
          Back
        </ButtonLink>
        {options}
        <Button variant="primary" icon={Printer} onClick={() => window.print()}>
          Print or save as PDF
        </Button>
      </div>
      <article
        data-paper
        className="space-y-4 rounded border bg-surface p-6 text-caption text-foreground shadow-md sm:p-10 print:border-0 print:p-0 print:shadow-none"
      >
        {incident.isExercise ? (
          <p className="border-2 border-foreground p-2 text-center font-bold text-heading">
            EXERCISE · NOT A REAL INCIDENT
          </p>
        ) : null}
        <header className="flex flex-wrap items-center gap-4 border-b-2 border-foreground pb-4">
          {symbol}
          <div className="min-w-48 flex-1">
            <p className="font-semibold uppercase tracking-wide text-muted">{documentType}</p>
            <h1 className="user-text font-bold text-title">{title}</h1>
          </div>
          <p className="user-text max-w-64 text-end">
            <strong>{membership.team.name}</strong>
            <br />
            {incident.name}
          </p>
        </header>
        {children}
        <p className="user-text border-t pt-3 text-muted">
          Prepared by {user.displayName} with Sectormark, {formatDateTime(openedAt)}. Times are UTC
          {toOffsetIsoString(openedAt).slice(-6)} unless marked. Positions are WGS84. Codes are
          those of the INSARAG paper forms.
        </p>
      </article>
    </>
  );
}
