import { useSnapshotQuery } from '@manager/api/snapshot';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import {
  FilterBar,
  FlaggedFilter,
  SelectFilter,
  ToggleFilter,
} from '@manager/components/lists/filter-bar';
import { EmptyList } from '@manager/components/lists/paged-list';
import { categoryOptions } from '@manager/components/records/category-badge';
import { Card } from '@manager/components/ui/card';
import { QueryContent } from '@manager/components/ui/error-state';
import { Pagination } from '@manager/components/ui/pagination';
import { type Column, Table } from '@manager/components/ui/table';
import {
  liveColumn,
  missingColumn,
  updatedColumn,
  WorksiteTitle,
} from '@manager/components/worksites/worksite-columns';
import { useSortParameters } from '@manager/hooks/use-list-parameters';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { formatCount, formatQuantity } from '@manager/lib/format';
import type { IncidentWorksite } from '@manager/lib/incident-snapshot';
import {
  filterWorksites,
  sortWorksites,
  type WorksiteSortKey,
  worksiteSortKeys,
} from '@manager/lib/worksite-lists';
import { formatWorksiteLocation, isWorksiteDimmed } from '@manager/lib/worksite-text';
import { Building2, HeartPulse } from 'lucide-react';

import worksiteText from '@/translations/en/worksites.json';

const PAGE_SIZE = 50;
const statusOptions = Object.entries(worksiteText.statuses).map(([value, label]) => ({
  value,
  label,
}));

const columns: Column<IncidentWorksite, WorksiteSortKey>[] = [
  {
    header: 'Priority',
    sort: { key: 'priority', direction: 'ascending' },
    renderCell: (worksite) => (
      <WorksiteTitle worksite={worksite} subtitle={formatWorksiteLocation(worksite)} />
    ),
  },
  {
    header: 'Status and team',
    className: 'max-sm:hidden',
    renderCell: ({ status, teamOnSite }) => (
      <>
        <p>{worksiteText.statuses[status]}</p>
        <p className="user-text text-caption text-muted">{teamOnSite}</p>
      </>
    ),
  },
  liveColumn,
  missingColumn,
  {
    header: 'Rescued',
    className: 'hidden lg:table-cell',
    renderCell: ({ rescuedCount }) => rescuedCount,
  },
  {
    header: 'Recovered',
    className: 'hidden lg:table-cell',
    renderCell: ({ recoveredCount }) => recoveredCount,
  },
  updatedColumn,
];

/** Worksites are derived from all forms of the incident, so the browser filters and pages them. */
function WorksiteTable({ worksites }: { worksites: IncidentWorksite[] }) {
  const parameters = useUrlParameters();
  const sortProps = useSortParameters(worksiteSortKeys, 'ascending');
  const matches = filterWorksites(worksites, {
    search: parameters.get('search'),
    category: parameters.get('category'),
    status: parameters.get('status'),
    team: parameters.get('team'),
    hasLiveVictims: parameters.get('live') === 'true',
    isFlagged: parameters.get('flagged') === 'true',
  });
  if (matches.length === 0) {
    return (
      <EmptyList
        noun="worksite"
        icon={Building2}
        emptyMessage="Forms with the same worksite ID are gathered here, most urgent first."
      />
    );
  }

  const pageCount = Math.ceil(matches.length / PAGE_SIZE);
  const requestedPage = parseInt(parameters.get('page') ?? '', 10) || 1;
  const page = Math.min(Math.max(requestedPage, 1), pageCount);
  const startIndex = (page - 1) * PAGE_SIZE;
  const { key, direction } = sortProps.sort;
  const rows = sortWorksites(matches, key, direction).slice(startIndex, startIndex + PAGE_SIZE);
  const range = `${formatCount(startIndex + 1)} to ${formatCount(startIndex + rows.length)} of `;
  const createHandler = (targetPage: number) => () =>
    parameters.update({ page: String(targetPage) }, { addsHistoryEntry: true });

  return (
    <>
      <Table
        label="Worksites"
        columns={columns}
        rows={rows}
        getRowKey={(worksite) => worksite.key}
        isRowDimmed={isWorksiteDimmed}
        {...sortProps}
      />
      <Pagination
        summary={(pageCount > 1 ? range : '') + formatQuantity(matches.length, 'worksite')}
        onFirst={page > 1 ? createHandler(1) : undefined}
        onPrevious={page > 1 ? createHandler(page - 1) : undefined}
        onNext={page < pageCount ? createHandler(page + 1) : undefined}
      />
    </>
  );
}

export function WorksitesPage() {
  const snapshotQuery = useSnapshotQuery();
  const teams = new Set(
    snapshotQuery.data?.worksites.flatMap(({ teamOnSite }) => teamOnSite ?? []),
  );
  const teamOptions = [...teams].sort().map((team) => ({ value: team, label: team }));

  return (
    <Page title="Worksites" actions={<ExportButton />}>
      <FilterBar searchLabel={worksiteText.search}>
        <SelectFilter
          name="category"
          label="Category"
          defaultLabel="All categories"
          options={categoryOptions}
        />
        <SelectFilter
          name="status"
          label="Status"
          defaultLabel="All statuses"
          options={statusOptions}
        />
        <SelectFilter name="team" label="Team" defaultLabel="All teams" options={teamOptions} />
        <ToggleFilter name="live" label="Live victims" icon={HeartPulse} />
        <FlaggedFilter />
      </FilterBar>
      <Card isFlush className="overflow-hidden">
        <QueryContent query={snapshotQuery}>
          {({ worksites }) => <WorksiteTable worksites={worksites} />}
        </QueryContent>
      </Card>
    </Page>
  );
}
