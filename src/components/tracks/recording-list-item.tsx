import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { RecordRow } from '@/components/ui/record-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { useTrackRecording } from '@/hooks/tracks/use-track-recording';
import { formatTime } from '@/lib/time';
import { useTrackRecorderStore } from '@/stores/track-recorder-store';

import { TrackPreview } from './track-preview';

/** The recording in progress, at the top of the track list. */
export function RecordingListItem() {
  const { t } = useTranslation('tracks');
  const router = useRouter();
  const recording = useTrackRecorderStore((state) => state.recording);
  const { summary } = useTrackRecording();
  if (!recording) return null;

  return (
    <Card className="mb-2 border-accent-text" onPress={() => router.navigate('/tracks/record')}>
      <RecordRow
        leading={<TrackPreview line={recording.line} />}
        title={recording.name}
        details={[summary, t('record.since', { time: formatTime(recording.startedAt) })]}
        trailing={<StatusBadge state="recording" />}
      />
    </Card>
  );
}
