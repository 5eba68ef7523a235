import { CategoryBadge } from '@manager/components/records/category-badge';
import { WarningNotices } from '@manager/components/records/record-status';
import { Description, DescriptionList } from '@manager/components/ui/description-list';
import { HazardNotice } from '@manager/components/worksites/hazards';
import { useTeam } from '@manager/hooks/use-team';
import { formatQuantity } from '@manager/lib/format';
import { listWorksiteWarnings } from '@manager/lib/record-warnings';
import { formatWorksiteLocation, getWorksiteTitle } from '@manager/lib/worksite-text';
import {
  WorksiteCounts,
  WorksiteLoader,
  type WorksiteViewProps,
} from '@manager/pages/worksites/worksite-sections';

import { formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { summarizeForm } from '@/lib/forms/summarize-form';
import { joinDetails } from '@/lib/text';
import { formatInstant } from '@/lib/time';
import worksiteText from '@/translations/en/worksites.json';

import { PrintSheet } from './print-sheet';
import { PrintedForm, PrintedMarkings } from './printed-content';

function WorksiteSheet({ worksite, markings }: WorksiteViewProps) {
  const { incident } = useTeam();
  const { key, category, position, status, teamOnSite } = worksite;
  const countedEntries = worksite.entries.filter(({ isExcluded }) => !isExcluded);
  const excludedCount = worksite.entries.length - countedEntries.length;

  return (
    <PrintSheet
      documentType="Worksite summary"
      title={getWorksiteTitle(worksite)}
      symbol={<CategoryBadge category={category} size="large" />}
      backPath={`/worksites/${key}`}
    >
      <HazardNotice hazards={worksite.hazards} />
      <WarningNotices warnings={listWorksiteWarnings(worksite)} />
      <WorksiteCounts worksite={worksite} />
      <DescriptionList>
        <Description term="Position" code="E2">
          {position ? formatCoordinates(position, 'decimal') : 'Unknown'}
        </Description>
        <Description term="Address" code="E3">
          {formatWorksiteLocation(worksite) || 'Unknown'}
        </Description>
        <Description term="Triage category" code="F8">
          {joinDetails(
            category !== 'none' && category,
            worksiteText.categories[category ?? 'unknown'],
          )}
        </Description>
        <Description term="Team on site" code="G4">
          {teamOnSite ?? 'None reported'}
        </Description>
        <Description term="Status" code="G12">
          {worksiteText.statuses[status]}
        </Description>
        <Description term="Forms that follow">
          {countedEntries.length}
          {excludedCount > 0
            ? `, without ${formatQuantity(excludedCount, 'void or duplicate form')}`
            : null}
        </Description>
      </DescriptionList>
      <PrintedMarkings markings={markings} />
      {countedEntries.map(({ form, time }) => (
        <section key={form.id} className="break-before-page space-y-3 pt-4 print:pt-0">
          <h2 className="user-text font-bold text-heading">
            {joinDetails(
              incident.isExercise && 'EXERCISE',
              summarizeForm(form, 'en').title,
              summarizeForm(form, 'en').templateName,
              formatInstant(time, 'en'),
            )}
          </h2>
          <PrintedForm form={form} includesSensitive={false} />
        </section>
      ))}
    </PrintSheet>
  );
}

export function WorksitePrintPage() {
  return <WorksiteLoader>{(props) => <WorksiteSheet {...props} />}</WorksiteLoader>;
}
