import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import type { Marking } from '@/db/schema/markings';
import { useLanguage } from '@/hooks/use-language';
import { getMarkingTime } from '@/lib/markings/marking-time';
import { summarizeMarking } from '@/lib/markings/summarize-marking';
import { joinDetails } from '@/lib/text';
import { formatInstant } from '@/lib/time';

import { MarkingThumbnail } from './marking-picture';
import { OutdatedNotice } from './outdated-notice';

interface MarkingListItemProps {
  marking: Marking;
  /** Off in a worksite's timeline, which already shows the worksite and the time. */
  showsOrigin?: boolean;
}

export function MarkingListItem({ marking, showsOrigin = true }: MarkingListItemProps) {
  const { t } = useTranslation('markings');
  const router = useRouter();
  const language = useLanguage();
  const { fields, state } = marking;
  const meaning = summarizeMarking(fields, t);
  const kindTitle = t(`titles.${fields.kind}`);
  const worksiteId = showsOrigin ? fields.worksiteId : null;
  const time = formatInstant(getMarkingTime(fields, marking.updatedAt), language);
  const origin = joinDetails(showsOrigin && time, !marking.isLocal && marking.authorName);

  return (
    <Card onPress={() => router.navigate(`/markings/${marking.id}`)} className="gap-2">
      <RecordRow
        leading={<MarkingThumbnail content={fields} />}
        title={worksiteId || kindTitle}
        details={[worksiteId ? kindTitle : null, meaning, origin]}
        trailing={state === 'uploaded' ? null : <StatusBadge state={state} />}
      />
      <OutdatedNotice marking={marking} isCompact />
    </Card>
  );
}
