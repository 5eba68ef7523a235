import { useSnapshot } from '@manager/api/snapshot';
import { Page } from '@manager/components/layout/page';
import { LocationCard } from '@manager/components/map/location-card';
import { PhotosCard } from '@manager/components/photos/photo-grid';
import { CategoryBadge } from '@manager/components/records/category-badge';
import { MarkingGrid } from '@manager/components/records/marking-grid';
import { DetailColumns } from '@manager/components/records/record-detail';
import { StatusBadges, WarningNotices } from '@manager/components/records/record-status';
import { FormSymbol } from '@manager/components/records/record-symbols';
import { ButtonLink } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { Description, DescriptionList } from '@manager/components/ui/description-list';
import { type Column, Table } from '@manager/components/ui/table';
import { InstantText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { HazardNotice } from '@manager/components/worksites/hazards';
import { useTeam } from '@manager/hooks/use-team';
import { formatAuthor } from '@manager/lib/format';
import type { IncidentWorksite, WorksiteMembership } from '@manager/lib/incident-snapshot';
import { listEntryWarnings, listWorksiteWarnings } from '@manager/lib/record-warnings';
import { formatWorksiteStatus, getWorksiteTitle } from '@manager/lib/worksite-text';
import { Printer } from 'lucide-react';

import { summarizeForm } from '@/lib/forms/summarize-form';
import { getTriageSymbolName } from '@/lib/icons/map-symbols';
import { joinDetails } from '@/lib/text';
import { readText } from '@/lib/worksites/answers';
import { getTriageOptionLabel } from '@/lib/worksites/describe-worksite';
import worksiteText from '@/translations/en/worksites.json';

import {
  WorksiteCounts,
  WorksiteLoader,
  worksitesParent,
  type WorksiteViewProps,
} from './worksite-sections';

function EntryTitle({ membership }: { membership: WorksiteMembership }) {
  const { buildPath } = useTeam();
  const { form, kind } = membership.entry;
  const annotation = useSnapshot()?.annotations.get(form.id);
  const { title, templateName, detail } = summarizeForm(form, 'en');
  return (
    <TitleCell
      symbol={<FormSymbol form={form} />}
      title={kind === 'extrication' ? title : templateName}
      to={buildPath(`/forms/${form.id}`)}
      subtitle={joinDetails(kind === 'extrication' && templateName, detail)}
    >
      <StatusBadges annotation={annotation} warnings={listEntryWarnings(membership)} />
    </TitleCell>
  );
}

const timelineColumns: Column<WorksiteMembership>[] = [
  { header: 'Form', renderCell: (membership) => <EntryTitle membership={membership} /> },
  { header: 'Time at the site', renderCell: ({ entry }) => <InstantText instant={entry.time} /> },
  {
    header: 'Team',
    className: 'max-sm:hidden',
    renderCell: ({ entry: { form } }) => (
      <>
        <p className="user-text">{readText(form.values, 'teamIdLabel')}</p>
        <p className="user-text text-caption text-muted">{formatAuthor(form)}</p>
      </>
    ),
  },
];

function SiteCard({ worksite }: { worksite: IncidentWorksite }) {
  const { status, teamOnSite, address, sector, buildingUse, boundaryDescription } = worksite;
  const facts = {
    Status: worksiteText.statuses[status],
    'Team on site': teamOnSite ?? 'None reported',
    Address: address,
    Sector: sector,
    Building: buildingUse && getTriageOptionLabel('buildingUse', buildingUse, 'en'),
    Boundary: boundaryDescription,
  };
  return (
    <Card title="Site">
      <DescriptionList>
        {Object.entries(facts)
          .filter(([, text]) => text)
          .map(([term, text]) => (
            <Description key={term} term={term}>
              {text}
            </Description>
          ))}
      </DescriptionList>
    </Card>
  );
}

function WorksiteView({ worksite, markings }: WorksiteViewProps) {
  const { buildPath } = useTeam();
  const { key, category, position, entries } = worksite;
  const photos = entries
    .filter(({ isExcluded }) => !isExcluded)
    .flatMap(({ form }) => {
      const { title, templateName } = summarizeForm(form, 'en');
      const ownerTitle = joinDetails(title, templateName);
      const ownerPath = buildPath(`/forms/${form.id}`);
      return form.photos.map((photo) => ({ ...photo, ownerTitle, ownerPath }));
    });
  const aside = (
    <>
      {position ? (
        <LocationCard kind="worksite" {...position} symbolId={getTriageSymbolName(category)} />
      ) : null}
      <SiteCard worksite={worksite} />
    </>
  );

  return (
    <Page
      title={getWorksiteTitle(worksite)}
      subtitle={joinDetails(
        worksiteText.categories[category ?? 'unknown'],
        formatWorksiteStatus(worksite),
        worksite.address,
      )}
      symbol={<CategoryBadge category={category} size="large" />}
      parent={worksitesParent}
      actions={
        <ButtonLink icon={Printer} to={buildPath(`/worksites/${key}/print`)}>
          Print view
        </ButtonLink>
      }
    >
      <HazardNotice hazards={worksite.hazards} />
      <WarningNotices warnings={listWorksiteWarnings(worksite)} />
      <WorksiteCounts worksite={worksite} />
      <DetailColumns aside={aside}>
        <Card title={worksiteText.timeline.title} isFlush className="overflow-hidden">
          <Table
            label="Timeline"
            columns={timelineColumns}
            rows={entries.toReversed().map((entry) => ({ worksite, entry }))}
            getRowKey={({ entry }) => entry.form.id}
            isRowDimmed={({ entry }) => entry.isExcluded}
          />
        </Card>
        <PhotosCard photos={photos} />
        {markings.length > 0 ? (
          <Card title="Markings">
            <MarkingGrid items={markings.map((record) => ({ id: record.id, record }))} />
          </Card>
        ) : null}
      </DetailColumns>
    </Page>
  );
}

export function WorksitePage() {
  return (
    <WorksiteLoader>
      {(props) => <WorksiteView key={props.worksite.key} {...props} />}
    </WorksiteLoader>
  );
}
