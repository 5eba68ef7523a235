import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import type { Track } from '@/db/schema/tracks';
import { useLanguage } from '@/hooks/use-language';
import { useTimeLabel } from '@/hooks/use-time-label';
import { computeTrackDurationMs, summarizeTrack } from '@/lib/tracks/summarize-track';

import { TrackPreview } from './track-preview';

interface TrackListItemProps {
  track: Track;
  showsAuthor: boolean;
}

export function TrackListItem({ track, showsAuthor }: TrackListItemProps) {
  const { t } = useTranslation(['tracks', 'common']);
  const router = useRouter();
  const language = useLanguage();
  const getTimeLabel = useTimeLabel();
  const startText = getTimeLabel(track.startedAt);

  return (
    <Card onPress={() => router.navigate(`/tracks/${track.id}`)}>
      <RecordRow
        leading={<TrackPreview line={track.simplifiedLine} />}
        title={track.name}
        details={[
          summarizeTrack(track.distanceM, computeTrackDurationMs(track), language),
          showsAuthor
            ? `${track.authorName || t('common:formerMember')} · ${startText}`
            : startText,
        ]}
        trailing={showsAuthor ? null : <StatusBadge state={track.state} />}
      />
    </Card>
  );
}
