import { client } from '@manager/api/client';
import { useRecordList } from '@manager/api/records';
import { useSnapshot } from '@manager/api/snapshot';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import {
  AuthorFilter,
  FilterBar,
  FlaggedFilter,
  SelectFilter,
} from '@manager/components/lists/filter-bar';
import { PagedTable } from '@manager/components/lists/paged-table';
import { photosColumn, receivedColumn } from '@manager/components/lists/record-columns';
import { RecordBadges } from '@manager/components/records/record-status';
import { WaypointSymbol } from '@manager/components/records/record-symbols';
import type { Column } from '@manager/components/ui/table';
import { TitleCell } from '@manager/components/ui/title-cell';
import { useSortedListQuery } from '@manager/hooks/use-list-parameters';
import { useTeam } from '@manager/hooks/use-team';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { getWaypointTitle } from '@manager/lib/record-text';
import { MapPin } from 'lucide-react';

import type { WaypointItem } from '@/api/generated/schema';
import { formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { getIconLabel } from '@/lib/icons/icon-text';

const sortKeys = ['receivedAt', 'name'] as const;

function WaypointTitle({ item }: { item: WaypointItem }) {
  const { buildPath } = useTeam();
  return (
    <TitleCell
      symbol={<WaypointSymbol iconId={item.record.iconId} />}
      title={getWaypointTitle(item.record)}
      to={buildPath(`/waypoints/${item.id}`)}
      subtitle={getIconLabel(item.record.iconId, 'en')}
    >
      <RecordBadges item={item} />
    </TitleCell>
  );
}

const columns: Column<WaypointItem, (typeof sortKeys)[number]>[] = [
  {
    header: 'Waypoint',
    sort: { key: 'name', direction: 'ascending' },
    renderCell: (item) => <WaypointTitle item={item} />,
  },
  {
    header: 'Note',
    className: 'max-w-sm max-sm:hidden',
    renderCell: ({ record }) => <p className="user-text line-clamp-2">{record.note}</p>,
  },
  {
    header: 'Position',
    className: 'hidden whitespace-nowrap lg:table-cell',
    renderCell: ({ record }) => formatCoordinates(record, 'decimal'),
  },
  photosColumn,
  receivedColumn,
];

function IconFilter() {
  const iconIds = new Set(useSnapshot()?.waypoints.map(({ iconId }) => iconId));
  const options = [...iconIds]
    .map((iconId) => ({ value: iconId, label: getIconLabel(iconId, 'en') }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return <SelectFilter name="icon" label="Icon" defaultLabel="All icons" options={options} />;
}

export function WaypointsPage() {
  const parameters = useUrlParameters();
  const listQuery = {
    ...useSortedListQuery(sortKeys),
    iconId: parameters.get('icon'),
  };
  const waypoints = useRecordList('waypoints', listQuery, (options) =>
    client.GET('/api/v1/teams/{teamId}/waypoints', options),
  );

  return (
    <Page title="Waypoints" actions={<ExportButton />}>
      <FilterBar searchLabel="Search waypoints">
        <IconFilter />
        <AuthorFilter />
        <FlaggedFilter />
      </FilterBar>
      <PagedTable
        label="Waypoints"
        columns={columns}
        sortKeys={sortKeys}
        query={waypoints}
        noun="waypoint"
        icon={MapPin}
        emptyMessage="Hazards, victims and facilities that your team marks in the app appear here."
      />
    </Page>
  );
}
