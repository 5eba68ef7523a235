import { client } from '@manager/api/client';
import { useRecordList } from '@manager/api/records';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import {
  AuthorFilter,
  FilterBar,
  OrderFilter,
  SelectFilter,
  ToggleFilter,
} from '@manager/components/lists/filter-bar';
import { PagedList } from '@manager/components/lists/paged-list';
import { PhotoGrid } from '@manager/components/photos/photo-grid';
import { useCommonListQuery } from '@manager/hooks/use-list-parameters';
import { useTeam } from '@manager/hooks/use-team';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { getWaypointTitle } from '@manager/lib/record-text';
import { Clock, Image } from 'lucide-react';
import { Link } from 'react-router';

import type { PhotoItem } from '@/api/generated/schema';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { joinDetails } from '@/lib/text';
import { formatInstant } from '@/lib/time';

const PAGE_SIZE = 60;
const ownerOptions = [
  { value: 'form', label: 'From forms' },
  { value: 'waypoint', label: 'From waypoints' },
];

function describeOwner({ ownerId, form, waypoint }: PhotoItem) {
  if (form) {
    const { title, templateName } = summarizeForm(form, 'en');
    return { ownerTitle: title, ownerKind: templateName, path: `/forms/${ownerId}` };
  }
  const ownerTitle = waypoint ? getWaypointTitle(waypoint) : '';
  return { ownerTitle, ownerKind: 'Waypoint', path: `/waypoints/${ownerId}` };
}

function CaptionedGrid({ items }: { items: PhotoItem[] }) {
  const { buildPath } = useTeam();
  const photos = items.map((item) => {
    const { path, ...owner } = describeOwner(item);
    return { ...item, ...owner, ownerPath: buildPath(path) };
  });
  return (
    <PhotoGrid
      photos={photos}
      className="grid-cols-[repeat(auto-fill,minmax(12.5rem,1fr))] gap-4 p-4"
      renderCaption={({ ownerTitle, ownerKind, ownerPath, takenAt }) => (
        <Link to={ownerPath} className="group mt-2 block rounded">
          <span className="block truncate font-semibold group-hover:underline">{ownerTitle}</span>
          <span className="block truncate text-caption text-muted">
            {joinDetails(ownerKind, formatInstant(takenAt, 'en'))}
          </span>
        </Link>
      )}
    />
  );
}

export function PhotosPage() {
  const parameters = useUrlParameters();
  const listQuery = {
    ...useCommonListQuery(),
    ownerType: parameters.getOption('source', ['form', 'waypoint']),
    isPending: parameters.get('pending') === 'true',
    direction: parameters.getOption('direction', ['ascending']),
    limit: PAGE_SIZE,
  };
  const photos = useRecordList('photos', listQuery, (options) =>
    client.GET('/api/v1/teams/{teamId}/photos', options),
  );

  return (
    <Page title="Photos" actions={<ExportButton />}>
      <FilterBar searchLabel="Search their forms and waypoints">
        <SelectFilter
          name="source"
          label="Source"
          defaultLabel="All sources"
          options={ownerOptions}
        />
        <AuthorFilter />
        <OrderFilter />
        <ToggleFilter name="pending" label="Pending" icon={Clock} />
      </FilterBar>
      <PagedList
        query={photos}
        noun="photo"
        icon={Image}
        emptyMessage="Photos from forms and waypoints appear here. Phones send them after the answers."
      >
        {(items) => <CaptionedGrid items={items} />}
      </PagedList>
    </Page>
  );
}
