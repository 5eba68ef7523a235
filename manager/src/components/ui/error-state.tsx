import { describeError } from '@manager/api/errors';
import { CloudAlert, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';
import { Notice } from './notice';

export function ErrorNotice({ error }: { error: Error | null }) {
  return error ? (
    <Notice tone="danger" role="alert">
      {describeError(error)}
    </Notice>
  ) : null;
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }) {
  return (
    <EmptyState
      icon={CloudAlert}
      title="This could not be loaded"
      message={describeError(error)}
      action={
        <Button icon={RotateCw} onClick={onRetry}>
          Try again
        </Button>
      }
    />
  );
}

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the query's data. Data that has loaded once stays on screen when a refetch fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
