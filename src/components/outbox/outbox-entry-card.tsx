import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { useRetryCountdown } from '@/hooks/outbox/use-retry-countdown';
import { joinDetails } from '@/lib/text';
import type { OutboxEntry } from '@/services/outbox/outbox-entries';
import { getRetryKey } from '@/services/queue/retry-schedule';
import { useSyncStore } from '@/stores/sync-store';

import { formatWait } from './format-wait';
import { ProblemActions } from './problem-actions';
import { useRecordDescription } from './use-record-description';

/** Returns the lines that say how far a queued record has come, and when it is tried next. */
function useProgressLines({ item, unsentPhotos }: OutboxEntry): (string | null)[] {
  const { t } = useTranslation('outbox');
  const uploads = item ? [item, ...unsentPhotos] : [];
  const waitSeconds = useRetryCountdown(uploads.map(getRetryKey));
  const count = unsentPhotos.length;
  const sentKey = item?.recordType === 'form' ? 'photosLeft' : 'waypointPhotosLeft';
  const photoLine = t(item?.state === 'accepted' ? sentKey : 'withPhotos', { count });
  const errorCode = uploads.find((upload) => upload.errorCode)?.errorCode;
  const reason =
    errorCode && t(errorCode === 'timeout' ? 'reasons.timeout' : 'reasons.serverError');
  const nextTry = waitSeconds !== null && t('nextTry', { wait: formatWait(waitSeconds) });
  return [count > 0 ? photoLine : null, joinDetails(reason, nextTry)];
}

function useBadgeState({ recordType, item, unsentPhotos, problem }: OutboxEntry) {
  const isSending = useSyncStore(
    ({ sendingSequences, photoProgress }) =>
      (item !== null && sendingSequences.includes(item.sequence)) ||
      unsentPhotos.some(({ id }) => id in photoProgress),
  );
  if (!item) return recordType === 'form' ? 'complete' : 'saved';
  if (problem) return 'failed';
  return isSending ? 'uploading' : 'queued';
}

interface OutboxEntryCardProps {
  entry: OutboxEntry;
  onDelete: (entry: OutboxEntry) => void;
}

export function OutboxEntryCard({ entry, onDelete }: OutboxEntryCardProps) {
  const { t } = useTranslation('outbox');
  const router = useRouter();
  const { leading, title, subtitle, href, editHref } = useRecordDescription(entry);
  const progressLines = useProgressLines(entry);
  const badgeState = useBadgeState(entry);

  const row = (
    <RecordRow
      leading={leading}
      title={title}
      details={[subtitle, ...(entry.problem ? [] : progressLines)]}
      trailing={<StatusBadge state={badgeState} />}
    />
  );

  return (
    <Card testID={`outbox-entry-${entry.recordId}`} className="gap-2.5">
      {href ? (
        <Pressable className="min-h-12 justify-center" onPress={() => router.navigate(href)}>
          {row}
        </Pressable>
      ) : (
        row
      )}
      {entry.problem ? (
        <>
          <Text color="muted" className="text-label">
            {t(`problems.${entry.problem}`)}
          </Text>
          <ProblemActions
            record={entry}
            problem={entry.problem}
            editHref={editHref}
            onDelete={() => onDelete(entry)}
          />
        </>
      ) : null}
    </Card>
  );
}
