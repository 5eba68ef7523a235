import { client } from '@manager/api/client';
import { useRecordList } from '@manager/api/records';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import {
  AuthorFilter,
  FilterBar,
  FlaggedFilter,
  OrderFilter,
  SelectFilter,
} from '@manager/components/lists/filter-bar';
import { PagedList } from '@manager/components/lists/paged-list';
import { MarkingGrid } from '@manager/components/records/marking-grid';
import { RecordBadges } from '@manager/components/records/record-status';
import { useCommonListQuery } from '@manager/hooks/use-list-parameters';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { SprayCan } from 'lucide-react';

import { markingKinds } from '@/lib/markings/types';
import markingText from '@/translations/en/markings.json';

const PAGE_SIZE = 24;
const kindOptions = markingKinds.map((kind) => ({ value: kind, label: markingText.kinds[kind] }));

export function MarkingsPage() {
  const parameters = useUrlParameters();
  const listQuery = {
    ...useCommonListQuery(),
    kind: parameters.getOption('kind', markingKinds),
    direction: parameters.getOption('direction', ['ascending']),
    limit: PAGE_SIZE,
  };
  const markings = useRecordList('markings', listQuery, (options) =>
    client.GET('/api/v1/teams/{teamId}/markings', options),
  );

  return (
    <Page title="Markings" actions={<ExportButton />}>
      <FilterBar searchLabel="Search worksite, team or hazard">
        <SelectFilter name="kind" label="Kind" defaultLabel="All kinds" options={kindOptions} />
        <AuthorFilter />
        <OrderFilter />
        <FlaggedFilter />
      </FilterBar>
      <PagedList
        query={markings}
        noun="marking"
        icon={SprayCan}
        emptyMessage="What your team paints on buildings appears here, drawn as it is on the wall."
      >
        {(items) => (
          <MarkingGrid
            items={items}
            className="p-4"
            renderBadges={(item) => <RecordBadges item={item} />}
          />
        )}
      </PagedList>
    </Page>
  );
}
