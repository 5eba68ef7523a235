import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkingListItem } from '@/components/markings/marking-list-item';
import { NotFoundScreen } from '@/components/records/not-found-screen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { Marking } from '@/db/schema/markings';
import { useWorksiteMarkings } from '@/hooks/use-markings';
import { type AnnotatedForm, type PhoneWorksite, useWorksite } from '@/hooks/use-worksites';
import { getMarkingTime } from '@/lib/markings/marking-time';
import type { WorksiteEntry } from '@/lib/worksites/types';

import { TimelineFormCard, TimelineItem } from './timeline-item';
import { useWorksiteActions } from './use-worksite-actions';
import { useWorksiteText } from './use-worksite-text';
import { WorksiteOverview } from './worksite-overview';

type TimelineRow = { id: string; time: string } & (
  { type: 'form'; entry: WorksiteEntry<AnnotatedForm> } | { type: 'marking'; marking: Marking }
);

/** Newest first. */
function createTimeline({ entries }: PhoneWorksite, markings: Marking[]): TimelineRow[] {
  const rows = [
    ...entries.map((entry) => ({
      type: 'form' as const,
      id: entry.form.id,
      time: entry.time,
      entry,
    })),
    ...markings.map((marking) => ({
      type: 'marking' as const,
      id: marking.id,
      time: getMarkingTime(marking.fields, marking.updatedAt),
      marking,
    })),
  ];
  return rows.sort((first, second) => Date.parse(first.time) - Date.parse(second.time)).reverse();
}

function WorksitePage({ worksite }: { worksite: PhoneWorksite }) {
  const { t } = useTranslation('worksites');
  const { title, building } = useWorksiteText(worksite);
  const { startForm } = useWorksiteActions(worksite.key);
  const markings = useWorksiteMarkings(worksite);
  const rows = useMemo(() => createTimeline(worksite, markings), [worksite, markings]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} subtitle={worksite.address ?? building ?? undefined} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('actions.extrication')}
            onPress={() => startForm('extrication')}
          />
          <Button label={t('actions.report')} onPress={() => startForm('report')} />
        </ButtonRow>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        // The hazards stay at the top when a new form arrives.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16 }}
        ListHeaderComponent={<WorksiteOverview worksite={worksite} />}
        renderItem={({ item: row }) => (
          <TimelineItem time={row.time} isLast={row === rows.at(-1)}>
            {row.type === 'form' ? (
              <TimelineFormCard key={row.id} entry={row.entry} />
            ) : (
              <MarkingListItem marking={row.marking} showsOrigin={false} />
            )}
          </TimelineItem>
        )}
      />
    </Screen>
  );
}

export function WorksiteScreen({ worksiteKey }: { worksiteKey: string }) {
  const worksite = useWorksite(worksiteKey);
  return worksite ? <WorksitePage worksite={worksite} /> : <NotFoundScreen listName="worksites" />;
}
