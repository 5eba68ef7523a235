import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useOpenLocationSettings } from '@/hooks/tracks/use-open-location-settings';
import { useLanguage } from '@/hooks/use-language';
import { formatAge } from '@/lib/time';
import { GAP_DURATION_MS } from '@/lib/tracks/track-progress';
import { blocksRecording } from '@/services/tracks/recording-access';
import type { ActiveRecording } from '@/services/tracks/recording-session';
import { useTrackRecorderStore } from '@/stores/track-recorder-store';

import { TrackGapNotice } from './track-gap-notice';

interface RecordingNoticesProps {
  recording: ActiveRecording;
  nowMs: number;
}

/** Everything that makes a recording less complete than the user expects, the worst first. */
export function RecordingNotices({ recording, nowMs }: RecordingNoticesProps) {
  const { t } = useTranslation(['tracks', 'common']);
  const language = useLanguage();
  const access = useTrackRecorderStore((state) => state.access);
  const openSettings = useOpenLocationSettings();
  const signalAgeMs = nowMs - recording.lastActivityAtMs;
  const isBlocked = blocksRecording(access);

  return (
    <>
      {recording.hasUnsavedPoints ? (
        <Notice
          tone="danger"
          title={t('record.storageTitle')}
          message={t('record.storageMessage')}
        />
      ) : null}
      {isBlocked || access === 'whileUsing' ? (
        <Notice
          tone={isBlocked ? 'danger' : 'warning'}
          title={t(`access.${access}.title`)}
          message={t(`access.${access}.message`)}
          action={{ label: t('common:openSettings'), onPress: openSettings }}
        />
      ) : null}
      {signalAgeMs > GAP_DURATION_MS && !isBlocked ? (
        <Notice
          tone="warning"
          title={t('record.noSignalTitle', { age: formatAge(signalAgeMs, language) })}
          message={t('record.noSignalMessage')}
        />
      ) : null}
      <TrackGapNotice line={recording.line} />
    </>
  );
}
