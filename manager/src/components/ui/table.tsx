import { clsx } from 'clsx';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';

type SortDirection = 'ascending' | 'descending';

export interface Sort<Key extends string = string> {
  key: Key;
  direction: SortDirection;
}

export interface Column<Row, SortKey extends string = string> {
  header: string;
  /** For a column whose content explains itself; screen readers still announce the header. */
  isHeaderHidden?: boolean;
  /** Makes the column sortable. The first click applies this sort and the second reverses it. */
  sort?: Sort<SortKey>;
  className?: string;
  renderCell: (row: Row) => ReactNode;
}

interface SortProps<SortKey extends string> {
  sort?: Sort<SortKey>;
  onSortChange?: (sort: Sort<SortKey>) => void;
}

interface TableProps<Row, SortKey extends string> extends SortProps<SortKey> {
  label: string;
  columns: Column<Row, SortKey>[];
  rows: Row[];
  getRowKey: (row: Row) => string;
  isRowDimmed?: (row: Row) => boolean;
  /** Called with the row under the pointer or the focus, and with null when it leaves. */
  onRowHighlight?: (row: Row | null) => void;
}

const cellClasses = 'px-2.5 first:ps-4 last:pe-4';
const directionIcons = { ascending: ArrowUp, descending: ArrowDown };

function HeaderCell<Row, SortKey extends string>({
  column,
  sort,
  onSortChange,
}: SortProps<SortKey> & { column: Column<Row, SortKey> }) {
  const columnSort = column.sort;
  const direction = columnSort && columnSort.key === sort?.key ? sort.direction : undefined;
  const SortIcon = direction ? directionIcons[direction] : ChevronsUpDown;
  const reversedDirection = direction === 'ascending' ? 'descending' : 'ascending';
  return (
    <th
      scope="col"
      aria-sort={direction}
      className={clsx(
        'h-11 whitespace-nowrap text-start font-medium text-caption text-muted',
        cellClasses,
        column.className,
      )}
    >
      {columnSort && onSortChange ? (
        <button
          type="button"
          className={clsx(
            'inline-flex h-11 items-center gap-1 rounded hover:text-foreground focus-visible:-outline-offset-2',
            direction && 'font-semibold text-foreground',
          )}
          onClick={() =>
            onSortChange(direction ? { ...columnSort, direction: reversedDirection } : columnSort)
          }
        >
          {column.header}
          <SortIcon size={14} />
        </button>
      ) : (
        <span className={clsx(column.isHeaderHidden && 'sr-only')}>{column.header}</span>
      )}
    </th>
  );
}

export function Table<Row, SortKey extends string = string>({
  label,
  columns,
  rows,
  getRowKey,
  isRowDimmed,
  onRowHighlight,
  ...sortProps
}: TableProps<Row, SortKey>) {
  return (
    <div className="relative overflow-x-auto">
      <table aria-label={label} className="w-full tabular-nums">
        <thead>
          <tr>
            {columns.map((column) => (
              <HeaderCell key={column.header} column={column} {...sortProps} />
            ))}
          </tr>
        </thead>
        <tbody onMouseLeave={() => onRowHighlight?.(null)} onBlur={() => onRowHighlight?.(null)}>
          {rows.map((row) => (
            <tr
              key={getRowKey(row)}
              onMouseEnter={() => onRowHighlight?.(row)}
              onFocus={() => onRowHighlight?.(row)}
              className={clsx(
                'relative break-inside-avoid border-t has-[.stretched-link]:hover:bg-inset/70',
                isRowDimmed?.(row) &&
                  'bg-inset/50 text-muted [&_span[data-symbol]]:bg-inset [&_span[data-symbol]]:text-muted [&_svg[data-symbol]]:opacity-40',
              )}
            >
              {columns.map((column) => (
                <td key={column.header} className={clsx('py-2.5', cellClasses, column.className)}>
                  {column.renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
