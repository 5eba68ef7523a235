import { type Column, Table } from '@manager/components/ui/table';
import { type SortKeys, useSortParameters } from '@manager/hooks/use-list-parameters';
import { isAnnotated, type RecordItem } from '@manager/lib/record-warnings';

import { PagedList, type PagedListProps } from './paged-list';

interface PagedTableProps<Item, SortKey extends string> extends Omit<
  PagedListProps<Item>,
  'children'
> {
  label: string;
  columns: Column<Item, SortKey>[];
  /** The same as for `useSortedListQuery`. */
  sortKeys: SortKeys<SortKey>;
}

/** A sortable table of records, in which resolved, duplicate and void ones are dimmed. */
export function PagedTable<Item extends RecordItem, SortKey extends string>({
  label,
  columns,
  sortKeys,
  ...listProps
}: PagedTableProps<Item, SortKey>) {
  const sortProps = useSortParameters(sortKeys);
  return (
    <PagedList {...listProps}>
      {(items) => (
        <Table
          label={label}
          columns={columns}
          rows={items}
          getRowKey={({ id }) => id}
          isRowDimmed={isAnnotated}
          {...sortProps}
        />
      )}
    </PagedList>
  );
}
