import { hasErrorCode } from '@manager/api/errors';
import { Page, type ParentPage } from '@manager/components/layout/page';
import { EmptyState } from '@manager/components/ui/empty-state';
import { QueryContent } from '@manager/components/ui/error-state';
import { useTeam } from '@manager/hooks/use-team';
import type { UseQueryResult } from '@tanstack/react-query';
import { FileX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Navigate, useLocation } from 'react-router';

import type { DetailItem } from './record-card';

interface RecordLoaderProps<Item> {
  parent: ParentPage;
  query: UseQueryResult<Item>;
  children: (item: Item) => ReactNode;
}

/** Renders a record in the context of its own incident, or says why it cannot. */
export function RecordLoader<Item extends DetailItem>({
  parent,
  query,
  children,
}: RecordLoaderProps<Item>) {
  const { incident, incidents, buildPath } = useTeam();
  const { pathname } = useLocation();
  const item = query.data;

  if (hasErrorCode(query.error, 'record_not_found', 'invalid_request')) {
    return (
      <Page title="Record not found" parent={parent}>
        <EmptyState
          icon={FileX}
          title="Your team has no such record"
          message="It has been deleted, or the link is incomplete."
        />
      </Page>
    );
  }
  if (!item) {
    return (
      <Page title={parent.label} parent={parent}>
        <QueryContent query={query}>{children}</QueryContent>
      </Page>
    );
  }
  const { incidentId } = item.record;
  if (incidentId !== incident.id && incidents.some(({ id }) => id === incidentId)) {
    return <Navigate to={buildPath(pathname, incidentId)} replace />;
  }
  return children(item);
}

export function DetailColumns({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  return (
    <div className="grid items-start gap-4 lg:grid-cols-[minmax(0,1fr)_23rem]">
      <div className="flex min-w-0 flex-col gap-4">{children}</div>
      <div className="flex min-w-0 flex-col gap-4">{aside}</div>
    </div>
  );
}
