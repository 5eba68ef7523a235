import { hasErrorCode } from '@manager/api/errors';
import { ButtonLink } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { EmptyState } from '@manager/components/ui/empty-state';
import { QueryContent } from '@manager/components/ui/error-state';
import { Pagination } from '@manager/components/ui/pagination';
import { incidentParameter, useTeam } from '@manager/hooks/use-team';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { formatQuantity } from '@manager/lib/format';
import type { UseQueryResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { type LucideIcon, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation, useSearchParams } from 'react-router';

const nonFilterParameters = [incidentParameter, 'sort', 'direction'];

interface EmptyListProps {
  /** Singular, such as `form`. */
  noun: string;
  icon: LucideIcon;
  /** Says how the first record gets here. */
  emptyMessage: string;
}

/** Tells an incident without records from filters that match none. */
export function EmptyList({ noun, icon, emptyMessage }: EmptyListProps) {
  const { buildPath } = useTeam();
  const { pathname } = useLocation();
  const [searchParams] = useSearchParams();
  if ([...searchParams.keys()].every((name) => nonFilterParameters.includes(name))) {
    return <EmptyState icon={icon} title={`No ${noun}s yet`} message={emptyMessage} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={`No ${noun}s match`}
      message="Try other words, or clear the filters."
      action={<ButtonLink to={buildPath(pathname)}>Clear filters</ButtonLink>}
    />
  );
}

interface ListPage<Item> {
  items: Item[];
  previousCursor: string | null;
  nextCursor: string | null;
}

function CursorPagination({ page, noun }: { page: ListPage<unknown>; noun: string }) {
  const parameters = useUrlParameters();
  const { items, previousCursor, nextCursor } = page;
  const createHandler = (changes: Record<string, string>) => () =>
    parameters.update(changes, { addsHistoryEntry: true });
  const quantity = formatQuantity(items.length, noun);
  return (
    <Pagination
      summary={previousCursor || nextCursor ? `${quantity} on this page` : quantity}
      onFirst={previousCursor ? createHandler({}) : undefined}
      onPrevious={previousCursor ? createHandler({ before: previousCursor }) : undefined}
      onNext={nextCursor ? createHandler({ after: nextCursor }) : undefined}
    />
  );
}

export interface PagedListProps<Item> extends EmptyListProps {
  query: UseQueryResult<ListPage<Item>>;
  children: (items: Item[]) => ReactNode;
}

export function PagedList<Item>({ query, children, ...emptyListProps }: PagedListProps<Item>) {
  const emptyList = <EmptyList {...emptyListProps} />;
  // The server refuses a filter or a cursor that was edited in the URL.
  if (hasErrorCode(query.error, 'invalid_request')) return <Card isFlush>{emptyList}</Card>;
  return (
    <Card isFlush className="overflow-hidden">
      <QueryContent query={query}>
        {(page) =>
          page.items.length === 0 ? (
            emptyList
          ) : (
            <div
              aria-busy={query.isPlaceholderData}
              className={clsx(query.isPlaceholderData && 'opacity-60 transition delay-300')}
            >
              {children(page.items)}
              <CursorPagination page={page} noun={emptyListProps.noun} />
            </div>
          )
        }
      </QueryContent>
    </Card>
  );
}
