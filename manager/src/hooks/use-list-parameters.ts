import type { Sort } from '@manager/components/ui/table';

import { useUrlParameters } from './use-url-parameters';

const sortDirections = ['ascending', 'descending'] as const;

export type SortKeys<SortKey extends string> = readonly [SortKey, ...SortKey[]];

interface SortState<SortKey extends string> {
  sort: Sort<SortKey>;
  onSortChange(sort: Sort<SortKey>): void;
}

/** The sort in the URL. The default is the first of `sortKeys`, in `defaultDirection`. */
export function useSortParameters<SortKey extends string>(
  sortKeys: SortKeys<SortKey>,
  defaultDirection: Sort['direction'] = 'descending',
): SortState<SortKey> {
  const parameters = useUrlParameters();
  return {
    sort: {
      key: parameters.getOption('sort', sortKeys) ?? sortKeys[0],
      direction: parameters.getOption('direction', sortDirections) ?? defaultDirection,
    },
    onSortChange: ({ key, direction }) => parameters.update({ sort: key, direction }),
  };
}

interface CommonListQuery {
  search?: string;
  authorId?: string;
  isFlagged?: boolean;
  after?: string;
  before?: string;
}

/** The API parameters that `FilterBar` and `PagedList` keep in the URL. */
export function useCommonListQuery(): CommonListQuery {
  const parameters = useUrlParameters();
  return {
    search: parameters.get('search'),
    authorId: parameters.get('author'),
    isFlagged: parameters.get('flagged') === 'true' || undefined,
    after: parameters.get('after'),
    before: parameters.get('before'),
  };
}

/** `useCommonListQuery` with the sort that `PagedTable` keeps in the URL. */
export function useSortedListQuery<SortKey extends string>(
  sortKeys: SortKeys<SortKey>,
): CommonListQuery & { sort: SortKey; direction: Sort['direction'] } {
  const { key, direction } = useSortParameters(sortKeys).sort;
  return { ...useCommonListQuery(), sort: key, direction };
}
