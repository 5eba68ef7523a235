import { client } from '@manager/api/client';
import { useRecordList } from '@manager/api/records';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import { AuthorFilter, FilterBar, FlaggedFilter } from '@manager/components/lists/filter-bar';
import { PagedTable } from '@manager/components/lists/paged-table';
import { receivedColumn } from '@manager/components/lists/record-columns';
import { RecordBadges } from '@manager/components/records/record-status';
import { TrackSymbol } from '@manager/components/records/record-symbols';
import type { Column } from '@manager/components/ui/table';
import { InstantText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { useSortedListQuery } from '@manager/hooks/use-list-parameters';
import { useTeam } from '@manager/hooks/use-team';
import { formatQuantity } from '@manager/lib/format';
import { formatTrackDuration, getTrackTitle } from '@manager/lib/record-text';
import { Route } from 'lucide-react';

import type { TrackItem } from '@/api/generated/schema';
import { formatDistance } from '@/lib/coordinates/format-distance';

const sortKeys = ['receivedAt', 'name', 'startedAt', 'distanceM'] as const;

function TrackTitle({ item }: { item: TrackItem }) {
  const { buildPath } = useTeam();
  return (
    <TitleCell
      symbol={<TrackSymbol track={item.record} />}
      title={getTrackTitle(item.record)}
      to={buildPath(`/tracks/${item.id}`)}
      subtitle={formatQuantity(item.record.pointCount, 'point')}
    >
      <RecordBadges item={item} />
    </TitleCell>
  );
}

const columns: Column<TrackItem, (typeof sortKeys)[number]>[] = [
  {
    header: 'Track',
    sort: { key: 'name', direction: 'ascending' },
    renderCell: (item) => <TrackTitle item={item} />,
  },
  {
    header: 'Distance',
    className: 'max-sm:hidden',
    sort: { key: 'distanceM', direction: 'descending' },
    renderCell: ({ record }) => formatDistance(record.distanceM, 'en'),
  },
  {
    header: 'Duration',
    className: 'max-sm:hidden',
    renderCell: ({ record }) => formatTrackDuration(record),
  },
  {
    header: 'Started',
    className: 'max-sm:hidden',
    sort: { key: 'startedAt', direction: 'descending' },
    renderCell: ({ record }) => <InstantText instant={record.startedAt} />,
  },
  receivedColumn,
];

export function TracksPage() {
  const listQuery = useSortedListQuery(sortKeys);
  const tracks = useRecordList('tracks', listQuery, (options) =>
    client.GET('/api/v1/teams/{teamId}/tracks', options),
  );

  return (
    <Page title="Tracks" actions={<ExportButton />}>
      <FilterBar searchLabel="Search tracks">
        <AuthorFilter />
        <FlaggedFilter />
      </FilterBar>
      <PagedTable
        label="Tracks"
        columns={columns}
        sortKeys={sortKeys}
        query={tracks}
        noun="track"
        icon={Route}
        emptyMessage="A track shows the ground that a squad has covered. It appears here once it is stopped and uploaded."
      />
    </Page>
  );
}
